import Joi from 'joi';

import type { Instant } from '../calendar';
import { idField } from '../fields';

export const MOST_NOTICES_LISTED = 200;

export type NoticeKind = 'saving' | 'reached' | 'group' | 'deletion';

export interface ParentNotice {
  id: string;
  kind: NoticeKind;
  text: string;
  /** The goal to open, which may since have been deleted. */
  goal_id: string | null;
  created_at: Instant;
  read_at: Instant | null;
}

export const readNoticesSchema = Joi.object<{ ids: string[] }>({
  ids: Joi.array().items(idField).min(1).max(MOST_NOTICES_LISTED).required(),
});
