import { dayIn, planStatusAt, type Me, type MeChanges } from '@ksg/core';

import type { Person } from '../access/person';
import { readUser } from '../auth/users';
import type { Reader, Tx } from '../db/database';
import { conflict } from '../errors';
import { presentStats, readStats } from '../lessons/queries';
import { rescheduleReports } from '../reports/queries';

export async function readMe(db: Reader, userId: string, now: number): Promise<Me> {
  const user = await readUser(db, userId, now);
  const family = await db
    .selectFrom('families')
    .select(['id', 'time_zone', 'trial_ends_at', 'plan_status', 'created_at'])
    .where('id', '=', user.family_id)
    .executeTakeFirst();
  const stats = await readStats(db, userId);
  const badges = await db
    .selectFrom('badges')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('earned_at')
    .execute();
  return {
    user,
    family: family ? { ...family, plan_status: planStatusAt(family, now) } : null,
    stats: stats ? presentStats(stats, dayIn(now, user.time_zone)) : null,
    badges,
  };
}

export async function changeMe(tx: Tx, caller: Person, changes: MeChanges): Promise<void> {
  const { time_zone } = changes;
  if (time_zone && caller.family_id) {
    if (caller.role !== 'parent') {
      throw conflict('family_zone', 'A parent sets your family’s time zone.', 'time_zone');
    }
    await tx
      .updateTable('families')
      .set({ time_zone })
      .where('id', '=', caller.family_id)
      .execute();
    await rescheduleReports(tx, caller.family_id);
  }
  if (Object.keys(changes).length === 0) return;
  await tx.updateTable('users').set(changes).where('id', '=', caller.id).execute();
}
