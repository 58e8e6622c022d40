import { addDays, dayIn, instantOf, momentAt, startDay, trendDays } from '@ksg/core';
import type { TrendPoint } from '@ksg/core';
import { sql } from 'kysely';

import type { OwnedGoal } from '../access/goalAccess';
import type { Reader } from '../db/database';

/** The goal's total over time. The database sums the entries, so a long history sends few rows. */
export async function goalTrend(db: Reader, goal: OwnedGoal, now: number): Promise<TrendPoint[]> {
  const days = trendDays(startDay(goal), dayIn(now, goal.time_zone));
  const slots = days.map((day, slot) => {
    const midnight = instantOf(momentAt(addDays(day, 1), 0, goal.time_zone));
    return sql`when occurred_at < ${midnight} then ${sql.lit(slot)}`;
  });
  const sums = await db
    .selectFrom('contributions')
    .select([
      sql<number>`case ${sql.join(slots, sql` `)} end`.as('slot'),
      sql<number>`sum(case kind when 'take_out' then -amount_cents else amount_cents end)`.as(
        'cents',
      ),
    ])
    .where('goal_id', '=', goal.id)
    .where('undone_at', 'is', null)
    .groupBy('slot')
    .execute();

  let total = 0;
  return days.map((day, slot) => {
    total += sums.find((sum) => sum.slot === slot)?.cents ?? 0;
    // A late entry can be dated after the take-out that it paid for.
    return { day, total_cents: Math.max(0, total) };
  });
}
