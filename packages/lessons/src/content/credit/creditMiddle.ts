import type { Lesson } from '../../types';

export const CREDIT_MIDDLE: Lesson[] = [
  {
    id: 'credit-twin-cards',
    band: '10-13',
    topic: 'credit',
    title: 'The Case of the Twin Cards',
    picture: 'card',
    coins: 15,
    cards: [
      {
        kind: 'story',
        mood: 'thinking',
        say: 'We have a mystery. Aunt Rosa has two cards with the same shape and the same beep. She buys a $40 cactus with each. But her checking account at the bank drops by only $40.',
        pictures: ['card', 'magnifier', 'card'],
      },
      {
        kind: 'story',
        mood: 'surprised',
        say: 'I cracked it! The debit card took her own money right away. The credit card used the bank’s money, so she now owes $40 for cactus number two.',
        pictures: ['bank', 'envelope'],
        caption: 'Debit is your money. Credit is a loan.',
      },
      {
        kind: 'sort',
        mood: 'happy',
        say: 'Here are the rest of my clues. Which card does each one point to?',
        groups: ['Debit', 'Credit'],
        items: [
          {
            label: 'Her account drops right away',
            picture: 'chart-down',
            group: 0,
            why: 'The money comes straight out of what she has.',
          },
          {
            label: 'A bill comes each month',
            picture: 'envelope',
            group: 1,
            why: 'It lists all that she borrowed.',
          },
          {
            label: 'It can charge her interest',
            picture: 'percent',
            group: 1,
            why: 'Interest is the cost of a loan.',
          },
          {
            label: 'It spends pay she already earned',
            picture: 'paycheck',
            group: 0,
            why: 'That money was sitting in her account.',
          },
        ],
      },
      {
        kind: 'choose',
        mood: 'thinking',
        say: 'The $40 bill is here. On most cards, what she does next decides what that cactus really costs. What should we try?',
        options: [
          {
            label: 'Pay it all by the due date',
            picture: 'thumbs-up',
            outcome: 'No interest! The cactus costs $40, just like its twin.',
            mood: 'proud',
          },
          {
            label: 'Pay $25 for now',
            picture: 'hourglass',
            outcome: 'She is on time, but the bank charges interest until the rest is paid.',
            mood: 'thinking',
          },
          {
            label: 'Use the bill as a coaster',
            picture: 'warning',
            outcome: 'Now there is a late fee, plus interest. It is the fanciest cactus in town.',
            mood: 'surprised',
          },
        ],
      },
    ],
    quiz: [
      {
        ask: 'Leo has $60 in checking. He buys a $25 shirt with a debit card. What is left in the account?',
        sum: '60 - 25',
        right: { text: '$35', why: 'Yes. Debit takes his own money right away.' },
        wrong: [
          { text: '$60', why: 'That would be true with a credit card, until he paid the bill.' },
          { text: '$85', why: 'Buying takes money out. It doesn’t add any.' },
        ],
      },
      {
        ask: 'A credit card has a $500 limit. What does that mean?',
        right: {
          text: 'You can owe up to that much',
          why: 'Right. It is the most the bank will lend you on that card.',
        },
        wrong: [
          {
            text: 'The bank gave you that much to keep',
            why: 'Every dollar you use has to be paid back.',
          },
          {
            text: 'You have that much saved',
            why: 'A limit is not savings. None of it is your money.',
          },
        ],
      },
      {
        ask: 'How do people use a credit card and pay no interest on what they buy?',
        right: {
          text: 'They pay the whole bill on time',
          why: 'Yes. On most cards, that makes the short loan free.',
        },
        wrong: [
          {
            text: 'They only buy small things',
            why: 'Small things get charged interest too, if they go unpaid.',
          },
          {
            text: 'They pay a little each month',
            why: 'The part they leave unpaid gets charged interest.',
          },
        ],
      },
      {
        ask: 'Why is it easy to spend too much with a credit card?',
        right: {
          text: 'The cost comes later',
          why: 'Right. Your account looks just as full until you pay the bill.',
        },
        wrong: [
          {
            text: 'Stores double the price for cards',
            why: 'They don’t. It just feels less like spending.',
          },
          {
            text: 'The bank picks what you buy',
            why: 'You do the picking. The bank only lends the money.',
          },
        ],
      },
      {
        ask: 'Mei has $100 in checking and owes $70 on a credit card. How much is really free to spend?',
        sum: '100 - 70',
        right: { text: '$30', why: 'Yes. The rest already has a job: paying the bill.' },
        wrong: [
          { text: '$100', why: 'It is all in her account, but most of it is owed.' },
          { text: '$170', why: 'The $70 is what she owes, so it counts against her.' },
        ],
      },
    ],
    tryIt:
      'Next time you are at a checkout, watch how people pay. Can you tell debit from credit just by looking?',
  },
  {
    id: 'credit-tiny-payments',
    band: '10-13',
    topic: 'credit',
    title: 'The Tuba with Tiny Payments',
    picture: 'price-tag',
    coins: 15,
    cards: [
      {
        kind: 'story',
        mood: 'happy',
        say: 'I have decided to learn the tuba. My neighbors have not been told. It costs $200, and the shop has two ways to pay over time.',
        pictures: ['shop', 'price-tag'],
      },
      {
        kind: 'compare',
        mood: 'thinking',
        say: 'One of these made-up plans looks much easier. But which one costs less in all?',
        deals: [
          {
            label: 'The Tiny Toot Plan',
            picture: 'sun',
            detail: 'Just $12 a month for 24 months',
            reply: 'That one got me too. But 24 × $12 = $288. The other plan comes to $220.',
          },
          {
            label: 'The Quick Plan',
            picture: 'clock',
            detail: '$22 a month for 10 months',
            reply: 'Yes! 10 × $22 = $220. The tiny payments add up to $288.',
          },
        ],
        better: 1,
      },
      {
        kind: 'story',
        mood: 'surprised',
        say: 'Ads love to shout the monthly payment and whisper the number of months. So I multiply them. Anything above the price is what I pay to borrow.',
        pictures: ['megaphone', 'magnifier'],
        caption: 'Payment times months gives the real cost.',
      },
      {
        kind: 'count',
        mood: 'thinking',
        say: 'The Tiny Toot Plan comes to $288 for a $200 tuba. Count out the extra, so we can see it in a pile.',
        picture: 'receipt',
        target_cents: 8800,
        pieces: ['one', 'five', 'ten', 'twenty'],
        after: 'That’s $88, and it buys no more tuba at all.',
      },
      {
        kind: 'story',
        mood: 'kind',
        say: 'A smaller payment can still be the right pick if the big one won’t fit. I just want to know the total before I say yes.',
        pictures: ['scale', 'checklist'],
      },
    ],
    quiz: [
      {
        ask: 'A scooter plan is $15 a month for 12 months. What is the total?',
        sum: '15 * 12',
        right: { text: '$180', why: 'Yes. Now you can compare that with the price tag.' },
        wrong: [
          { text: '$27', why: 'That adds the numbers. You pay fifteen dollars twelve times.' },
          { text: '$150', why: 'That covers ten months. There are two more.' },
        ],
      },
      {
        ask: 'A $90 speaker can be yours for 10 payments of $11. How much extra is that?',
        sum: '10 * 11 - 90',
        right: { text: '$20', why: 'Right. The payments come to $110.' },
        wrong: [
          { text: '$110', why: 'That is the whole cost. Take away the price to find the extra.' },
          { text: '$11', why: 'That is one payment. Add up all ten, then compare.' },
        ],
      },
      {
        ask: 'An ad says, “Only $9 a month!” What do you most need to ask?',
        right: {
          text: 'For how many months?',
          why: 'Yes. Without that, you can’t find the total.',
        },
        wrong: [
          {
            text: 'Which day is it due?',
            why: 'Good to know later, but it won’t tell you the cost.',
          },
          { text: 'How many people bought it?', why: 'A popular plan can still be a costly one.' },
        ],
      },
      {
        ask: 'You stretch a loan over more months at the same rate. What happens?',
        right: {
          text: 'Smaller payments, bigger total',
          why: 'Right. You use the money longer, so you pay more interest.',
        },
        wrong: [
          {
            text: 'Smaller payments, smaller total',
            why: 'The payments shrink, but there are many more of them.',
          },
          {
            text: 'Bigger payments, same total',
            why: 'More months make each payment smaller, and the total goes up.',
          },
        ],
      },
      {
        ask: 'You get bored of a drum set with eight payments to go. What happens to them?',
        right: {
          text: 'You still have to make every one',
          why: 'Yes. The loan lasts even when the fun doesn’t.',
        },
        wrong: [
          {
            text: 'They stop if you don’t play',
            why: 'The lender isn’t charging for playing. You owe for the drums.',
          },
          {
            text: 'They get cut in half',
            why: 'The deal stays the same, however you feel about drums.',
          },
        ],
      },
    ],
    tryIt:
      'Find an ad with a monthly price for a phone or a car. Hunt for the number of months in the tiny print, then multiply.',
  },
  {
    id: 'credit-debt-in-the-closet',
    band: '10-13',
    topic: 'credit',
    title: 'The Debt in the Closet',
    picture: 'percent',
    coins: 15,
    cards: [
      {
        kind: 'story',
        mood: 'surprised',
        say: 'In my favorite scary movie, a raccoon borrows $100 and shoves the loan papers in a closet. At night, he hears them growing.',
        pictures: ['envelope', 'warning'],
      },
      {
        kind: 'story',
        mood: 'thinking',
        say: 'A loan’s yearly price is its APR, or annual percentage rate. At a made-up 20% APR, owing $100 for a year costs about $20. Unpaid interest can then get charged interest too.',
        pictures: ['percent', 'calendar'],
        caption: 'APR is the yearly price of a loan.',
      },
      {
        kind: 'grow',
        mood: 'surprised',
        say: 'Let’s open the closet. He pays nothing, and I have left out late fees. Slide if you dare.',
        side: 'owed',
        start_cents: 10000,
        yearly_cents: 0,
        rate_percent: 20,
        max_years: 8,
        after: 'In four years the debt has more than doubled, and he never borrowed another cent.',
      },
      {
        kind: 'compare',
        mood: 'thinking',
        say: 'In the sequel, he shops around first. Both made-up loans are $100 for one year. Which costs less?',
        deals: [
          {
            label: 'Pond Credit Union',
            picture: 'bank',
            detail: '8% APR, with no free gift',
            reply: 'Yes. That is about $8 in interest, compared with about $30.',
          },
          {
            label: 'Weasel’s Loan Shack',
            picture: 'gift',
            detail: '30% APR, with a free key ring',
            reply: 'That is about $30 instead of $8. It’s a $22 key ring!',
          },
        ],
        better: 0,
      },
      {
        kind: 'story',
        mood: 'kind',
        say: 'Here’s the happy ending: debt shrinks when you pay more than the interest. And if paying is hard, lenders will often work out a plan. My raccoon just had to open the door.',
        pictures: ['chart-down', 'sun'],
      },
    ],
    quiz: [
      {
        ask: 'You owe $300 for one year at a made-up 10% APR. About how much interest is that?',
        sum: '300 * 10 / 100',
        right: { text: '$30', why: 'Yes. It is ten dollars for each hundred you owe.' },
        wrong: [
          { text: '$10', why: 'That would be right for one hundred dollars. You owe three.' },
          { text: '$330', why: 'That is the loan and the interest together.' },
        ],
      },
      {
        ask: 'Three loans are the same except for the rate. Which is best for the borrower?',
        right: {
          text: 'The one with the lowest APR',
          why: 'Right. When you borrow, the rate is a price you pay.',
        },
        wrong: [
          {
            text: 'The one with the highest APR',
            why: 'High rates are nice for savers. For borrowers, they cost more.',
          },
          {
            text: 'The one in the middle',
            why: 'Middle feels safe, but it still costs more than the lowest.',
          },
        ],
      },
      {
        ask: 'Why does an unpaid debt grow faster each year?',
        right: {
          text: 'Old interest gets charged interest',
          why: 'Yes. It joins the debt, so the next charge is bigger.',
        },
        wrong: [
          {
            text: 'The thing you bought costs more now',
            why: 'Store prices don’t change your loan.',
          },
          { text: 'The rate has to go up', why: 'It speeds up even when the rate stays the same.' },
        ],
      },
      {
        ask: 'A loan adds $5 of interest each month, and Jo pays just $5 a month. What does her debt do?',
        right: {
          text: 'It stays the same',
          why: 'Right. She has to pay more than the interest to shrink it.',
        },
        wrong: [
          { text: 'It slowly goes away', why: 'Her payment only covers the new interest.' },
          { text: 'It doubles', why: 'Her payment keeps it from growing. It just doesn’t shrink.' },
        ],
      },
      {
        ask: 'A borrower sees that he can’t make next month’s payment. What helps most?',
        right: {
          text: 'Calling the lender early',
          why: 'Yes. There are often more choices before a payment is missed.',
        },
        wrong: [
          {
            text: 'Leaving the mail closed for now',
            why: 'It is tempting, but interest keeps adding up.',
          },
          {
            text: 'Taking a loan with a higher rate',
            why: 'That swaps one debt for a more costly one.',
          },
        ],
      },
    ],
    tryIt:
      'On a calculator, type 100 and multiply by 1.2 again and again. Count the years until that pretend debt passes 1,000.',
  },
  {
    id: 'credit-mower-or-marshmallow',
    band: '10-13',
    topic: 'credit',
    title: 'A Mower or a Marshmallow',
    picture: 'rake',
    coins: 15,
    cards: [
      {
        kind: 'story',
        mood: 'thinking',
        say: 'Two friends each want to borrow $60 and pay back $66. Dara wants a used lawn mower. Finn wants a marshmallow the size of a sofa. I have questions for both.',
        pictures: ['tools', 'candy'],
      },
      {
        kind: 'choose',
        mood: 'happy',
        say: 'I like to test a loan by jumping ahead in time. Which future should we visit?',
        options: [
          {
            label: 'Dara, in a rainy summer',
            picture: 'sprout',
            outcome:
              'The grass grows like mad. She mows ten lawns at $12 each, pays off the loan, and still has the mower.',
            mood: 'cheering',
          },
          {
            label: 'Dara, in a dry summer',
            picture: 'sun',
            outcome:
              'The grass quits. She mows just three lawns and has to pay the rest from dog walking. Good thing she had a backup.',
            mood: 'thinking',
          },
          {
            label: 'Finn, in two months',
            picture: 'candy',
            outcome:
              'It was a great weekend. The marshmallow is long gone, and he is still making payments.',
            mood: 'surprised',
          },
        ],
      },
      {
        kind: 'story',
        mood: 'kind',
        say: 'I ask three things before I borrow. Will it last longer than the loan? Can it wait while I save? And can I pay if my plan goes wrong?',
        pictures: ['checklist', 'scale'],
        caption: 'Will it last? Can it wait? Can I pay?',
      },
      {
        kind: 'sort',
        mood: 'thinking',
        say: 'Adults face the same puzzle. Say each person can afford the payments. How would you sort these?',
        groups: ['May be worth a loan', 'Better to save up'],
        items: [
          {
            label: 'A car to get to work',
            picture: 'car',
            group: 0,
            why: 'It lasts for years and helps them earn.',
          },
          {
            label: 'Concert tickets',
            picture: 'ticket',
            group: 1,
            why: 'The show ends long before the payments do.',
          },
          {
            label: 'Training to be a nurse',
            picture: 'graduation-cap',
            group: 0,
            why: 'The skill can raise their pay for a long time.',
          },
          {
            label: 'A newer phone, when the old one works',
            picture: 'phone',
            group: 1,
            why: 'It can wait, and waiting costs no interest.',
          },
        ],
      },
      {
        kind: 'goal',
        mood: 'proud',
        say: 'Saving up is like making the payments first, with no lender to pay. Let’s try some.',
        tryOut: 'weekly',
        amounts_cents: [200, 500, 1000],
        after: 'And if you have to skip a week, there is no late fee.',
      },
    ],
    quiz: [
      {
        ask: 'Which loan is most likely to help pay for itself?',
        right: {
          text: 'An oven for a busy baker',
          why: 'Yes. More bread to sell means more money to repay it.',
        },
        wrong: [
          {
            text: 'A trip to the beach for a week',
            why: 'It may be lovely, but it brings in no money.',
          },
          { text: 'A bigger TV', why: 'A TV lasts, but it doesn’t earn anything.' },
        ],
      },
      {
        ask: 'Zed must repay $48. He earns $8 for each car he washes. How many cars will cover it?',
        sum: '48 / 8',
        right: { text: '6 cars', why: 'Right. After that, what he earns is his own.' },
        wrong: [
          {
            text: '8 cars',
            why: 'Eight is his pay for one car. See how many eights make the loan.',
          },
          { text: '40 cars', why: 'That subtracts. Each car pays off eight dollars, so divide.' },
        ],
      },
      {
        ask: 'You borrow to start a cookie stand, and no one comes. What happens to the loan?',
        right: { text: 'You still owe it', why: 'Yes. That is why a backup plan matters.' },
        wrong: [
          {
            text: 'The lender cancels it',
            why: 'The deal was to repay, whether or not the stand did well.',
          },
          {
            text: 'It waits until you make a sale',
            why: 'Payments are due on their dates, sales or no sales.',
          },
        ],
      },
      {
        ask: 'What is the catch with a one-year loan for a one-day party?',
        right: {
          text: 'You keep paying long after it ends',
          why: 'Right. Those payments crowd out next year’s fun.',
        },
        wrong: [
          {
            text: 'Parties are always a waste',
            why: 'Parties can be great! Saving first just makes them cheaper.',
          },
          { text: 'The loan is too short', why: 'A longer loan would drag it out even more.' },
        ],
      },
      {
        ask: 'A lender offers Ana twice as much as she needs. What is wise?',
        right: {
          text: 'Borrow just what she needs',
          why: 'Yes. Each extra dollar has to go back, with interest.',
        },
        wrong: [
          {
            text: 'Take it all, since they offered it',
            why: 'An offer shows what they will lend, not what is good for her.',
          },
          {
            text: 'Take it all and spend it fast',
            why: 'Spending it fast won’t make the debt any smaller.',
          },
        ],
      },
    ],
    tryIt:
      'Think of one thing you would borrow for and one you never would. Ask an adult for their two, and compare your reasons.',
  },
];
