import type { Instant } from '../calendar';
import type { PlanStatus } from '../familyPlan';
import type { Badge } from '../ledger/types';
import type { KidStats } from '../streak/types';

export type Role = 'kid' | 'parent' | 'member';
export type UserStatus = 'pending_approval' | 'active' | 'deleted';

export interface User {
  id: string;
  role: Role;
  family_id: string | null;
  display_name: string;
  birth_year: number | null;
  status: UserStatus;
  link_code: string | null;
  /** The zone that decides this person's days: the family's, or their own without one. */
  time_zone: string;
  created_at: Instant;
}

export interface Family {
  id: string;
  time_zone: string;
  trial_ends_at: Instant;
  plan_status: PlanStatus;
  created_at: Instant;
}

export interface Me {
  user: User;
  family: Family | null;
  stats: KidStats | null;
  badges: Badge[];
}

export interface SignIn {
  token: string;
  user: User;
}

export interface MeChanges {
  display_name?: string;
  /** The family's zone when a parent sets it, and otherwise that of someone with no family. */
  time_zone?: string;
}
