import { MAX_ACTIVE_GOALS, TOO_MANY_GOALS_MESSAGE } from '@ksg/core';

import { lockGoal, type VisibleGoal } from '../access/goalAccess';
import { requirePlan, type Person } from '../access/person';
import type { Tx } from '../db/database';
import { conflict, notFound } from '../errors';

/** Makes one person's writes take turns, so that racing calls cannot pass a limit together. */
export async function lockOwner(tx: Tx, ownerId: string): Promise<void> {
  await tx
    .updateTable('users')
    .set((eb) => ({ role: eb.ref('role') }))
    .where('id', '=', ownerId)
    .execute();
}

/** Only its owner changes a goal, and only while their family's plan runs. */
export async function lockOwnGoal(
  tx: Tx,
  caller: Person,
  goalId: string,
  now: number,
): Promise<VisibleGoal> {
  await lockOwner(tx, caller.id);
  const goal = await lockGoal(tx, caller, goalId);
  if (goal.relation !== 'owner') throw notFound('Only the goal’s owner can change it.');
  requirePlan(goal, now);
  return goal;
}

export async function requireRoomForGoal(tx: Tx, ownerId: string): Promise<void> {
  const { active } = await tx
    .selectFrom('goals')
    .select((eb) => eb.fn.countAll<number>().as('active'))
    .where('owner_id', '=', ownerId)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  if (active >= MAX_ACTIVE_GOALS) throw conflict('too_many_goals', TOO_MANY_GOALS_MESSAGE);
}

export async function hasEntriesOrMembers(tx: Tx, goalId: string): Promise<boolean> {
  const row = await tx
    .selectFrom('contributions')
    .select('goal_id')
    .where('goal_id', '=', goalId)
    .unionAll(tx.selectFrom('goal_members').select('goal_id').where('goal_id', '=', goalId))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
