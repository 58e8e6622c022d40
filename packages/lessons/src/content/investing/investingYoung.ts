import type { Lesson } from '../../types';

export const INVESTING_YOUNG: Lesson[] = [
  {
    id: 'investing-last-seed',
    band: '6-9',
    topic: 'investing',
    title: 'The Last Seed',
    picture: 'seed',
    coins: 10,
    cards: [
      {
        kind: 'story',
        mood: 'surprised',
        say: 'I have one sunflower seed left. Just one! My tummy says eat it. My paws say plant it.',
        pictures: ['seed', 'question'],
      },
      {
        kind: 'choose',
        mood: 'thinking',
        say: 'You pick for me. What should I do with my seed?',
        options: [
          {
            label: 'Eat it now',
            picture: 'seed',
            outcome: 'Crunch! Yum. That was a good snack, and now it is all done.',
            mood: 'happy',
          },
          {
            label: 'Plant it',
            picture: 'sprout',
            outcome: 'I water it all summer. Up pops a flower with lots of new seeds!',
            mood: 'cheering',
          },
        ],
      },
      {
        kind: 'story',
        mood: 'kind',
        say: 'Some seeds do not come up. I hope mine will, but I can’t be sure. That is how it goes with seeds.',
        pictures: ['sprout', 'storm', 'sun'],
      },
      {
        kind: 'story',
        mood: 'happy',
        say: 'Money can be like a seed. You put it to work now, and you hope to get more back later. We call that investing.',
        pictures: ['coins', 'sprout', 'bills'],
        caption: 'Invest now. Hope for more later.',
      },
      {
        kind: 'sort',
        mood: 'thinking',
        say: 'I went to the shop. Which things are for fun now? Which could bring me more later?',
        groups: ['Fun now', 'Maybe more later'],
        items: [
          {
            label: 'An ice cream cone',
            picture: 'ice-cream',
            group: 0,
            why: 'Slurp! It is a treat for today.',
          },
          {
            label: 'Seeds to grow beans to sell',
            picture: 'seed',
            group: 1,
            why: 'If the beans grow, I can sell them.',
          },
          {
            label: 'A ticket for a ride',
            picture: 'ticket',
            group: 0,
            why: 'Whee! The fun is the ride itself.',
          },
          {
            label: 'A rake for yard jobs',
            picture: 'rake',
            group: 1,
            why: 'A rake can help me earn each fall.',
          },
        ],
      },
    ],
    quiz: [
      {
        ask: 'Mia has five dollars. Which one is investing?',
        right: {
          text: 'Buy lemons for her stand',
          picture: 'lemonade',
          why: 'Yes! She hopes to sell drinks and get more back.',
        },
        wrong: [
          {
            text: 'Buy a big bag of candy to eat',
            picture: 'candy',
            why: 'Candy is a treat. It will not bring money back.',
          },
          {
            text: 'Buy a kite to fly',
            picture: 'kite',
            why: 'A kite is for fun. It does not earn her money.',
          },
        ],
      },
      {
        ask: 'Why do people invest?',
        right: {
          text: 'They hope to have more later',
          picture: 'sprout',
          why: 'That’s it. They wait and hope that it grows.',
        },
        wrong: [
          {
            text: 'To get a treat now',
            picture: 'ice-cream',
            why: 'A treat now is spending. Investing is for later.',
          },
          {
            text: 'To give a gift',
            picture: 'gift',
            why: 'Gifts are kind. But we don’t give them to get more back.',
          },
        ],
      },
      {
        ask: 'Ben plants beans to sell. Will he get more money for sure?',
        right: {
          text: 'No, they may not grow',
          picture: 'question',
          why: 'Right. He hopes so, but it is not a sure thing.',
        },
        wrong: [
          {
            text: 'Yes, seeds always grow',
            picture: 'tree',
            why: 'Lots of seeds grow. But some never come up.',
          },
          {
            text: 'Yes, if he wishes',
            picture: 'star',
            why: 'A wish is nice. It can’t keep the bugs away!',
          },
        ],
      },
      {
        ask: 'You plant a seed today. What will you need most?',
        right: {
          text: 'Time',
          picture: 'calendar',
          why: 'Yes. Seeds and money both take time to grow.',
        },
        wrong: [
          {
            text: 'A cart for the crop',
            picture: 'cart',
            why: 'Not yet! There is nothing to pick for a long while.',
          },
          {
            text: 'A price tag',
            picture: 'price-tag',
            why: 'You have nothing to sell yet. First it has to grow.',
          },
        ],
      },
      {
        ask: 'Zoe invests one dollar. What does she give up?',
        right: {
          text: 'Spending it today',
          picture: 'cart',
          why: 'Yes. That dollar is busy, so she can’t spend it now.',
        },
        wrong: [
          {
            text: 'All the rest of her money',
            picture: 'jar-empty',
            why: 'She put in just one dollar. The rest is still hers to use.',
          },
          {
            text: 'Not a thing',
            picture: 'thumbs-up',
            why: 'She does give up one thing. She has to wait to use it.',
          },
        ],
      },
    ],
    tryIt:
      'Ask a grown-up to help you plant a seed from a fruit in an old cup. Guess how many days it will take to come up.',
  },
  {
    id: 'investing-hen-named-pickle',
    band: '6-9',
    topic: 'investing',
    title: 'A Hen Named Pickle',
    picture: 'hen',
    coins: 10,
    cards: [
      {
        kind: 'story',
        mood: 'happy',
        say: 'Meet Pickle. She is a hen, and she thinks my hat is a nest. I paid five dollars for her.',
        pictures: ['hen', 'price-tag'],
      },
      {
        kind: 'story',
        mood: 'surprised',
        say: 'Look what I found in my hat. Eggs! I can sell the eggs and still keep the hen. Some things you own can pay you again and again.',
        pictures: ['hen', 'eggs', 'coins'],
        caption: 'Keep the hen. Sell the eggs.',
      },
      {
        kind: 'count',
        mood: 'thinking',
        say: 'I sold three eggs for a quarter each. Help me count out 75 cents.',
        picture: 'eggs',
        target_cents: 75,
        pieces: ['nickel', 'dime', 'quarter'],
        after: 'That’s it! And Pickle may lay more next week.',
      },
      {
        kind: 'story',
        mood: 'kind',
        say: 'Pickle has to eat, so some egg money goes to buy corn. The part left over is called profit. Some weeks she lays no eggs at all.',
        pictures: ['coins', 'seed', 'jar-half'],
        caption: 'Profit is what is left over.',
      },
      {
        kind: 'compare',
        mood: 'thinking',
        say: 'My pal Bo wants egg money, too. Which buy could pay him week after week?',
        deals: [
          {
            label: 'A big box of eggs',
            picture: 'eggs',
            detail: '$5 for lots of eggs today',
            reply: 'He can sell those eggs just once. Then the box is empty.',
          },
          {
            label: 'A hen of his own',
            picture: 'hen',
            detail: '$5 and no eggs yet',
            reply: 'Yes! It is a slow start. But a hen can keep on laying.',
          },
        ],
        better: 1,
      },
    ],
    quiz: [
      {
        ask: 'Which of these could give you things to sell year after year?',
        right: {
          text: 'An apple tree',
          picture: 'tree',
          why: 'Yes! Sell the apples and keep the tree.',
        },
        wrong: [
          {
            text: 'A big apple pie',
            picture: 'chef-hat',
            why: 'You can sell a pie just once. Then it is gone.',
          },
          {
            text: 'One apple',
            picture: 'apple',
            why: 'Once you sell it, there is no more to sell.',
          },
        ],
      },
      {
        ask: 'An egg sells for 25 cents. The corn cost 15 cents. What is the profit?',
        sum: '25 - 15',
        right: {
          text: '10 cents',
          picture: 'dime',
          why: 'Yes. Pay for the corn, and a dime is left.',
        },
        wrong: [
          {
            text: '25 cents',
            picture: 'quarter',
            why: 'That is all of the egg money. Take away the corn cost.',
          },
          {
            text: '40 cents',
            picture: 'coins',
            why: 'You added them. The corn is a cost, so take it away.',
          },
        ],
      },
      {
        ask: 'Ana sells her only hen. What happens to her egg money?',
        right: {
          text: 'It stops coming in',
          picture: 'jar-empty',
          why: 'Right. The eggs go with the hen.',
        },
        wrong: [
          {
            text: 'It goes up',
            picture: 'chart-up',
            why: 'She gets paid once for the hen. Then she has no eggs to sell.',
          },
          { text: 'It keeps coming', picture: 'eggs', why: 'The new owner gets the eggs now.' },
        ],
      },
      {
        ask: 'A hen lays no eggs this week. What does her owner still need to do?',
        right: {
          text: 'Feed her',
          picture: 'seed',
          why: 'Yes. Owning a thing can cost money, even in a slow week.',
        },
        wrong: [
          { text: 'Sell her eggs', picture: 'eggs', why: 'There are no eggs to sell this week.' },
          {
            text: 'Count the profit',
            picture: 'coins',
            why: 'No eggs were sold, so there is no profit this week.',
          },
        ],
      },
      {
        ask: 'Jo owns a bike. How can it pay her and still be hers?',
        right: {
          text: 'Rent it out for a day',
          picture: 'bike',
          why: 'Yes! She gets paid, and the bike comes back.',
        },
        wrong: [
          {
            text: 'Sell it',
            picture: 'price-tag',
            why: 'She would get paid once. Then it is not hers.',
          },
          {
            text: 'Give it to a pal',
            picture: 'gift',
            why: 'That is kind! But it would not pay her or stay hers.',
          },
        ],
      },
    ],
    tryIt:
      'Look for things that earn money for their owner. Can you spot three? A taxi is one. So is a fruit tree on a farm!',
  },
  {
    id: 'investing-slice-of-the-shop',
    band: '6-9',
    topic: 'investing',
    title: 'A Slice of the Shop',
    picture: 'pizza',
    coins: 10,
    cards: [
      {
        kind: 'story',
        mood: 'thinking',
        say: 'Moose makes the best pizza in the woods. But his oven is too small. He needs money for a big one.',
        pictures: ['pizza', 'chef-hat'],
      },
      {
        kind: 'story',
        mood: 'happy',
        say: 'Moose has a plan. If I help pay, I get to own a bit of his shop! That bit is called a share. No, I can’t eat it. I asked.',
        pictures: ['shop', 'pie-chart'],
        caption: 'A share is a small part of a business.',
      },
      {
        kind: 'count',
        mood: 'cheering',
        say: 'One share costs three dollars. Help me count it out for Moose.',
        picture: 'shop',
        target_cents: 300,
        pieces: ['quarter', 'one'],
        after: 'Now I am an owner! If the shop does well, Moose may send me some of what it makes.',
      },
      {
        kind: 'choose',
        mood: 'thinking',
        say: 'A shop has good times and slow times. Pick one and see what it does to my share.',
        options: [
          {
            label: 'A long line of bears',
            picture: 'friends',
            outcome: 'The bears eat it all! Now my share is worth four dollars.',
            mood: 'cheering',
          },
          {
            label: 'The bears all go to sleep',
            picture: 'clock',
            outcome:
              'No one comes in all winter. Now my share is worth two dollars. It may go up again, or it may not.',
            mood: 'kind',
          },
        ],
      },
    ],
    quiz: [
      {
        ask: 'You buy a share of a toy shop. What do you own?',
        right: {
          text: 'A small part of the shop',
          picture: 'pie-chart',
          why: 'Yes! You are one of its owners.',
        },
        wrong: [
          {
            text: 'One toy',
            picture: 'teddy',
            why: 'A toy is a thing the shop sells. A share is part of the shop.',
          },
          {
            text: 'The whole shop',
            picture: 'shop',
            why: 'Lots of people own shares. Each one has just a part.',
          },
        ],
      },
      {
        ask: 'You own a share of a bake shop. Which news is good for you?',
        right: {
          text: 'Lots of buns sold',
          picture: 'bread',
          why: 'Yes. When the shop does well, your share may be worth more.',
        },
        wrong: [
          {
            text: 'The oven broke',
            picture: 'tools',
            why: 'With no oven, the shop has nothing to sell.',
          },
          {
            text: 'A storm kept people home',
            picture: 'storm',
            why: 'If no one comes, the shop makes less money.',
          },
        ],
      },
      {
        ask: 'Why would a shop sell shares?',
        right: {
          text: 'To get money to grow',
          picture: 'sprout',
          why: 'Right. It can use the money for things like a new oven.',
        },
        wrong: [
          {
            text: 'To get rid of old food',
            picture: 'trash',
            why: 'Shares are not food. They are bits of the shop.',
          },
          {
            text: 'To give out gifts',
            picture: 'gift',
            why: 'Shares are not free. People pay the shop for them.',
          },
        ],
      },
      {
        ask: 'What can the price of a share do?',
        right: { text: 'Go up or down', picture: 'chart-bumpy', why: 'Yes. It can go both ways.' },
        wrong: [
          {
            text: 'Only go up',
            picture: 'chart-up',
            why: 'That would be nice! But shops have slow times, too.',
          },
          {
            text: 'Always stay the same',
            picture: 'price-tag',
            why: 'The price moves as the shop does well or not so well.',
          },
        ],
      },
      {
        ask: 'Four pals each own one share of a stand. Who should get the profit?',
        right: {
          text: 'All four of them',
          picture: 'friends',
          why: 'Yes. Each owner gets the same size part.',
        },
        wrong: [
          {
            text: 'The oldest one',
            picture: 'kid',
            why: 'Age does not count here. They each own one share.',
          },
          {
            text: 'The people who buy drinks',
            picture: 'lemonade',
            why: 'They get the drinks. The owners get the profit.',
          },
        ],
      },
    ],
    tryIt:
      'Draw a shop you would like to own. Cut the page in four. Give each share to a person or a toy who can own it with you.',
  },
  {
    id: 'investing-soon-or-someday',
    band: '6-9',
    topic: 'investing',
    title: 'Soon or Someday?',
    picture: 'tree',
    coins: 10,
    cards: [
      {
        kind: 'story',
        mood: 'proud',
        say: 'My grandma hid an acorn and forgot all about it. That was long, long ago. Now I live in it! It grew into my tree.',
        pictures: ['seed', 'sprout', 'tree'],
      },
      {
        kind: 'grow',
        mood: 'happy',
        say: 'Money that you invest needs years, too. Here is ten dollars. I made up how fast it grows. Slide and see!',
        side: 'saved',
        start_cents: 1000,
        yearly_cents: 0,
        rate_percent: 5,
        max_years: 15,
        after:
          'After one year, it grew by just 50 cents. After 15 years, it is more than 20 dollars! Real life has more bumps.',
      },
      {
        kind: 'story',
        mood: 'thinking',
        say: 'Money you invest can shrink for a while. So I keep my soon money safe in a jar. I only invest my someday money.',
        pictures: ['jar-half', 'tree'],
        caption: 'Save for soon. Invest for someday.',
      },
      {
        kind: 'sort',
        mood: 'thinking',
        say: 'Pretend these are your plans. Which come soon? Which are years and years away?',
        groups: ['Soon', 'Someday'],
        items: [
          {
            label: 'A gift for next week',
            picture: 'gift',
            group: 0,
            why: 'Next week is close. Keep that money safe.',
          },
          {
            label: 'A home when you grow up',
            picture: 'house',
            group: 1,
            why: 'That is a long way off. The money has time to grow.',
          },
          {
            label: 'A ball for this month',
            picture: 'ball',
            group: 0,
            why: 'One month is too short to count on it growing.',
          },
          {
            label: 'School after high school',
            picture: 'graduation-cap',
            group: 1,
            why: 'There are lots of birthdays to go before then!',
          },
        ],
      },
      {
        kind: 'goal',
        mood: 'cheering',
        say: 'A jar grows when you feed it. Pick how much to put aside each week, and see how long a goal takes.',
        tryOut: 'weekly',
        amounts_cents: [50, 100, 200],
        after: 'For a goal that comes soon, what you put in does the work.',
      },
    ],
    quiz: [
      {
        ask: 'Kai needs his money for a fair on Friday. Where should it go?',
        right: {
          text: 'In a safe jar',
          picture: 'jar-half',
          why: 'Yes. It will all be there on Friday.',
        },
        wrong: [
          {
            text: 'Into shares of a shop',
            picture: 'shop',
            why: 'Shares could drop by Friday. Soon money needs a safe spot.',
          },
          {
            text: 'Into seeds',
            picture: 'seed',
            why: 'Seeds take far too long. The fair is this week!',
          },
        ],
      },
      {
        ask: 'Lu is seven. Which goal gives her money the most time to grow?',
        right: {
          text: 'A car when she is grown up',
          picture: 'car',
          why: 'Yes! That is years and years from now.',
        },
        wrong: [
          {
            text: 'A new book next month',
            picture: 'book',
            why: 'A month goes by fast. Money needs years to grow much.',
          },
          {
            text: 'A coat for this fall',
            picture: 'coat',
            why: 'Fall is less than a year off. That is soon.',
          },
        ],
      },
      {
        ask: 'Dev invests a dollar. The next day it looks the same. Why?',
        right: {
          text: 'It takes years to grow',
          picture: 'hourglass',
          why: 'Right. One day is just a blink.',
        },
        wrong: [
          {
            text: 'He did it all wrong',
            picture: 'thumbs-down',
            why: 'He did fine! Not much happens in one day.',
          },
          {
            text: 'One dollar can never grow',
            picture: 'bill',
            why: 'Small bits can grow, too. They just need time.',
          },
        ],
      },
      {
        ask: 'Why not invest the money you need for lunch?',
        right: {
          text: 'It could shrink',
          picture: 'chart-down',
          why: 'Yes. Then you might not have enough for lunch.',
        },
        wrong: [
          {
            text: 'It would grow too fast',
            picture: 'chart-up',
            why: 'Money grows slowly. And it can go down, too.',
          },
          {
            text: 'It is only for toys',
            picture: 'robot',
            why: 'Investing is not about toys. It is for goals far away.',
          },
        ],
      },
      {
        ask: 'Two pals each invest a dollar. Both dollars grow at the same speed. Which ends up bigger?',
        right: {
          text: 'The one left for ten years',
          picture: 'calendar',
          why: 'Yes! More years means more time to grow.',
        },
        wrong: [
          {
            text: 'The one left for a day',
            picture: 'sun',
            why: 'A day is too short to add much.',
          },
          {
            text: 'They end up the same',
            picture: 'scale',
            why: 'They start the same. But one gets much more time.',
          },
        ],
      },
    ],
    tryIt:
      'Find the biggest tree near your home with a grown-up. Guess how old it is. Then tell one wish you have for when you are big.',
  },
];
