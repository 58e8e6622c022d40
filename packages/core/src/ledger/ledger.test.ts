import { expect, test } from 'vitest';

import { nextBadge } from './badges';
import { advanceMark, timesToCount } from './queueMarks';
import { entryFormSchema } from './schemas';

test.each([
  [0, { tier: 'bronze', goalsToGo: 1 }],
  [1, { tier: 'silver', goalsToGo: 1 }],
  [2, { tier: 'gold', goalsToGo: 3 }],
  [5, null],
])('the next badge after %i goals', (completed, next) => {
  expect(nextBadge(completed)).toEqual(next);
});

test('a queued entry counts only where the goal does not already count it', () => {
  const place = { id: 'phone', position: 4 };
  const before = advanceMark({ tablet: 99 }, { id: 'phone', position: 3 }, true);
  const stored = advanceMark(before, place, false);
  const cancelled = advanceMark(stored, place, true);

  expect([before, stored].map((marks) => timesToCount(marks, place, false))).toEqual([1, 0]);
  expect([before, stored, cancelled].map((marks) => timesToCount(marks, place, true))).toEqual([
    0, -1, 0,
  ]);
  expect(advanceMark(cancelled, place, false)).toEqual(cancelled);
});

test('a goal keeps the marks of the 32 queues heard from last', () => {
  let marks = {};
  for (let position = 1; position <= 100; position++) {
    marks = advanceMark(marks, { id: `queue-${position}`, position }, false);
    marks = advanceMark(marks, { id: 'busy', position }, false);
  }
  expect(Object.keys(marks)).toHaveLength(32);
  expect(marks).toMatchObject({ busy: 200, 'queue-70': 140 });
});

test('the form reads a pasted amount and a blank note', () => {
  expect(entryFormSchema.validate({ amount: ' $1,250.75 ', note: ' ' })).toEqual({
    value: { amount: 125_075, note: null },
  });
  expect(entryFormSchema.validate({ amount: '', note: '' }).error.message).toBe('Enter an amount.');
});
