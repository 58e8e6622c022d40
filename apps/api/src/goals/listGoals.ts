import { dayIn, type Day, type Goal } from '@ksg/core';

import { familyRelation, selectOwnedGoals, type OwnedGoal } from '../access/goalAccess';
import { requireKid } from '../access/kidAccess';
import type { Person } from '../access/person';
import type { Reader } from '../db/database';
import { precompile } from '../db/precompile';
import { presentGoal } from './presentGoal';

/** Someone's own and joined goals, and the group goals of `familyId`, if there is one. */
const findGoals = precompile(
  (db, { userId, familyId }: { userId: string; familyId: string | null }) =>
    selectOwnedGoals(db)
      // A union of ids keeps each branch on its index; `or` would make PostgreSQL scan the table.
      .where(
        'goals.id',
        'in',
        db
          .selectFrom('goals')
          .select('id')
          .where('owner_id', '=', userId)
          .unionAll(
            db
              .selectFrom('goal_members')
              .select('goal_id as id')
              .where('user_id', '=', userId)
              .where('status', '=', 'joined'),
          )
          .unionAll(
            db
              .selectFrom('users')
              .innerJoin('goals', 'goals.owner_id', 'users.id')
              .select('goals.id')
              .where('users.family_id', '=', familyId)
              .where('goals.type', '=', 'group'),
          ),
      )
      .orderBy('goals.created_at', 'desc')
      .orderBy('goals.id'),
);

async function findVisibleGoals(db: Reader, caller: Person, kidId?: string): Promise<OwnedGoal[]> {
  if (kidId && caller.role === 'parent') {
    const kid = await requireKid(db, caller, kidId);
    const goals = await findGoals(db, { userId: kid.id, familyId: null });
    // Another family let the child into its group goal, not the parent.
    return goals.filter((goal) => familyRelation(goal, caller));
  }
  if (kidId) await requireKid(db, caller, kidId);
  const familyId = caller.role === 'parent' ? caller.family_id : null;
  return findGoals(db, { userId: caller.id, familyId });
}

/** Goals of every status, newest first. */
export async function listGoals(
  db: Reader,
  caller: Person,
  kidId: string | undefined,
  now: number,
): Promise<Goal[]> {
  const todayIn: Record<string, Day> = {};
  return (await findVisibleGoals(db, caller, kidId)).map((goal) =>
    presentGoal(
      Object.assign(goal, { relation: familyRelation(goal, caller) ?? 'member' }),
      now,
      (todayIn[goal.time_zone] ??= dayIn(now, goal.time_zone)),
    ),
  );
}
