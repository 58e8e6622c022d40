import fc from 'fast-check';
import { expect, test } from 'vitest';

import { centsToNextStep, milestoneCrossed, percentSaved, revealStep } from './progress';

test.each([
  [0, 10000, 0, 0],
  [5500, 10000, 55, 5],
  [2900, 10000, 29, 2],
  [5700, 10000, 57, 5],
  [9960, 10000, 99, 9],
  [9999, 10000, 99, 9],
  [30, 300, 10, 1],
  [10500, 10000, 100, 10],
])('%i of %i cents is %i percent, step %i', (total, target, percent, step) => {
  expect([percentSaved(total, target), revealStep(total, target)]).toEqual([percent, step]);
});

test.each([
  [2400, 7600, 75],
  [4999, 5000, 50],
  [5000, 6000, 0],
  [9500, 10500, 100],
])('going from %i to %i of 10000 cents crosses milestone %i', (before, after, milestone) => {
  expect(milestoneCrossed(before, after, 10000)).toBe(milestone);
});

test('the amount to the next piece clears it, and a cent less does not', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 10_000_000 }), fc.nat(), (target, any) => {
      const total = any % target;
      const enough = total + centsToNextStep(total, target);
      expect(revealStep(enough, target)).toBe(revealStep(total, target) + 1);
      expect(revealStep(enough - 1, target)).toBe(revealStep(total, target));
    }),
    { seed: 2 },
  );
});
