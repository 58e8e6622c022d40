import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CADENCES, daysInPeriods, periodsLeft, savingPlan } from './plan';

test.each([
  [12000, 30, 400, 2400, 12000],
  [3300, 30, 110, 660, 3300],
  [12000, 7, 1715, 12000, 12000],
  [12000, 8, 1500, 6000, 12000],
  [12000, 61, 197, 1334, 4000],
  [5000, 91, 55, 385, 1667],
  [5000, 92, 55, 358, 1250],
  [12000, 365, 33, 227, 1000],
  [12000, 366, 33, 227, 924],
  [1, 400, 1, 1, 1],
  [12000, 0, 12000, 12000, 12000],
])('%i cents in %i days', (remaining, days, day_cents, week_cents, month_cents) => {
  expect(savingPlan(remaining, days)).toEqual({ day_cents, week_cents, month_cents });
});

test('there is no plan after the date, or with nothing left to save', () => {
  expect(savingPlan(12000, -1)).toBeNull();
  expect(savingPlan(0, 30)).toBeNull();
});

test('each amount is the least whole number of cents that covers what is left', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), fc.nat(7305), (remaining, days) => {
      for (const cadence of CADENCES) {
        const each = savingPlan(remaining, days)[`${cadence}_cents`];
        expect(Number.isInteger(each)).toBe(true);
        expect(each * periodsLeft(days, cadence)).toBeGreaterThanOrEqual(remaining);
        expect((each - 1) * periodsLeft(days, cadence)).toBeLessThan(remaining);
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('periods turn into days and back', () => {
  for (const cadence of CADENCES) {
    for (let periods = 1; periods <= 240; periods++) {
      expect(periodsLeft(daysInPeriods(periods, cadence), cadence)).toBe(periods);
    }
  }
});
