import { daysBetween, type Day } from '../calendar';
import type { Streak } from './types';

export const NO_STREAK: Streak = { streak_days: 0, best_streak: 0, last_lesson_date: null };

/** Adds a lesson's day. One before the last changes nothing: only `streakOf` can place it. */
export function extendStreak(streak: Streak, day: Day): Streak {
  const { streak_days, best_streak, last_lesson_date } = streak;
  const gap = last_lesson_date ? daysBetween(last_lesson_date, day) : Infinity;
  if (gap <= 0) return { streak_days, best_streak, last_lesson_date };
  const run = gap === 1 ? streak_days + 1 : 1;
  return { streak_days: run, best_streak: Math.max(best_streak, run), last_lesson_date: day };
}

/** The streak that these days make, in any order and with any repeats. */
export const streakOf = (days: readonly Day[]): Streak =>
  [...days].sort().reduce(extendStreak, NO_STREAK);

/** A streak lasts through the day after its last lesson, and then shows 0. */
export const streakOn = ({ streak_days, last_lesson_date }: Streak, today: Day): number =>
  last_lesson_date && daysBetween(last_lesson_date, today) <= 1 ? streak_days : 0;
