import {
  bandFor,
  CONSENT_NOTICE,
  DAY_MS,
  dayIn,
  instantOf,
  yearOf,
  type LinkPreview,
  type User,
  type UserStatus,
} from '@ksg/core';

import type { Person } from '../access/person';
import { readUser } from '../auth/users';
import type { Tx } from '../db/database';
import { notFound } from '../errors';
import type { Job } from '../jobs/job';
import { queueMail } from '../mail/outbox';
import { lockFamily } from './household';

const PENDING_LIFE_MS = 7 * DAY_MS;
const NO_CODE = { link_code: null, link_code_expires_at: null };
const NOTICE = CONSENT_NOTICE.map(({ title, text }) => `${title}: ${text}`).join('\n\n');

interface CodeHolder {
  id: string;
  display_name: string;
  birth_year: number;
  status: UserStatus;
}

/** Locks the kid's row, so that of two parents with one code only the first finds it. */
function lockCodeHolder(tx: Tx, code: string, now: number): Promise<CodeHolder> {
  return tx
    .updateTable('users')
    .set({ link_code: code })
    .where('link_code', '=', code)
    .where('link_code_expires_at', '>', instantOf(now))
    .where('family_id', 'is', null)
    .where('status', '!=', 'deleted')
    .returning(['id', 'display_name', 'birth_year', 'status'])
    .$narrowType<{ birth_year: number }>()
    .executeTakeFirstOrThrow(() =>
      notFound('That code didn’t work. Check it, or ask your child to get a new one.', 'code'),
    );
}

export async function previewKid(
  tx: Tx,
  parent: Person,
  code: string,
  now: number,
): Promise<LinkPreview> {
  const { display_name, birth_year, status } = await lockCodeHolder(tx, code, now);
  return { display_name, status, band: bandFor(birth_year, yearOf(dayIn(now, parent.time_zone))) };
}

async function recordConsent(tx: Tx, parent: Person, kid: CodeHolder, now: number): Promise<void> {
  const consent = { parent_id: parent.id, notice: NOTICE, given_at: instantOf(now) };
  await tx
    .insertInto('consents')
    .values({ kid_id: kid.id, ...consent })
    .onConflict((clash) => clash.column('kid_id').doUpdateSet(consent))
    .execute();
  const { email } = await tx
    .selectFrom('users')
    .select('email')
    .where('id', '=', parent.id)
    .executeTakeFirstOrThrow();
  if (!email) return;
  const text = `You approved ${kid.display_name} to use Kids Savings Goal in your family. This is what you agreed to.\n\n${NOTICE}`;
  await queueMail(
    tx,
    kid.id,
    { to: email, subject: 'You approved your child’s account', text },
    now,
  );
}

export async function approveKid(tx: Tx, parent: Person, code: string, now: number): Promise<User> {
  const { id: family_id } = await lockFamily(tx, parent.family_id);
  const kid = await lockCodeHolder(tx, code, now);
  await tx
    .updateTable('users')
    .set({ ...NO_CODE, family_id, status: 'active' })
    .where('id', '=', kid.id)
    .execute();
  await recordConsent(tx, parent, kid, now);
  return readUser(tx, kid.id, now);
}

/** Returns whether there was such an account. An approved one is never deleted this way. */
export async function deletePendingKid(tx: Tx, kidId: string): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom('users')
    .where('id', '=', kidId)
    .where('status', '=', 'pending_approval')
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

/** A pending kid's account is deleted. A teen only loses the code. */
export async function declineKid(tx: Tx, code: string, now: number): Promise<void> {
  const kid = await lockCodeHolder(tx, code, now);
  if (await deletePendingKid(tx, kid.id)) return;
  await tx.updateTable('users').set(NO_CODE).where('id', '=', kid.id).execute();
}

export const unapprovedKidsJob: Job = {
  name: 'unapproved kids',
  run: ({ db, clock }) =>
    db.write((tx) =>
      tx
        .deleteFrom('users')
        .where('status', '=', 'pending_approval')
        .where('created_at', '<=', instantOf(clock() - PENDING_LIFE_MS))
        .execute(),
    ),
};
