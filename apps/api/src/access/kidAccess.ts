import type { Reader } from '../db/database';
import { invalid, notFound } from '../errors';
import { PERSON_COLUMNS, type Person } from './person';

/** The kid that a call is about: the calling kid, or an active child of the calling parent. */
export async function requireKid(
  db: Reader,
  caller: Person,
  kidId: string | undefined,
): Promise<Person> {
  if (caller.role === 'kid' && (kidId ?? caller.id) === caller.id) return caller;
  if (caller.role !== 'parent') throw notFound();
  if (!kidId) throw invalid('kid_id', 'Choose a child.');
  const kid = await db
    .selectFrom('users')
    .innerJoin('families', 'families.id', 'users.family_id')
    .select(PERSON_COLUMNS)
    .where('users.id', '=', kidId)
    .where('users.family_id', '=', caller.family_id)
    .where('users.role', '=', 'kid')
    .where('users.status', '=', 'active')
    .executeTakeFirst();
  if (!kid) throw notFound();
  return kid;
}
