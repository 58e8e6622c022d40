import { DAY_MS, instantOf, type Instant } from '@ksg/core';

import type { Context } from '../context';
import { precompile } from '../db/precompile';
import { PERSON_COLUMNS, type Person } from './person';
import { hashSecret } from './secrets';
import { SESSION_IDLE_MS } from './sessions';

export interface Caller extends Person {
  token_hash: string;
  last_used_at: Instant;
}

const findCaller = precompile((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('families', 'families.id', 'users.family_id')
    .select([...PERSON_COLUMNS, 'sessions.token_hash', 'sessions.last_used_at'])
    .where('sessions.token_hash', '=', tokenHash),
);

/** Who holds the bearer token, if anyone still does. */
export async function identifyCaller(
  ctx: Context,
  authorization: string | undefined,
): Promise<Caller | null> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) return null;
  const [caller] = await findCaller(ctx.db.read, { tokenHash: hashSecret(token) });
  if (!caller || caller.status === 'deleted') return null;

  const now = ctx.clock();
  const idleMs = now - Date.parse(caller.last_used_at);
  if (idleMs > SESSION_IDLE_MS) return null;
  if (idleMs > DAY_MS) {
    // Noted once a day, so that reads stay reads; a full disk must not stop them either.
    await ctx.db
      .write((tx) =>
        tx
          .updateTable('sessions')
          .set({ last_used_at: instantOf(now) })
          .where('token_hash', '=', caller.token_hash)
          .execute(),
      )
      .catch((err: unknown) => ctx.log.error({ err }, 'Could not renew a session'));
  }
  return caller;
}
