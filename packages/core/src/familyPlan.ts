import { addMonths, dayIn, instantOf, momentAt, type Instant } from './calendar';

export type PlanStatus = 'trial' | 'active' | 'expired';

/** One calendar month from now, at the same time of day, clamped to the month's end. */
export function trialEnd(now: number, timeZone: string): Instant {
  const today = dayIn(now, timeZone);
  const sinceNoon = now - momentAt(today, 12, timeZone);
  return instantOf(momentAt(addMonths(today, 1), 12, timeZone) + sinceNoon);
}

export function planStatusAt(
  family: { plan_status: PlanStatus; trial_ends_at: Instant },
  now: number,
): PlanStatus {
  return family.plan_status === 'trial' && now >= Date.parse(family.trial_ends_at)
    ? 'expired'
    : family.plan_status;
}
