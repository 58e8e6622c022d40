import type { Instant } from '../calendar';
import type { PlanStatus } from '../familyPlan';

/** Holds the price, so it is sent to parents only. */
export interface PlanDetails {
  status: PlanStatus;
  trial_ends_at: Instant;
  /** Calendar days in the family's zone: 0 on the last day, and outside the free month. */
  trial_days_left: number;
  price_cents: number;
}
