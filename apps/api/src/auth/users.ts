import { instantOf, type SignIn, type User } from '@ksg/core';

import { TIME_ZONE_COLUMN } from '../access/person';
import { openSession } from '../access/sessions';
import type { Reader, Tx } from '../db/database';
import { notSignedIn } from '../errors';

export async function readUser(db: Reader, userId: string, now: number): Promise<User> {
  const { link_code_expires_at, ...user } = await db
    .selectFrom('users')
    .leftJoin('families', 'families.id', 'users.family_id')
    .select([
      'users.id',
      'role',
      'family_id',
      'display_name',
      'birth_year',
      'status',
      'link_code',
      'link_code_expires_at',
      'users.created_at',
      TIME_ZONE_COLUMN,
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(notSignedIn);
  const codeIsLive = link_code_expires_at !== null && link_code_expires_at > instantOf(now);
  return { ...user, link_code: codeIsLive ? user.link_code : null };
}

export async function signInAs(tx: Tx, userId: string, now: number): Promise<SignIn> {
  return { token: await openSession(tx, userId, now), user: await readUser(tx, userId, now) };
}
