import Joi from 'joi';

import type { Instant } from '../calendar';
import { idField } from '../fields';

/** How long the own request of an approved child under 13 waits, so that a parent can step in. */
export const DELETION_WAIT_DAYS = 7;

export const DELETION_WORD = 'DELETE';

export const confirmsDeletion = (typed: string): boolean =>
  typed.trim().toUpperCase() === DELETION_WORD;

/** Whose account a call is about: the caller's own unless given. */
export const accountSchema = Joi.object<{ user_id?: string }>({ user_id: idField });

export interface Named {
  id: string;
  display_name: string;
}

/** An account that the caller may delete, and what deleting it would do. */
export interface DeletableAccount extends Named {
  /** The caller's request would wait `DELETION_WAIT_DAYS`. */
  waits: boolean;
  /** When a request that is already waiting runs. */
  due_at: Instant | null;
  /** The children under 13 who go with the last parent. */
  also_deleted: Named[];
  /** The teens who keep their records and leave the family. */
  unlinked: Named[];
}

export interface DeletionReply {
  deletion: { user_id: string; status: 'pending'; requested_at: Instant; due_at: Instant };
}
