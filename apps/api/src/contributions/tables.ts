import type { BadgeTier, EntryKind, Instant } from '@ksg/core';

export interface LedgerTables {
  contributions: {
    id: string;
    client_id: string;
    goal_id: string;
    /** Null once the author's account is deleted. */
    user_id: string | null;
    kind: EntryKind;
    amount_cents: number;
    note: string | null;
    /** The goal's target when this was recorded, so that later edits do not rewrite history. */
    target_cents: number;
    /** The goal's revision that stored this row; it orders rows of the same instant. */
    revision: number;
    /** The entry whose amount this one fixes. */
    replaces_id: string | null;
    occurred_at: Instant;
    undone_at: Instant | null;
    created_at: Instant;
  };
  badges: { user_id: string; tier: BadgeTier; goal_id: string | null; earned_at: Instant };
  /** A reached goal that this kid has not yet celebrated. */
  celebrations: { user_id: string; goal_id: string };
}
