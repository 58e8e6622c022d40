import { mayBeReported, reportWeekOf, type Instant } from '@ksg/core';

import type { Tx } from '../db/database';
import { lockKidReports } from './queries';
import { findingsOf, tallyGoal, type GoalTallies } from './tallies';

interface ChangedEntry {
  goal_id: string;
  user_id: string | null;
  occurred_at: Instant;
}

async function refreshKid(tx: Tx, kidId: string, entry: ChangedEntry): Promise<void> {
  const kid = await lockKidReports(tx, kidId);
  if (!kid) return;
  const firstWeek = reportWeekOf(Date.parse(entry.occurred_at), kid.time_zone);
  // Later weeks too, since the entry moves the total from which they started.
  const reports = await tx
    .selectFrom('weekly_reports')
    .select(['id', 'week_start', 'goal_tallies'])
    .where('kid_id', '=', kidId)
    .where('week_start', '>=', firstWeek)
    .execute();
  if (reports.length === 0) return;

  const weeks = await tallyGoal(tx, kid, entry.goal_id, firstWeek);
  for (const { id, week_start, goal_tallies } of reports) {
    const tallies = JSON.parse(goal_tallies) as GoalTallies;
    tallies[entry.goal_id] = weeks.get(week_start);
    await tx
      .updateTable('weekly_reports')
      .set(findingsOf(week_start, tallies))
      .where('id', '=', id)
      .execute();
  }
}

/** Follows a late or corrected entry, once the goal's totals are stored. A fresh one costs no query. */
export async function refreshReports(
  tx: Tx,
  ownerId: string,
  entry: ChangedEntry,
  now: number,
): Promise<void> {
  if (!mayBeReported(entry.occurred_at, now)) return;
  const members = await tx
    .selectFrom('goal_members')
    .select('user_id')
    .where('goal_id', '=', entry.goal_id)
    .where('status', '=', 'joined')
    .execute();
  const people = new Set([ownerId, entry.user_id ?? ownerId, ...members.map((m) => m.user_id)]);
  // In one order, so that two refreshes never wait for each other.
  for (const id of [...people].sort()) await refreshKid(tx, id, entry);
}
