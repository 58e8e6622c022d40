import type { GoalRelation, Role } from '@ksg/core';
import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { Reader, Tx } from '../db/database';
import { precompile } from '../db/precompile';
import type { Tables } from '../db/tables';
import { notFound } from '../errors';
import { TIME_ZONE_COLUMN, type Person, type PlanFacts } from './person';

/** A goal with its owner's zone and plan, which govern it. */
export interface OwnedGoal extends Selectable<Tables['goals']>, PlanFacts {
  owner_name: string;
  owner_role: Role;
  owner_family_id: string | null;
  time_zone: string;
}

export interface VisibleGoal extends OwnedGoal {
  relation: GoalRelation;
}

type OwnedGoalQuery = SelectQueryBuilder<Tables, 'goals' | 'users' | 'families', OwnedGoal>;

/** Every goal with its owner, unchecked: the caller narrows it to what may be seen. */
export function selectOwnedGoals(db: Reader): OwnedGoalQuery {
  return db
    .selectFrom('goals')
    .innerJoin('users', 'users.id', 'goals.owner_id')
    .leftJoin('families', 'families.id', 'users.family_id')
    .selectAll('goals')
    .select([
      'users.display_name as owner_name',
      'users.role as owner_role',
      'users.family_id as owner_family_id',
      'families.plan_status',
      'families.trial_ends_at',
      TIME_ZONE_COLUMN,
    ]) as OwnedGoalQuery;
}

export function isInOwnersFamily(
  goal: OwnedGoal,
  person: Pick<Person, 'id' | 'family_id'>,
): boolean {
  return (
    goal.owner_id === person.id ||
    (person.family_id !== null && goal.owner_family_id === person.family_id)
  );
}

/** How someone stands to a goal without having joined it. */
export function familyRelation(goal: OwnedGoal, person: Person): GoalRelation | null {
  if (goal.owner_id === person.id) return 'owner';
  return person.role === 'parent' && isInOwnersFamily(goal, person) ? 'parent' : null;
}

const findGoal = precompile((db, { goalId }: { goalId: string }) =>
  selectOwnedGoals(db).where('goals.id', '=', goalId),
);

const findMembership = precompile((db, { goalId, userId }: { goalId: string; userId: string }) =>
  db
    .selectFrom('goal_members')
    .select('status')
    .where('goal_id', '=', goalId)
    .where('user_id', '=', userId),
);

const raiseRevision = precompile((db, { goalId }: { goalId: string }) =>
  db
    .updateTable('goals')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', goalId),
);

/** The goal, if the caller may see it: its owner, a parent of that family, or someone let in. */
export async function requireGoal(
  db: Reader,
  caller: Person,
  goalId: string,
): Promise<VisibleGoal> {
  const [goal] = await findGoal(db, { goalId });
  if (goal) {
    const relation = familyRelation(goal, caller);
    if (relation) return { ...goal, relation };
    const [membership] = await findMembership(db, { goalId, userId: caller.id });
    if (membership?.status === 'joined') return { ...goal, relation: 'member' };
  }
  throw notFound('We couldn’t find that goal.');
}

/** Begins every write to a goal. The update takes the row's lock, so racing writes take turns. */
export async function lockGoal(tx: Tx, caller: Person, goalId: string): Promise<VisibleGoal> {
  await raiseRevision(tx, { goalId });
  return requireGoal(tx, caller, goalId);
}
