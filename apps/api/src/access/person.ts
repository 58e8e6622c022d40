import { planStatusAt, type Instant, type PlanStatus, type Role, type UserStatus } from '@ksg/core';
import { expressionBuilder } from 'kysely';

import type { Tables } from '../db/tables';
import { planExpired } from '../errors';

/** The plan of someone's family. Both are null without a family. */
export interface PlanFacts {
  plan_status: PlanStatus | null;
  trial_ends_at: Instant | null;
}

export interface Person extends PlanFacts {
  id: string;
  role: Role;
  status: UserStatus;
  family_id: string | null;
  display_name: string;
  birth_year: number | null;
  created_at: Instant;
  /** The family's zone, or the person's own without a family. */
  time_zone: string;
}

/** For queries on `users` left-joined to `families`. */
export const TIME_ZONE_COLUMN = expressionBuilder<Tables, 'users' | 'families'>()
  .fn.coalesce('families.time_zone', 'users.time_zone')
  .as('time_zone');

export const PERSON_COLUMNS = [
  'users.id',
  'users.role',
  'users.status',
  'users.family_id',
  'users.display_name',
  'users.birth_year',
  'users.created_at',
  'families.plan_status',
  'families.trial_ends_at',
  TIME_ZONE_COLUMN,
] as const;

/** Refuses a write once the family's plan has expired. Someone with no family is never blocked. */
export function requirePlan({ plan_status, trial_ends_at }: PlanFacts, now: number): void {
  if (
    plan_status &&
    trial_ends_at &&
    planStatusAt({ plan_status, trial_ends_at }, now) === 'expired'
  ) {
    throw planExpired();
  }
}
