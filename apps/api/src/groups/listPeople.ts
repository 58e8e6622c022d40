import { firstName, FORMER_MEMBER, managesGroup, type GroupPerson } from '@ksg/core';

import { isInOwnersFamily, requireGoal } from '../access/goalAccess';
import type { Person } from '../access/person';
import type { Reader } from '../db/database';
import { notFound } from '../errors';
import { selectMembers } from './queries';

/** The owner, the members, and anyone else with entries, so that the totals add up to the goal's. */
export async function listPeople(
  db: Reader,
  caller: Person,
  goalId: string,
): Promise<GroupPerson[]> {
  const goal = await requireGoal(db, caller, goalId);
  if (goal.type !== 'group') throw notFound();
  const members = await selectMembers(db, goalId).orderBy('joined_at').orderBy('user_id').execute();
  const authors = await db
    .selectFrom('contributions')
    .leftJoin('users', 'users.id', 'contributions.user_id')
    .select(['users.id', 'display_name', 'role', 'family_id'])
    .select((eb) => eb.fn.sum<number>('amount_cents').as('total_cents'))
    .where('goal_id', '=', goalId)
    .where('undone_at', 'is', null)
    .groupBy(['users.id', 'display_name', 'role', 'family_id'])
    .orderBy('display_name')
    .execute();

  const people = new Map<string | null, GroupPerson>();
  function add(
    { id, display_name, role }: Pick<(typeof authors)[number], 'id' | 'display_name' | 'role'>,
    standing: GroupPerson['standing'],
  ): GroupPerson {
    const inFull = id === caller.id || isInOwnersFamily(goal, caller);
    const name = display_name && (inFull ? display_name : firstName(display_name));
    const person = {
      id,
      display_name: name ?? FORMER_MEMBER,
      role: role ?? 'member',
      standing,
      total_cents: 0,
    };
    people.set(id, person);
    return person;
  }

  add({ id: goal.owner_id, display_name: goal.owner_name, role: goal.owner_role }, 'owner');
  for (const member of members) {
    if (member.status === 'joined' || managesGroup(goal)) add(member, member.status);
  }
  for (const author of authors) {
    const isParent =
      author.role === 'parent' && !!author.family_id && author.family_id === goal.owner_family_id;
    const person = people.get(author.id) ?? add(author, isParent ? 'parent' : 'left');
    person.total_cents = author.total_cents;
  }
  return [...people.values()];
}
