import type { Instant } from '@ksg/core';

export interface PrivacyTables {
  /** A row whose user is gone lasts only until the database's files have been cleared of them. */
  deletion_requests: { id: string; user_id: string | null; requested_at: Instant; due_at: Instant };
}
