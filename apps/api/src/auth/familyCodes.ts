import { HOUR_MS, instantOf, type IssuedCode } from '@ksg/core';

import { hashSecret, randomCode } from '../access/secrets';
import type { Tx } from '../db/database';
import type { FamilyCodeKind } from './tables';

const LIFE_MS: Record<FamilyCodeKind, number> = {
  kid_sign_in: HOUR_MS,
  parent_invite: 48 * HOUR_MS,
};

/** Replaces that person's earlier code. */
export async function issueFamilyCode(
  tx: Tx,
  kind: FamilyCodeKind,
  user_id: string,
  now: number,
): Promise<IssuedCode> {
  const code = randomCode();
  const expires_at = instantOf(now + LIFE_MS[kind]);
  await tx.deleteFrom('family_codes').where('user_id', '=', user_id).execute();
  const stored = await tx
    .insertInto('family_codes')
    .values({ user_id, kind, code_hash: hashSecret(code), expires_at })
    .onConflict((clash) => clash.doNothing())
    .returning('user_id')
    .executeTakeFirst();
  return stored ? { code, expires_at } : issueFamilyCode(tx, kind, user_id, now);
}

/** Uses the code up, and returns the person whom it belongs to while they are still in a family. */
export async function spendFamilyCode(
  tx: Tx,
  kind: FamilyCodeKind,
  code: string,
  now: number,
): Promise<{ id: string; family_id: string } | undefined> {
  const spent = await tx
    .deleteFrom('family_codes')
    .where('code_hash', '=', hashSecret(code))
    .where('kind', '=', kind)
    .where('expires_at', '>', instantOf(now))
    .returning('user_id')
    .executeTakeFirst();
  if (!spent) return undefined;
  return tx
    .selectFrom('users')
    .innerJoin('families', 'families.id', 'users.family_id')
    .select(['users.id', 'families.id as family_id'])
    .where('users.id', '=', spent.user_id)
    .where('users.status', '=', 'active')
    .executeTakeFirst();
}
