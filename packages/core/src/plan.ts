export const CADENCES = ['day', 'week', 'month'] as const;
export type Cadence = (typeof CADENCES)[number];

/** How much to put aside in each period to reach a goal by its date. */
export interface SavingPlan {
  day_cents: number;
  week_cents: number;
  month_cents: number;
}

// In hundredths of a day, so that the 30.44-day month stays an integer.
const PERIOD_LENGTH: Record<Cadence, number> = { day: 100, week: 700, month: 3044 };

export function periodsLeft(daysLeft: number, cadence: Cadence): number {
  return Math.max(1, Math.ceil((daysLeft * 100) / PERIOD_LENGTH[cadence]));
}

/** The most days that still count as this many periods. */
export function daysInPeriods(periods: number, cadence: Cadence): number {
  return Math.floor((periods * PERIOD_LENGTH[cadence]) / 100);
}

/** Null once nothing is left to save or the date has passed. */
export function savingPlan(remainingCents: number, daysLeft: number): SavingPlan | null {
  if (remainingCents <= 0 || daysLeft < 0) return null;
  const each = (cadence: Cadence): number =>
    Math.ceil(remainingCents / periodsLeft(daysLeft, cadence));
  return { day_cents: each('day'), week_cents: each('week'), month_cents: each('month') };
}
