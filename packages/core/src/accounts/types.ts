import type { Band } from '../bands';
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

/** What a new account is made from. */
export interface Profile {
  role: Role;
  display_name: string;
  time_zone: string;
  birth_year?: number | null;
  had_birthday?: boolean | null;
}

export interface SignInIntent {
  /** The role chosen on Welcome, which is the profile's unless given. No other kind is opened. */
  role?: Role;
  profile?: Profile;
}

export interface EmailSignIn extends SignInIntent {
  email: string;
  code: string;
}

export interface AppleSignIn extends SignInIntent {
  identity_token: string;
  authorization_code: string;
  /** Apple was given the SHA-256 of this, in hex. */
  nonce: string;
}

export type KidStart = Omit<Profile, 'role'> & { birth_year: number };

export interface IssuedCode {
  code: string;
  expires_at: Instant;
}

/** What a parent sees of a kid before deciding. */
export interface LinkPreview {
  display_name: string;
  band: Band;
  status: UserStatus;
}

export interface FamilyKid {
  id: string;
  display_name: string;
  birth_year: number;
  band: Band;
  under_13: boolean;
}

export interface FamilyPeople {
  parents: { id: string; display_name: string }[];
  kids: FamilyKid[];
}
