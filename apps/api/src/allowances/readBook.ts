import { DAY_MS, dayIn, instantOf, type AllowanceBook } from '@ksg/core';

import type { Person } from '../access/person';
import type { Database } from '../db/database';
import { PROMISE_COLUMNS } from './promises';
import { logDueDates, presentAllowance } from './schedules';

const PAID_SHOWN_MS = 30 * DAY_MS;

/** Due dates are logged when someone looks, so none depends on the server having been up. */
export async function readBook(db: Database, caller: Person, now: number): Promise<AllowanceBook> {
  const today = dayIn(now, caller.time_zone);
  const stored = await db.read
    .selectFrom('allowances')
    .selectAll()
    .where('family_id', '=', caller.family_id)
    .orderBy('created_at')
    .execute();
  const schedules = [];
  for (const schedule of stored) {
    const isDue = schedule.active && schedule.next_due <= today;
    schedules.push(
      isDue ? await db.write((tx) => logDueDates(tx, caller, schedule.id, today)) : schedule,
    );
  }
  return {
    allowances: schedules.map((schedule) => presentAllowance(schedule, today)),
    logs: await db.read
      .selectFrom('allowance_logs')
      .innerJoin('allowances', 'allowances.id', 'allowance_logs.allowance_id')
      .select(['allowance_logs.id', 'kid_id', 'due_date', 'allowance_logs.amount_cents', 'paid_at'])
      .where('family_id', '=', caller.family_id)
      .where((eb) => eb('paid_at', 'is', null).or('paid_at', '>', instantOf(now - PAID_SHOWN_MS)))
      .orderBy('due_date')
      .orderBy('allowance_logs.id')
      .execute(),
    promises: await db.read
      .selectFrom('promises')
      .select(PROMISE_COLUMNS)
      .where('family_id', '=', caller.family_id)
      .orderBy('created_at', 'desc')
      .execute(),
  };
}
