import type { DeletableAccount, FamilyPeople, Named } from '@ksg/core';

import { requireKid } from '../access/kidAccess';
import type { Person } from '../access/person';
import type { Reader } from '../db/database';
import { listFamily } from '../family/household';

/** The caller, or a child of the calling parent. */
export async function requireAccount(
  db: Reader,
  caller: Person,
  userId: string = caller.id,
): Promise<Person> {
  return userId === caller.id ? caller : requireKid(db, caller, userId);
}

const named = ({ id, display_name }: Named): Named => ({ id, display_name });

/** What the caller's deleting `userId` would do. The preview and the request both go by this. */
export function foresee(
  family: FamilyPeople,
  caller: Person,
  userId: string,
): Pick<DeletableAccount, 'waits' | 'also_deleted' | 'unlinked'> {
  const isLastParent = family.parents.length === 1 && family.parents[0]?.id === userId;
  const leftBehind = isLastParent ? family.kids : [];
  return {
    waits: userId === caller.id && family.kids.some((kid) => kid.id === userId && kid.under_13),
    also_deleted: leftBehind.filter((kid) => kid.under_13).map(named),
    unlinked: leftBehind.filter((kid) => !kid.under_13).map(named),
  };
}

export async function listAccounts(
  db: Reader,
  caller: Person,
  now: number,
): Promise<DeletableAccount[]> {
  const family = await listFamily(db, caller, now);
  const people = [caller, ...(caller.role === 'parent' ? family.kids : [])].map(named);
  const requests = await db
    .selectFrom('deletion_requests')
    .select(['user_id', 'due_at'])
    .where(
      'user_id',
      'in',
      people.map(({ id }) => id),
    )
    .execute();
  return people.map((person) => ({
    ...person,
    ...foresee(family, caller, person.id),
    due_at: requests.find(({ user_id }) => user_id === person.id)?.due_at ?? null,
  }));
}
