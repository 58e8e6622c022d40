import { instantOf, MINUTE_MS } from '@ksg/core';

import type { Context } from '../context';
import { slowDown } from '../errors';
import type { Job } from '../jobs/job';
import { hashSecret } from './secrets';

/** At most `most` attempts under `key` in each window. Counted in the database, across processes. */
export interface Limit {
  key: string;
  most: number;
  windowMs: number;
}

/** Counts one attempt against every limit, or refuses with 429 and counts against none. */
export async function spendAttempt({ db, clock }: Context, limits: Limit[]): Promise<void> {
  const now = clock();
  await db.write(async (tx) => {
    for (const limit of limits) {
      const key = hashSecret(limit.key);
      await tx
        .deleteFrom('attempts')
        .where('key', '=', key)
        .where('ends_at', '<=', instantOf(now))
        .execute();
      const { count, ends_at } = await tx
        .insertInto('attempts')
        .values({ key, count: 1, ends_at: instantOf(now + limit.windowMs) })
        .onConflict((clash) =>
          clash.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
        )
        .returning(['count', 'ends_at'])
        .executeTakeFirstOrThrow();
      if (count > limit.most) {
        const minutes = Math.ceil((Date.parse(ends_at) - now) / MINUTE_MS);
        const wait =
          minutes > 90
            ? `${Math.ceil(minutes / 60)} hours`
            : minutes > 1
              ? `${minutes} minutes`
              : 'a minute';
        throw slowDown(`That was too many tries. Try again in ${wait}.`);
      }
    }
  });
}

/** Only guesses that throw count. Each is counted first, so that parallel guesses gain nothing. */
export async function limitWrongGuesses<T>(
  ctx: Context,
  limits: Limit[],
  guess: () => Promise<T>,
): Promise<T> {
  await spendAttempt(ctx, limits);
  const result = await guess();
  await ctx.db.write(async (tx) => {
    for (const { key } of limits) {
      await tx
        .updateTable('attempts')
        .set((eb) => ({ count: eb('count', '-', 1) }))
        .where('key', '=', hashSecret(key))
        .where('count', '>', 0)
        .execute();
    }
  });
  return result;
}

export const expiredAttemptsJob: Job = {
  name: 'expired attempts',
  run: ({ db, clock }) =>
    db.write((tx) =>
      tx.deleteFrom('attempts').where('ends_at', '<=', instantOf(clock())).execute(),
    ),
};
