import { addDays, addMonths, type Day } from '../calendar';
import { formatCents, formatCentsShort, MIN_TARGET_CENTS } from '../money';
import type { Goal } from './types';

export const MAX_ACTIVE_GOALS = 100;
export const TOO_MANY_GOALS_MESSAGE = `You have ${MAX_ACTIVE_GOALS} active goals, which is the most. Archive or delete one first.`;

const MAX_YEARS_AHEAD = 20;

export function targetDateRange(today: Day): { earliest: Day; latest: Day } {
  return { earliest: addDays(today, 1), latest: addMonths(today, MAX_YEARS_AHEAD * 12) };
}

/** Why the date is refused, or null. An edit may leave the goal's date as it is, even a past one. */
export function targetDateProblem(
  day: Day,
  today: Day,
  edited?: Pick<Goal, 'target_date'>,
): string | null {
  if (day === edited?.target_date) return null;
  const { earliest, latest } = targetDateRange(today);
  if (day < earliest) return 'Pick tomorrow or a later day.';
  return day > latest ? `Pick a day within ${MAX_YEARS_AHEAD} years.` : null;
}

/** Why the target is refused, or null. */
export function targetProblem(
  cents: number,
  edited?: Pick<Goal, 'target_cents' | 'own_cents' | 'gift_cents'>,
): string | null {
  if (cents < MIN_TARGET_CENTS) {
    return `A goal must be at least ${formatCentsShort(MIN_TARGET_CENTS)}.`;
  }
  if (!edited || cents === edited.target_cents) return null;
  const total = edited.own_cents + edited.gift_cents;
  return cents > total ? null : `The target must be above the ${formatCents(total)} saved so far.`;
}
