import type { Day, Instant } from '../calendar';
import type { Illustration } from '../illustrations';
import type { SavingPlan } from '../plan';

export type GoalType = 'personal' | 'group';
export type GoalStatus = 'active' | 'reached' | 'archived';

/** How the caller stands to a goal. `parent` is a parent in the owner's family. */
export type GoalRelation = 'owner' | 'parent' | 'member';

/** What follows from a goal's totals, target and date. */
export interface GoalProgress {
  total_cents: number;
  percent: number;
  reveal_step: number;
  plan: SavingPlan | null;
}

export interface Goal extends GoalProgress {
  id: string;
  owner_id: string;
  owner_name: string;
  /** That family's plan governs the goal. */
  owner_family_id: string | null;
  type: GoalType;
  name: string;
  photo_path: string | null;
  /** Shown when there is no photo. */
  illustration: Illustration;
  target_cents: number;
  target_date: Day;
  created_at: Instant;
  status: GoalStatus;
  reached_at: Instant | null;
  invite_code: string | null;
  /** Savings less take-outs. */
  own_cents: number;
  gift_cents: number;
  /** The owner's zone, which decides the goal's days. */
  time_zone: string;
  /** Rises with every change, so that a late reply never replaces a newer one. */
  revision: number;
  /** How far each device's queue of entries is already in the totals. */
  queue_marks: Record<string, number>;
  relation: GoalRelation;
}

/** A goal's total at the end of a day. */
export interface TrendPoint {
  day: Day;
  total_cents: number;
}
