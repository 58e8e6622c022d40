import {
  advanceMark,
  countEntry,
  statusByTotals,
  type QueueMarks,
  type QueuePlace,
  type Totals,
} from '@ksg/core';

import type { VisibleGoal } from '../access/goalAccess';
import type { Tx } from '../db/database';
import { conflict } from '../errors';
import { refreshReports } from '../reports/refreshReports';
import { storeTotals, type AuthoredEntry } from './queries';
import { settleGoal, type SettledGoal } from './settleGoal';

/** The rows that a call has just written. */
interface Change {
  added?: AuthoredEntry;
  undone?: AuthoredEntry;
  queue?: QueuePlace;
}

/** Every change to a locked goal's rows ends here, so its totals and status always follow them. */
export async function applyChange(
  tx: Tx,
  locked: VisibleGoal,
  { added, undone, queue }: Change,
  now: number,
): Promise<SettledGoal> {
  let totals: Totals = { own_cents: locked.own_cents, gift_cents: locked.gift_cents };
  if (undone) totals = countEntry(totals, undone, -1);
  if (added) totals = countEntry(totals, added);
  if (totals.own_cents < 0) {
    throw conflict(
      'below_zero',
      'That would leave less than $0.00 put aside, because some was taken out.',
      'amount_cents',
    );
  }

  const goal = { ...locked, ...totals };
  if (queue) {
    const marks = JSON.parse(goal.queue_marks) as QueueMarks;
    goal.queue_marks = JSON.stringify(advanceMark(marks, queue, !added));
  }
  await storeTotals(tx, goal);
  const changed = added ?? undone;
  if (changed) await refreshReports(tx, goal.owner_id, changed, now);

  const staysActive = goal.status === 'active' && statusByTotals(goal) === 'active';
  return staysActive ? { goal, badge: null } : settleGoal(tx, goal, now);
}
