import type { Instant, Role } from '@ksg/core';
import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { Reader, Tx } from '../db/database';
import { precompile } from '../db/precompile';
import type { Tables } from '../db/tables';

export type EntryRow = Selectable<Tables['contributions']>;

/** The author's columns are null once the account is deleted. */
export interface AuthoredEntry extends EntryRow {
  author_name: string | null;
  author_role: Role | null;
  author_family_id: string | null;
}

type EntryQuery = SelectQueryBuilder<Tables, 'contributions' | 'users', AuthoredEntry>;

function selectEntries(db: Reader): EntryQuery {
  return db
    .selectFrom('contributions')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'contributions.user_id').on('users.status', '!=', 'deleted'),
    )
    .selectAll('contributions')
    .select([
      'users.display_name as author_name',
      'users.role as author_role',
      'users.family_id as author_family_id',
    ]) as EntryQuery;
}

export function findEntry(
  db: Reader,
  key: 'id' | 'client_id',
  value: string,
): Promise<AuthoredEntry | undefined> {
  return selectEntries(db).where(`contributions.${key}`, '=', value).executeTakeFirst();
}

export type HistoryPosition = Pick<EntryRow, 'occurred_at' | 'revision'>;

export function listEntries(
  db: Reader,
  goalId: string,
  limit: number,
  before?: HistoryPosition,
): Promise<AuthoredEntry[]> {
  const newestFirst = selectEntries(db)
    .where('goal_id', '=', goalId)
    .orderBy('occurred_at', 'desc')
    .orderBy('revision', 'desc')
    .limit(limit);
  if (!before) return newestFirst.execute();
  return newestFirst
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('occurred_at', 'revision'), '<', tuple(before.occurred_at, before.revision)),
    )
    .execute();
}

/** Returns no row when the `client_id` is taken. */
export const insertEntry = precompile((db, row: EntryRow) =>
  db
    .insertInto('contributions')
    .values({
      id: row.id,
      client_id: row.client_id,
      goal_id: row.goal_id,
      user_id: row.user_id,
      kind: row.kind,
      amount_cents: row.amount_cents,
      note: row.note,
      target_cents: row.target_cents,
      revision: row.revision,
      replaces_id: row.replaces_id,
      occurred_at: row.occurred_at,
      undone_at: row.undone_at,
      created_at: row.created_at,
    })
    .onConflict((taken) => taken.column('client_id').doNothing())
    .returning('id'),
);

export async function markUndone(tx: Tx, id: string, undone_at: Instant): Promise<void> {
  await tx.updateTable('contributions').set({ undone_at }).where('id', '=', id).execute();
}

type StoredTotals = Pick<
  Selectable<Tables['goals']>,
  'id' | 'own_cents' | 'gift_cents' | 'queue_marks'
>;

export const storeTotals = precompile(
  (db, { id, own_cents, gift_cents, queue_marks }: StoredTotals) =>
    db.updateTable('goals').set({ own_cents, gift_cents, queue_marks }).where('id', '=', id),
);
