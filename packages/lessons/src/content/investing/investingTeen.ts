import type { Lesson } from '../../types';

export const INVESTING_TEEN: Lesson[] = [
  {
    id: 'investing-when-you-need-it',
    band: '14-18',
    topic: 'investing',
    title: 'When Do You Need It Back?',
    picture: 'chart-bumpy',
    coins: 20,
    cards: [
      {
        kind: 'story',
        mood: 'thinking',
        say: 'Marcus put his $2,000 car fund into stocks in March. He needed the car in August. The market, which had not been told about the car, fell 20% in July.',
        pictures: ['car', 'chart-down'],
      },
      {
        kind: 'story',
        mood: 'kind',
        say: 'Over long periods, stocks have tended to earn more than savings accounts. The price of that is sharp drops, which can take years to recover. So my first question is always when the money is needed.',
        pictures: ['chart-bumpy', 'calendar'],
        caption: 'Your time horizon is how long the money can wait.',
      },
      {
        kind: 'sort',
        mood: 'thinking',
        say: 'I have four piles of money and four deadlines. Decide which ones could sit through a bad stretch.',
        groups: ['Keep it steady', 'Can take some risk'],
        items: [
          {
            label: 'Tuition due in the fall',
            picture: 'graduation-cap',
            group: 0,
            why: 'The bill arrives on time, whatever the market does.',
          },
          {
            label: 'Retirement in 45 years',
            picture: 'tree',
            group: 1,
            why: 'That leaves room for several crashes and recoveries.',
          },
          {
            label: 'Money for surprise repairs',
            picture: 'tools',
            group: 0,
            why: 'You might need it tomorrow, so it has to be all there.',
          },
          {
            label: 'A home, maybe in 20 years',
            picture: 'house',
            group: 1,
            why: 'It is distant and flexible. You can shift to safer ground as it gets close.',
          },
        ],
      },
      {
        kind: 'choose',
        mood: 'thinking',
        say: 'Time is half of it, and nerves are the other half. Your long-term $1,000 just fell to $750. I won’t grade this one: how does it feel?',
        options: [
          {
            label: 'I can leave it alone',
            picture: 'hourglass',
            outcome:
              'You may have a high risk tolerance. Check again when it’s real money, which tends to be louder.',
            mood: 'happy',
          },
          {
            label: 'I would lose sleep',
            picture: 'storm',
            outcome:
              'That’s useful to know. A mix with more bonds usually drops less, and usually grows less too.',
            mood: 'kind',
          },
        ],
      },
      {
        kind: 'goal',
        mood: 'happy',
        say: 'For a goal that’s close, I would rely on the weekly amount and leave the market out of it. Test a few.',
        tryOut: 'weekly',
        amounts_cents: [500, 1000, 2500],
        after: 'Those dates depend on what you put aside. No lucky year is required.',
      },
    ],
    quiz: [
      {
        ask: 'You need $900 for a trip in six months. Where does that money fit best?',
        right: {
          text: 'An insured savings account',
          why: 'Yes. The growth is small, but the full amount will be there.',
        },
        wrong: [
          {
            text: 'A broad fund of many stocks',
            why: 'Even a broad fund can drop hard within six months.',
          },
          {
            text: 'One very reliable stock',
            why: 'Solid companies have bad months too, and your date is fixed.',
          },
        ],
      },
      {
        ask: 'A $1,500 investment falls 20%. What is it worth now?',
        sum: '1500 * (1 - 0.20)',
        right: { text: '$1,200', why: 'Correct. A fifth of it, $300, has been lost.' },
        wrong: [
          { text: '$1,480', why: 'That takes off twenty dollars. Twenty percent is much more.' },
          { text: '$300', why: 'That is the size of the drop, not the amount that remains.' },
        ],
      },
      {
        ask: 'Why can a long time horizon make stocks a better fit?',
        right: {
          text: 'There is more time to recover from a drop',
          why: 'Yes. A recovery is never promised, but you aren’t forced to sell at a low.',
        },
        wrong: [
          {
            text: 'Stocks stop falling after ten years',
            why: 'They can fall in any year, however long you have owned them.',
          },
          {
            text: 'Long-term losses get refunded',
            why: 'Nobody refunds market losses. More time helps your odds, but it is no guarantee.',
          },
        ],
      },
      {
        ask: 'Priya has invested for a home for 15 years and plans to buy next year. What makes sense now?',
        right: {
          text: 'Move it somewhere steadier',
          why: 'Right. Her long horizon has turned into a short one.',
        },
        wrong: [
          {
            text: 'Take more risk for a strong finish',
            why: 'A drop now would leave her no time to recover.',
          },
          {
            text: 'Change nothing',
            why: 'The plan suited a distant goal, and the goal is no longer distant.',
          },
        ],
      },
      {
        ask: 'What is the trade-off in keeping 40-year money entirely in cash?',
        right: {
          text: 'It may lag behind rising prices',
          why: 'Yes. The number holds steady while what it buys can shrink.',
        },
        wrong: [
          {
            text: 'Its dollar amount could crash overnight',
            why: 'That is a risk with stocks. Cash loses ground slowly.',
          },
          {
            text: 'There isn’t one',
            why: 'It feels that way, but you give up decades of possible growth.',
          },
        ],
      },
    ],
    tryIt:
      'List three things you will want money for, with a rough year beside each. Mark any that are less than five years away as “keep steady.”',
  },
  {
    id: 'investing-good-news-bad-day',
    band: '14-18',
    topic: 'investing',
    title: 'Record Profits, Falling Stock',
    picture: 'chart-down',
    coins: 20,
    cards: [
      {
        kind: 'story',
        mood: 'surprised',
        say: 'An invented company, Waffle Dynamics, just announced the best year in its history. Its stock immediately fell 10%. I assumed someone was holding the chart upside down.',
        pictures: ['chef-hat', 'chart-down'],
      },
      {
        kind: 'story',
        mood: 'thinking',
        say: 'A share is a claim on future profits, so its price already includes what investors expect. They expected profits to rise 30%, and got 20%. A great year was a disappointment.',
        pictures: ['magnifier', 'price-tag'],
        caption: 'Prices move on surprises.',
      },
      {
        kind: 'sort',
        mood: 'thinking',
        say: 'I have four headlines. Ignore whether each sounds cheerful, and ask how it compares with what people expected.',
        groups: ['Price likely rises', 'Price likely falls'],
        items: [
          {
            label: 'A small loss, when a huge one was feared',
            picture: 'bandage',
            group: 0,
            why: 'It is bad news, but better than the price assumed.',
          },
          {
            label: 'A million sold, when two million were forecast',
            picture: 'cart',
            group: 1,
            why: 'Buyers had already paid for the second million.',
          },
          {
            label: 'A surprise deal with every school cafeteria',
            picture: 'handshake',
            group: 0,
            why: 'Those future profits weren’t in the price yet.',
          },
          {
            label: 'An unexpected waffle recall',
            picture: 'warning',
            group: 1,
            why: 'New costs and lost customers shrink the outlook.',
          },
        ],
      },
      {
        kind: 'choose',
        mood: 'thinking',
        say: 'You read a week-old article saying waffles are the future, and you have some long-term money. What would you do with that?',
        options: [
          {
            label: 'Buy the stock on the news',
            picture: 'cart',
            outcome:
              'Thousands of traders read it first, and the price adjusted within minutes. You could still do well, but the article gives you no edge.',
            mood: 'kind',
          },
          {
            label: 'Wait for the perfect dip',
            picture: 'hourglass',
            outcome:
              'The perfect dip is only labeled afterward. You might wait for years while prices rise without you.',
            mood: 'thinking',
          },
          {
            label: 'Add to a broad fund monthly',
            picture: 'calendar',
            outcome:
              'You buy at some high prices and some low ones. You can still lose money, but you don’t have to outguess anyone.',
            mood: 'happy',
          },
        ],
      },
    ],
    quiz: [
      {
        ask: 'A company’s sales grow 10%, but investors expected 25%. What is the stock likely to do?',
        right: { text: 'Fall', why: 'Yes. The old price assumed growth that didn’t arrive.' },
        wrong: [
          { text: 'Rise', why: 'Sales grew, but the price had been counting on much more.' },
          {
            text: 'Hold still',
            why: 'A miss that large is new information, and prices react to it.',
          },
        ],
      },
      {
        ask: 'Everybody knows a toy maker sells the most in December. Why isn’t buying its stock in November easy money?',
        right: {
          text: 'The price already reflects that pattern',
          why: 'Right. What everybody knows has been paid for in advance.',
        },
        wrong: [
          {
            text: 'Stocks can’t be sold in December',
            why: 'Markets are open in December. The problem is that it’s no secret.',
          },
          {
            text: 'Sales don’t affect stock prices',
            why: 'They do, mainly when they differ from what was expected.',
          },
        ],
      },
      {
        ask: 'You buy a share at $50, collect $2 in dividends and sell at $45. How much did you lose overall?',
        sum: '50 - 45 - 2',
        right: {
          text: '$3',
          why: 'Correct. Your total return counts both the price change and the dividends.',
        },
        wrong: [
          { text: '$5', why: 'That is the fall in price. The dividends offset part of it.' },
          { text: '$7', why: 'The dividends were paid to you, so they shrink the loss.' },
        ],
      },
      {
        ask: 'Is a wonderful company always a wonderful investment?',
        right: {
          text: 'No, it depends on the price you pay',
          why: 'Right. If the price assumes perfection, merely excellent can lose you money.',
        },
        wrong: [
          {
            text: 'Yes, as long as it makes a profit',
            why: 'Profitable companies can be overpriced, and their shares can fall.',
          },
          {
            text: 'Yes, if its products are popular',
            why: 'Other investors have noticed that too, and bid the price up.',
          },
        ],
      },
      {
        ask: 'You invest $60 every month. When the share price drops, what does that month’s money buy?',
        right: {
          text: 'More shares than before',
          why: 'Right. A fixed amount buys more when prices are low.',
        },
        wrong: [
          {
            text: 'Fewer shares than before',
            why: 'Each share is cheaper, so the same money stretches further.',
          },
          {
            text: 'The same number of shares',
            why: 'Your dollars are fixed, so the number of shares has to change.',
          },
        ],
      },
    ],
    tryIt:
      'Find a news story about a company’s earnings. Count how often it says “expected,” “beat” or “missed.”',
  },
  {
    id: 'investing-one-percent-fee',
    band: '14-18',
    topic: 'investing',
    title: 'The Very Expensive 1%',
    picture: 'percent',
    coins: 20,
    cards: [
      {
        kind: 'story',
        mood: 'happy',
        say: 'Picking winning stocks is hard. Most professionals trail the market over long periods, and they do it full time, in nice shoes. An index fund skips the guessing and buys a whole list of companies.',
        pictures: ['pie-chart', 'shoes'],
        caption: 'An index fund tracks a whole market.',
      },
      {
        kind: 'story',
        mood: 'thinking',
        say: 'Funds charge a yearly fee called the expense ratio. You never get a bill. It comes out of your whole investment, in good years and bad, very politely.',
        pictures: ['percent', 'magnifier'],
      },
      {
        kind: 'grow',
        mood: 'thinking',
        say: 'Here is $1,000 at a made-up 7% a year, with no fee. Slide to year 40 and remember where it lands.',
        side: 'saved',
        start_cents: 100000,
        yearly_cents: 0,
        rate_percent: 7,
        max_years: 40,
        after: 'Nearly $15,000. Real returns would be far bumpier, but this gives us a fair test.',
      },
      {
        kind: 'grow',
        mood: 'surprised',
        say: 'Now I’ll run the same made-up fund with a fee of about 1%, which leaves you 6% a year.',
        side: 'saved',
        start_cents: 100000,
        yearly_cents: 0,
        rate_percent: 6,
        max_years: 40,
        after:
          'About $10,300. That small fee cost nearly a third of the result, because each dollar it took also stopped growing.',
      },
      {
        kind: 'compare',
        mood: 'thinking',
        say: 'These two invented funds track the same list of companies. Which would you expect to leave you with more?',
        deals: [
          {
            label: 'Majestic Eagle Select',
            picture: 'star',
            detail: 'Expense ratio 1.2%. Has an eagle on the cover.',
            reply: 'It holds the same stocks and keeps more of your money. That is a costly bird.',
          },
          {
            label: 'Plain Market Fund',
            picture: 'pie-chart',
            detail: 'Expense ratio 0.1%. Has no cover.',
            reply: 'Yes. You can’t control returns, but you can choose what you pay.',
          },
        ],
        better: 1,
      },
    ],
    quiz: [
      {
        ask: 'You hold $3,000 in a fund with a 1% expense ratio. About how much is this year’s fee?',
        sum: '3000 * 1 / 100',
        right: {
          text: '$30',
          why: 'Right, and it is charged again each year on whatever you hold.',
        },
        wrong: [
          { text: '$3', why: 'That would be a fee of one tenth of a percent.' },
          { text: '$300', why: 'That would be ten percent. Move the decimal point once more.' },
        ],
      },
      {
        ask: 'Your fund loses money this year. What happens to its expense ratio fee?',
        right: {
          text: 'You still pay it',
          why: 'Yes. It is based on what you hold, not on what you gain.',
        },
        wrong: [
          {
            text: 'It is waived for the year',
            why: 'The fund charges for running itself, whatever the result.',
          },
          { text: 'It is refunded', why: 'Funds do not hand back their fees after a bad year.' },
        ],
      },
      {
        ask: 'What does an index fund try to do?',
        right: {
          text: 'Match the return of a list of investments',
          why: 'Correct. It follows the list, which keeps its costs low.',
        },
        wrong: [
          {
            text: 'Pick next year’s biggest winners',
            why: 'That is what an actively managed fund attempts.',
          },
          {
            text: 'Protect you from any losses',
            why: 'When its market falls, an index fund falls with it.',
          },
        ],
      },
      {
        ask: 'Why does a small yearly fee matter so much over decades?',
        right: {
          text: 'What it takes can’t keep growing',
          why: 'Yes. You lose the fee and everything it would have earned.',
        },
        wrong: [
          {
            text: 'The percentage doubles every few years',
            why: 'The percentage can stay fixed and still do the damage.',
          },
          {
            text: 'It is all due at the end',
            why: 'It comes out a little at a time, which is why it’s easy to miss.',
          },
        ],
      },
      {
        ask: 'A high-fee fund beat the market last year. What does that tell you about next year?',
        right: {
          text: 'Very little',
          why: 'Right. Winning streaks often end, while the fee continues.',
        },
        wrong: [
          {
            text: 'It will probably win again',
            why: 'One good year can be luck, and past winners often fall behind.',
          },
          {
            text: 'Its fee buys better returns',
            why: 'On average, higher fees have left investors with less.',
          },
        ],
      },
    ],
    tryIt:
      'Look up the free fact sheet of any stock fund and find its expense ratio. Work out the yearly fee on $1,000.',
  },
  {
    id: 'investing-group-chat-tip',
    band: '14-18',
    topic: 'investing',
    title: 'The Group Chat Has a Tip',
    picture: 'megaphone',
    coins: 20,
    cards: [
      {
        kind: 'story',
        mood: 'surprised',
        say: 'It’s midnight, and the chat has discovered MoonFerret coin. It is up 400%. Someone’s cousin is pricing boats. I checked what MoonFerret does, and it appears to be a picture of a ferret.',
        pictures: ['chat', 'chart-up'],
      },
      {
        kind: 'choose',
        mood: 'thinking',
        say: 'You have $100 and a strong feeling of being left out. I know the feeling. What’s your move in this invented story?',
        options: [
          {
            label: 'Buy before it’s too late',
            picture: 'cart',
            outcome:
              'It climbs for a day. Then the early buyers sell, and your $100 is $18. Plenty of smart people have had that week.',
            mood: 'kind',
          },
          {
            label: 'Ask who gains if I buy',
            picture: 'magnifier',
            outcome:
              'The loudest fan bought early and is paid to post. He needs new buyers so that he can sell.',
            mood: 'proud',
          },
          {
            label: 'Sleep on it',
            picture: 'clock',
            outcome: 'Two days later the chat is strangely quiet. You still have $100.',
            mood: 'happy',
          },
        ],
      },
      {
        kind: 'story',
        mood: 'thinking',
        say: 'Hyping a price and then selling to the crowd is called a pump and dump. Even without fraud, your feed misleads you: winners post screenshots, and losers post nothing.',
        pictures: ['megaphone', 'chart-down'],
        caption: 'You only see the wins.',
      },
      {
        kind: 'sort',
        mood: 'thinking',
        say: 'No investment is certain, but some pitches are honest about that. Help me separate them.',
        groups: ['Good sign', 'Red flag'],
        items: [
          {
            label: '“Guaranteed 30% a month”',
            picture: 'percent',
            group: 1,
            why: 'High returns with no risk is the classic promise of a fraud.',
          },
          {
            label: 'Risks and fees are in writing',
            picture: 'receipt',
            group: 0,
            why: 'You can read how it might go wrong before you decide.',
          },
          {
            label: '“Only until midnight”',
            picture: 'clock',
            group: 1,
            why: 'A deadline is there to stop you from checking.',
          },
          {
            label: 'The seller is registered',
            picture: 'shield',
            group: 0,
            why: 'You can look up their record with regulators. You can still lose money.',
          },
          {
            label: 'A bonus for bringing in friends',
            picture: 'friends',
            group: 1,
            why: 'If payouts depend on new recruits, it collapses when they run out.',
          },
        ],
      },
    ],
    quiz: [
      {
        ask: 'Your feed is full of people who got rich on one coin. What is missing?',
        right: {
          text: 'The people who lost and stayed quiet',
          why: 'Yes. Without them, you can’t judge the odds.',
        },
        wrong: [
          {
            text: 'The exact day to buy in',
            why: 'Nobody knows that ahead of time, including the winners.',
          },
          {
            text: 'A few more success stories',
            why: 'More winners would only tilt the picture further.',
          },
        ],
      },
      {
        ask: 'You put $80 into a hyped coin, and it falls 75%. How much is left?',
        sum: '80 * (1 - 0.75)',
        right: {
          text: '$20',
          why: 'Right. It would now have to quadruple just to get you back to even.',
        },
        wrong: [
          { text: '$60', why: 'That is the amount you lost. A quarter remains.' },
          { text: '$5', why: 'That takes off 75 dollars instead of 75 percent.' },
        ],
      },
      {
        ask: 'A creator urges followers to buy a tiny stock. Which question helps you most?',
        right: {
          text: 'Are they paid, or holding it?',
          why: 'Yes. If your purchase makes them money, their advice isn’t neutral.',
        },
        wrong: [
          {
            text: 'How many followers do they have?',
            why: 'A large audience shows reach, not honesty or skill.',
          },
          {
            text: 'Do they seem sure?',
            why: 'Confidence is free, and it is the main tool of a good pitch.',
          },
        ],
      },
      {
        ask: 'A price has tripled in a week. What does that prove?',
        right: {
          text: 'Recent buyers paid more',
          why: 'Yes, and that’s all. It says nothing certain about next week.',
        },
        wrong: [
          { text: 'It will keep on rising', why: 'A fast climb can reverse just as fast.' },
          {
            text: 'The business is three times better',
            why: 'Excitement can move a price while the business stays the same.',
          },
        ],
      },
      {
        ask: 'Someone offers you high returns with zero risk. What is the sound response?',
        right: {
          text: 'Walk away and check with someone you trust',
          why: 'Right. Real chances of high returns come with real chances of loss.',
        },
        wrong: [
          {
            text: 'Test it with a small amount first',
            why: 'Frauds often pay out on a small test to win a larger sum.',
          },
          {
            text: 'Get the promise in a message',
            why: 'A written promise from a fraud is still worth nothing.',
          },
        ],
      },
    ],
    tryIt:
      'Next time you see a hot money tip, write down the price and the date, and buy nothing. Check it in a month.',
  },
];
