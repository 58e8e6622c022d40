import { expect, test } from 'vitest';

import { countFinish } from './gymProgress';
import { cheerBetween, nextCheer, nextOutfit, outfitBetween } from './rewards';
import { NO_STREAK, streakOf, streakOn } from './streak';

const june = (...days) => days.map((day) => `2027-06-${String(day).padStart(2, '0')}`);

test('the streak is the run that ends on the last day, and the best run is kept', () => {
  expect(streakOf(june(9, 2, 1, 8, 3, 2))).toEqual({
    streak_days: 2,
    best_streak: 3,
    last_lesson_date: '2027-06-09',
  });
  expect(streakOf([])).toEqual(NO_STREAK);
});

test.each([
  ['2027-06-02', 3],
  ['2027-06-03', 3],
  ['2027-06-04', 3],
  ['2027-06-05', 0],
])('after lessons on June 1 to 3, the streak on %s is %i', (today, shown) => {
  expect(streakOn(streakOf(june(1, 2, 3)), today)).toBe(shown);
});

test('cheers come at 3, 7, 14, 30 and 100 days, once each', () => {
  const days = Array.from({ length: 120 }, (_, day) => day);
  expect(days.flatMap((day) => cheerBetween(day, day + 1) ?? [])).toEqual([3, 7, 14, 30, 100]);
  expect(cheerBetween(3, 3)).toBeUndefined();
  expect(cheerBetween(2, 8)).toBe(7);
  expect([0, 3, 100].map(nextCheer)).toEqual([3, 7, undefined]);
});

test('an outfit unlocks when the coin total reaches it', () => {
  expect(outfitBetween(20, 30)).toBe('cap');
  expect(outfitBetween(30, 79)).toBeUndefined();
  expect([0, 30, 400].map(nextOutfit)).toEqual(['cap', 'scarf', undefined]);
});

test('a finish that is counted twice counts once', () => {
  const start = { coins: 5, streak: streakOf(june(1)), recent_days: june(1), done: {} };
  const finish = { lesson_id: 'a', occurred_at: '2027-06-03T02:00:00.000Z', coins: 10 };
  const once = countFinish({ ...start, assignments: [] }, finish, 'America/New_York');
  expect(once).toMatchObject({ coins: 15, streak: { streak_days: 2 }, recent_days: june(1, 2) });
  expect(countFinish(once, finish, 'America/New_York')).toEqual(once);
});
