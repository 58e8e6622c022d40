import { addDays, dayIn, daysBetween, type Day } from '../calendar';
import { daysInPeriods, type Cadence } from '../plan';
import { targetDateRange } from './goalRules';
import type { Goal } from './types';

const MOST_TREND_DAYS = 32;

/** The day on which "I can save this much each period" reaches the goal; null if too far ahead. */
export function dateForSaving(
  remainingCents: number,
  eachCents: number,
  cadence: Cadence,
  today: Day,
): Day | null {
  const days = daysInPeriods(Math.max(1, Math.ceil(remainingCents / eachCents)), cadence);
  return days > daysBetween(today, targetDateRange(today).latest) ? null : addDays(today, days);
}

export function startDay(goal: Pick<Goal, 'created_at' | 'time_zone'>): Day {
  return dayIn(Date.parse(goal.created_at), goal.time_zone);
}

/** The days that the savings chart samples: evenly spread, with the first and the last. */
export function trendDays(start: Day, today: Day): Day[] {
  const span = Math.max(0, daysBetween(start, today));
  const gaps = Math.min(span, MOST_TREND_DAYS - 1);
  return Array.from({ length: gaps + 1 }, (_, index) =>
    addDays(start, gaps && Math.round((span * index) / gaps)),
  );
}

export interface Pace {
  standing: 'ahead' | 'on_pace' | 'behind';
  /** The distance from saving the same amount on every day since the start. */
  gap_cents: number;
}

/** Within a week's worth (or a tenth of a short goal) is on pace, since allowance comes in lumps. */
export function paceOf(
  goal: Pick<Goal, 'created_at' | 'time_zone' | 'target_date' | 'target_cents' | 'total_cents'>,
  today: Day,
): Pace {
  const start = startDay(goal);
  const span = Math.max(1, daysBetween(start, goal.target_date));
  const elapsed = Math.min(span, Math.max(0, daysBetween(start, today)));
  const lead = goal.total_cents - Math.floor((goal.target_cents * elapsed) / span);
  const slack = goal.target_cents * Math.min(7 / span, 0.1);
  const standing = lead > slack ? 'ahead' : lead < -slack ? 'behind' : 'on_pace';
  return { standing, gap_cents: Math.abs(lead) };
}
