import { randomBytes } from 'node:crypto';

import { DAY_MS, instantOf } from '@ksg/core';

import type { Tx } from '../db/database';
import type { Job } from '../jobs/job';
import { hashSecret } from './secrets';

export const SESSION_IDLE_MS = 90 * DAY_MS;

/** Signs someone in and returns their bearer token. Only its hash is stored. */
export async function openSession(tx: Tx, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({
      token_hash: hashSecret(token),
      user_id: userId,
      created_at: instantOf(now),
      last_used_at: instantOf(now),
    })
    .execute();
  return token;
}

export const expiredSessionsJob: Job = {
  name: 'expired sessions',
  run: ({ db, clock }) =>
    db.write((tx) =>
      tx
        .deleteFrom('sessions')
        .where('last_used_at', '<', instantOf(clock() - SESSION_IDLE_MS))
        .execute(),
    ),
};
