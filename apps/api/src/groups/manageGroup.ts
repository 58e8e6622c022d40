import { instantOf, managesGroup, mayLetIn } from '@ksg/core';

import { isInOwnersFamily, lockGoal, type VisibleGoal } from '../access/goalAccess';
import { requirePlan, type Person } from '../access/person';
import { markCelebrationSeen } from '../contributions/celebrations';
import type { Tx } from '../db/database';
import { conflict, notFound } from '../errors';
import { freshInviteCode } from '../goals/inviteCode';
import { notifyParents } from '../notices/notifyParents';
import { findMember } from './queries';

export interface Place {
  id: string;
  user_id: string;
}

const NOT_IN_GOAL = 'That person isn’t in this goal any more.';

export async function letIn(tx: Tx, caller: Person, place: Place, now: number): Promise<void> {
  const goal = await lockGoal(tx, caller, place.id);
  if (!mayLetIn(goal, caller.role)) throw notFound('Only a parent can let someone in.');
  const member = await findMember(tx, goal.id, place.user_id);
  if (!member) throw notFound(NOT_IN_GOAL);
  if (member.status === 'joined') return;
  requirePlan(goal, now);
  await tx
    .updateTable('goal_members')
    .set({ status: 'joined', joined_at: instantOf(now) })
    .where('goal_id', '=', goal.id)
    .where('user_id', '=', member.id)
    .execute();
  if (member.role === 'kid' && !isInOwnersFamily(goal, member)) {
    const text = `${member.display_name} joined another family’s group goal, ${goal.name}. You can take them out under Groups.`;
    // No goal to open: these parents may not see it.
    const notice = { about_id: member.id, kind: 'group', text, goal_id: null } as const;
    await notifyParents(tx, member.family_id, notice, now);
  }
}

/** Leaving, removing, turning away and taking one's teen out. Their entries stay in the goal. */
export async function removeMember(tx: Tx, caller: Person, place: Place): Promise<void> {
  const member = await findMember(tx, place.id, place.user_id);
  const isOwnKid =
    caller.role === 'parent' &&
    caller.family_id !== null &&
    member?.role === 'kid' &&
    member.family_id === caller.family_id;
  if (!isOwnKid) {
    const goal = await lockGoal(tx, caller, place.id);
    if (!managesGroup(goal) && place.user_id !== caller.id) throw notFound();
  }
  if (!member) throw notFound(NOT_IN_GOAL);
  await tx
    .deleteFrom('goal_members')
    .where('goal_id', '=', place.id)
    .where('user_id', '=', member.id)
    .execute();
  await markCelebrationSeen(tx, member.id, place.id);
}

/** Works on an expired plan too, since it only shuts people out. */
export async function changeCode(tx: Tx, caller: Person, goalId: string): Promise<VisibleGoal> {
  const goal = await lockGoal(tx, caller, goalId);
  if (goal.type !== 'group' || !managesGroup(goal)) throw notFound();
  if (goal.status !== 'active') {
    throw conflict('goal_not_active', 'A reached or archived goal has no invite code.');
  }
  const invite_code = await freshInviteCode(tx);
  await tx.updateTable('goals').set({ invite_code }).where('id', '=', goal.id).execute();
  return { ...goal, invite_code };
}
