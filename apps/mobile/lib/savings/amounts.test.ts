import { sampleGoal } from '@/testing/sampleRecords';
import { pressKey } from './amountText';
import { quickAmounts } from './quickAmounts';

test.each([
  ['0 0 7', '7'],
  ['. 5', '0.5'],
  ['1 . . 2 5 9', '1.25'],
  ['1 2 delete delete delete 3', '3'],
  ['9 9 9 9 9 9 9', '999999'],
])('the keys %s make %s', (keys, text) => {
  expect(keys.split(' ').reduce(pressKey, '')).toBe(text);
});

test('quick amounts are the plan’s, the last one and what is left', () => {
  expect(quickAmounts(sampleGoal(), 'week', 300)).toEqual([
    { cents: 300, reason: 'Last time' },
    { cents: 1200, reason: 'A week’s plan' },
    { cents: 6000, reason: 'All that’s left' },
  ]);
});

test('no amount is offered twice, and round ones fill the gaps', () => {
  expect(quickAmounts(sampleGoal({ own_cents: 9500 }), 'month', 500)).toEqual([
    { cents: 100 },
    { cents: 500, reason: 'All that’s left' },
    { cents: 1000 },
  ]);
});
