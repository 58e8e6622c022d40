import type { Instant } from '../calendar';
import type { Goal } from '../goals/types';
import type { Cents } from '../money';

export type EntryKind = 'saving' | 'gift' | 'take_out';
export type BadgeTier = 'bronze' | 'silver' | 'gold';

export interface Badge {
  user_id: string;
  tier: BadgeTier;
  /** The goal that earned it, which may since have been deleted. */
  goal_id: string | null;
  earned_at: Instant;
}

/** One row of a goal's history. Only `undone_at` ever changes. */
export interface Contribution {
  id: string;
  client_id: string;
  goal_id: string;
  /** Null once the author's account is deleted. */
  user_id: string | null;
  display_name: string;
  kind: EntryKind;
  amount_cents: number;
  note: string | null;
  /** The entry whose amount this one fixes. */
  replaces_id: string | null;
  /** Orders the rows of one instant. */
  revision: number;
  occurred_at: Instant;
  undone_at: Instant | null;
  created_at: Instant;
  /** Whether the caller may undo it or fix its amount. */
  can_change: boolean;
}

/** Where an entry stands in the queue of the device that sends it. */
export interface QueuePlace {
  id: string;
  position: number;
}

export interface NewEntry {
  client_id: string;
  goal_id: string;
  kind: EntryKind;
  amount_cents: Cents;
  note?: string | null;
  occurred_at?: Instant;
  queue?: QueuePlace;
}

export interface AmountFix {
  client_id: string;
  amount_cents: Cents;
}

export interface EntryReply {
  contribution: Contribution;
  goal: Goal;
  badge: Badge | null;
}

export interface FixReply extends EntryReply {
  replaced: Contribution;
}

export interface HistoryPage {
  contributions: Contribution[];
  next_cursor: string | null;
}
