import { bandFor, dayIn, isUnder13, yearOf, type FamilyPeople, type PlanStatus } from '@ksg/core';

import type { Person } from '../access/person';
import { spendFamilyCode } from '../auth/familyCodes';
import type { Reader, Tx } from '../db/database';
import { conflict, notFound } from '../errors';
import { queueMail } from '../mail/outbox';

export async function listFamily(db: Reader, parent: Person, now: number): Promise<FamilyPeople> {
  const thisYear = yearOf(dayIn(now, parent.time_zone));
  const people = await db
    .selectFrom('users')
    .select(['id', 'role', 'display_name', 'birth_year', 'had_birthday'])
    .where('family_id', '=', parent.family_id)
    .where('status', '=', 'active')
    .orderBy('created_at')
    .orderBy('display_name')
    .execute();
  return {
    parents: people
      .filter(({ role }) => role === 'parent')
      .map(({ id, display_name }) => ({ id, display_name })),
    kids: people.flatMap(({ id, role, display_name, birth_year, had_birthday }) =>
      role === 'kid' && birth_year
        ? {
            id,
            display_name,
            birth_year,
            band: bandFor(birth_year, thisYear),
            under_13: isUnder13(birth_year, had_birthday === 1, thisYear),
          }
        : [],
    ),
  };
}

/** Makes changes to who is in a family take turns. */
export function lockFamily(
  tx: Tx,
  familyId: string | null,
): Promise<{ id: string; plan_status: PlanStatus }> {
  return tx
    .updateTable('families')
    .set((eb) => ({ time_zone: eb.ref('time_zone') }))
    .where('id', '=', familyId)
    .returning(['id', 'plan_status'])
    .executeTakeFirstOrThrow(() => notFound());
}

async function tellParents(tx: Tx, familyId: string, newcomer: Person, now: number): Promise<void> {
  const parents = await tx
    .selectFrom('users')
    .select(['id', 'email'])
    .where('family_id', '=', familyId)
    .where('role', '=', 'parent')
    .where('status', '=', 'active')
    .execute();
  const text = `${newcomer.display_name} joined your family in Kids Savings Goal with a parent invite code, and can now see and do everything that you can.\n\nIf you didn’t expect this, write to us from Help in the app.`;
  for (const { email } of parents) {
    if (!email) continue;
    await queueMail(
      tx,
      newcomer.id,
      { to: email, subject: 'A parent joined your family', text },
      now,
    );
  }
}

/** Moves a parent out of the empty family that sign-up gave them. A plan they bought comes along. */
export async function joinFamily(
  tx: Tx,
  parent: Person,
  code: string,
  now: number,
): Promise<string> {
  const own = await lockFamily(tx, parent.family_id);
  const { parents, kids } = await listFamily(tx, parent, now);
  if (parents.length + kids.length > 1) {
    throw conflict(
      'has_family',
      'Your family already has people in it. Invite the other parent instead.',
    );
  }
  const inviter = await spendFamilyCode(tx, 'parent_invite', code, now);
  if (!inviter) throw notFound('That code didn’t work. Check it, or ask for a new one.', 'code');
  if (inviter.id === parent.id) {
    throw conflict('own_code', 'That is your own code. The other parent enters it.', 'code');
  }

  const { id: family_id } = await lockFamily(tx, inviter.family_id);
  await tellParents(tx, family_id, parent, now);
  await tx.updateTable('users').set({ family_id }).where('id', '=', parent.id).execute();
  // An invite to the family that they left must not open the one that they joined.
  await tx.deleteFrom('family_codes').where('user_id', '=', parent.id).execute();
  await tx.deleteFrom('families').where('id', '=', own.id).execute();
  if (own.plan_status === 'active') {
    await tx
      .updateTable('families')
      .set({ plan_status: 'active' })
      .where('id', '=', family_id)
      .execute();
  }
  return family_id;
}
