import type { Instant } from '@ksg/core';

export type FamilyCodeKind = 'kid_sign_in' | 'parent_invite';

export interface SignInTables {
  email_codes: { email_hash: string; code_hash: string; tries: number; expires_at: Instant };
  /** One at a time for each person: the kid whom it signs in, or the parent who invites. */
  family_codes: { user_id: string; kind: FamilyCodeKind; code_hash: string; expires_at: Instant };
  consents: { kid_id: string; parent_id: string | null; notice: string; given_at: Instant };
  /** A row whose user is gone lasts only until Apple has revoked its token. */
  apple_sign_ins: { subject_hash: string; user_id: string | null; refresh_token: string };
}
