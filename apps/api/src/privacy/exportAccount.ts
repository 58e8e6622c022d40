import { instantOf } from '@ksg/core';

import type { Person } from '../access/person';
import type { Reader } from '../db/database';
import type { Tables } from '../db/tables';

type Section = (db: Reader, person: Person) => Promise<object[]>;

/** Every column of the rows in which one of `columns` names the person. */
const rowsBy =
  (table: keyof Tables, ...columns: string[]): Section =>
  (db, { id }) =>
    db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.or(columns.map((column) => eb(db.dynamic.ref(column), '=', id))))
      .execute();

const profile: Section = async (db, { id }) => {
  const users = await db.selectFrom('users').selectAll().where('id', '=', id).execute();
  // A link code would let whoever reads the file become the child's parent.
  return users.map((user) => ({ ...user, link_code: undefined, report_due_at: undefined }));
};

const photos: Section = async (db, { id }) => {
  const rows = await db
    .selectFrom('photos')
    .select(['id', 'created_at', 'full_jpeg'])
    .where('owner_id', '=', id)
    .execute();
  return rows.map(({ full_jpeg, ...photo }) => ({
    ...photo,
    jpeg_base64: full_jpeg.toString('base64'),
  }));
};

/** Their own entries anywhere, and everyone's on their goals. */
const entries: Section = (db, { id }) =>
  db
    .selectFrom('contributions')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('user_id', '=', id),
        eb('goal_id', 'in', db.selectFrom('goals').select('id').where('owner_id', '=', id)),
      ]),
    )
    .orderBy('occurred_at')
    .orderBy('revision')
    .orderBy('id')
    .execute();

/** Those sent to them, and those about them in their own family. Others may name another's child. */
const notices: Section = (db, { id, family_id }) =>
  db
    .selectFrom('notices')
    .innerJoin('users as reader', 'reader.id', 'notices.parent_id')
    .selectAll('notices')
    .where((eb) => eb.or([eb('parent_id', '=', id), eb('about_id', '=', id)]))
    .where('reader.family_id', '=', family_id)
    .orderBy('notices.created_at')
    .execute();

export const EXPORTED: Partial<Record<keyof Tables, Section>> = {
  users: profile,
  families: (db, { family_id }) =>
    db.selectFrom('families').selectAll().where('id', '=', family_id).execute(),
  consents: rowsBy('consents', 'kid_id', 'parent_id'),
  kid_stats: rowsBy('kid_stats', 'kid_id'),
  goals: rowsBy('goals', 'owner_id'),
  goal_members: rowsBy('goal_members', 'user_id'),
  contributions: entries,
  badges: rowsBy('badges', 'user_id'),
  celebrations: rowsBy('celebrations', 'user_id'),
  lesson_completions: rowsBy('lesson_completions', 'kid_id'),
  lesson_progress: rowsBy('lesson_progress', 'kid_id'),
  lesson_assignments: rowsBy('lesson_assignments', 'kid_id', 'parent_id'),
  allowances: rowsBy('allowances', 'kid_id'),
  promises: rowsBy('promises', 'kid_id', 'parent_id'),
  support_messages: rowsBy('support_messages', 'user_id'),
  allowance_logs: (db, { id }) =>
    db
      .selectFrom('allowance_logs')
      .innerJoin('allowances', 'allowances.id', 'allowance_logs.allowance_id')
      .selectAll('allowance_logs')
      .where('kid_id', '=', id)
      .execute(),
  weekly_reports: rowsBy('weekly_reports', 'kid_id'),
  notices,
  deletion_requests: rowsBy('deletion_requests', 'user_id'),
  photos,
};

/** The other tables, each with the reason that the file gives for leaving it out. */
export const LEFT_OUT: Partial<Record<keyof Tables, string>> = {
  sessions: 'Sign-in secrets.',
  email_codes: 'Sign-in secrets, kept for 10 minutes.',
  family_codes: 'Sign-in and invite secrets, kept for 48 hours at most.',
  apple_sign_ins: 'A sign-in secret, kept so that deletion can revoke it.',
  attempts: 'Short-lived counts of tries, kept under hashes.',
  outbox: 'Mail that is about to be sent.',
};

export async function exportAccount(db: Reader, person: Person, now: number): Promise<object> {
  const records: Record<string, object[]> = {};
  for (const [table, read] of Object.entries(EXPORTED)) records[table] = await read(db, person);
  return { exported_at: instantOf(now), user_id: person.id, records, left_out: LEFT_OUT };
}
