import { HOUR_MS, instantOf, type IssuedCode } from '@ksg/core';

import { randomCode } from '../access/secrets';
import type { Tx } from '../db/database';
import { conflict } from '../errors';

const LIFE_MS = 48 * HOUR_MS;

/** Replaces any earlier code. A kid in a family gets none, so nobody can move them to another. */
export async function issueLinkCode(tx: Tx, kidId: string, now: number): Promise<IssuedCode> {
  const code = randomCode();
  const taken = await tx.selectFrom('users').select('id').where('link_code', '=', code).execute();
  if (taken.length > 0) return issueLinkCode(tx, kidId, now);

  const expires_at = instantOf(now + LIFE_MS);
  await tx
    .updateTable('users')
    .set({ link_code: code, link_code_expires_at: expires_at })
    .where('id', '=', kidId)
    .where('family_id', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('has_family', 'You are already in a family.'));
  return { code, expires_at };
}
