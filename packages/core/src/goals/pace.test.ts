import fc from 'fast-check';
import { expect, test } from 'vitest';

import { daysBetween } from '../calendar';
import { CADENCES, savingPlan } from '../plan';
import { dateForSaving, paceOf, trendDays } from './pace';

const TODAY = '2027-06-02';

test('$5 a week reaches $120 in 24 weeks', () => {
  expect(dateForSaving(12_000, 500, 'week', TODAY)).toBe('2027-11-17');
});

test('a pace that needs over 20 years has no date', () => {
  expect(dateForSaving(10_000_000, 1, 'month', TODAY)).toBeNull();
});

test('the plan for the picked date never asks for more than the kid offered', () => {
  const cents = fc.integer({ min: 1, max: 1_000_000 });
  fc.assert(
    fc.property(cents, cents, fc.constantFrom(...CADENCES), (remaining, each, cadence) => {
      const day = dateForSaving(remaining, each, cadence, TODAY);
      fc.pre(day !== null);
      expect(day > TODAY).toBe(true);
      const plan = savingPlan(remaining, daysBetween(TODAY, day));
      expect(plan[`${cadence}_cents`]).toBeLessThanOrEqual(each);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('the chart samples every day of a young goal, and 32 days of an old one', () => {
  expect(trendDays(TODAY, TODAY)).toEqual([TODAY]);
  expect(trendDays('2027-05-31', TODAY)).toEqual(['2027-05-31', '2027-06-01', TODAY]);
  const days = trendDays('2020-01-01', TODAY);
  expect([new Set(days).size, days[0], days.at(-1)]).toEqual([32, '2020-01-01', TODAY]);
});

test.each([
  [0, '2027-06-02', 'on_pace', 0],
  [5000, '2027-07-22', 'on_pace', 0],
  [4300, '2027-07-22', 'on_pace', 700],
  [4000, '2027-07-22', 'behind', 1000],
  [6000, '2027-07-22', 'ahead', 1000],
  [6000, '2030-01-01', 'behind', 4000],
])('%i cents of a 100-day goal on %s is %s', (total_cents, today, standing, gap_cents) => {
  const goal = {
    created_at: '2027-06-03T02:00:00.000Z',
    time_zone: 'America/New_York',
    target_date: '2027-09-10',
    target_cents: 10_000,
    total_cents,
  };
  expect(paceOf(goal, today)).toEqual({ standing, gap_cents });
});
