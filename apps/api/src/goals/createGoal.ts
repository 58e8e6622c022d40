import { randomUUID } from 'node:crypto';

import { ILLUSTRATIONS, instantOf, type NewGoal } from '@ksg/core';

import { requireGoal, type VisibleGoal } from '../access/goalAccess';
import { requirePlan, type Person } from '../access/person';
import type { Tx } from '../db/database';
import { claimPhoto } from '../photos/queries';
import { checkFields } from './checkFields';
import { freshInviteCode } from './inviteCode';
import { lockOwner, requireRoomForGoal } from './queries';

export async function createGoal(
  tx: Tx,
  owner: Person,
  input: NewGoal,
  now: number,
): Promise<{ goal: VisibleGoal; repeated: boolean }> {
  await lockOwner(tx, owner.id);
  // Before any rule: a retry finds its goal even if the plan or the date has run out since.
  const stored = await tx
    .selectFrom('goals')
    .select('id')
    .where('owner_id', '=', owner.id)
    .where('client_id', '=', input.client_id)
    .executeTakeFirst();
  if (stored) return { goal: await requireGoal(tx, owner, stored.id), repeated: true };

  requirePlan(owner, now);
  checkFields(input, owner, now);
  await requireRoomForGoal(tx, owner.id);

  const { photo_path, illustration = ILLUSTRATIONS[0], ...fields } = input;
  const id = randomUUID();
  await tx
    .insertInto('goals')
    .values({
      ...fields,
      id,
      owner_id: owner.id,
      illustration,
      photo_id: photo_path ? await claimPhoto(tx, owner.id, photo_path) : null,
      invite_code: input.type === 'group' ? await freshInviteCode(tx) : null,
      status: 'active',
      created_at: instantOf(now),
    })
    .execute();
  return { goal: await requireGoal(tx, owner, id), repeated: false };
}
