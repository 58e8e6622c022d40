import { refuseField, type HistoryPage } from '@ksg/core';
import Joi from 'joi';

import { requireGoal } from '../access/goalAccess';
import type { Person } from '../access/person';
import type { Reader } from '../db/database';
import { presentEntry } from './presentEntry';
import { listEntries, type HistoryPosition } from './queries';

const CURSOR = /^(\d{4}-\d\d-\d\dT[\d:.]{12}Z)_(\d{1,9})$/;

interface HistoryQuery {
  limit: number;
  cursor?: HistoryPosition;
}

export const historyQuery = Joi.object<HistoryQuery>({
  limit: Joi.number().integer().min(1).max(200).default(50),
  cursor: Joi.string()
    .empty('')
    .custom((cursor: string, helpers) => {
      const [, occurred_at, revision] = CURSOR.exec(cursor) ?? [];
      return occurred_at
        ? { occurred_at, revision: Number(revision) }
        : refuseField(helpers, 'The cursor must be the next_cursor of an earlier page.');
    }),
});

export async function readHistory(
  db: Reader,
  caller: Person,
  goalId: string,
  { limit, cursor }: HistoryQuery,
): Promise<HistoryPage> {
  const goal = await requireGoal(db, caller, goalId);
  const rows = await listEntries(db, goalId, limit + 1, cursor);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    contributions: rows.slice(0, limit).map((row) => presentEntry(row, goal, caller)),
    next_cursor: last ? `${last.occurred_at}_${last.revision}` : null,
  };
}
