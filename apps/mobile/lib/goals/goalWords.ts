import {
  dayIn,
  daysBetween,
  formatCents,
  formatDay,
  type Cadence,
  type Day,
  type Goal,
  type SavingPlan,
} from '@ksg/core';

export const CADENCE_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

/** "$24.00/week" */
export const planWords = (plan: SavingPlan, cadence: Cadence): string =>
  `${formatCents(plan[`${cadence}_cents`])}/${cadence}`;

export function daysLeftWords(targetDate: Day, today: Day): string {
  const days = daysBetween(today, targetDate);
  if (days < 0) return 'Date passed';
  if (days === 0) return 'Due today';
  return days === 1 ? '1 day left' : `${days.toLocaleString('en-US')} days left`;
}

/** Where a goal stands in time: "By Jul 2", "Reached Jun 9" or "Archived". */
export function dateWords(goal: Goal, today: Day): string {
  if (goal.status === 'archived') return 'Archived';
  if (goal.status === 'active') {
    const day = formatDay(goal.target_date, today);
    return goal.plan ? `By ${day}` : `Date passed (${day})`;
  }
  const day = goal.reached_at ? dayIn(Date.parse(goal.reached_at), goal.time_zone) : today;
  return `Reached ${formatDay(day, today)}`;
}

/** The part of the percent that gifts make up. */
export const giftPercent = (goal: Goal): number =>
  goal.total_cents && Math.round((goal.percent * goal.gift_cents) / goal.total_cents);
