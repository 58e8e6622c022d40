import { randomUUID } from 'node:crypto';

import type { Tx } from '../db/database';

/** Each group goal passes to its earliest member in the owner's family. The rest go with the owner. */
async function passOnGroupGoals(tx: Tx, ownerIds: string[]): Promise<void> {
  const members = await tx
    .selectFrom('goals')
    .innerJoin('users as owner', 'owner.id', 'goals.owner_id')
    .innerJoin('goal_members', 'goal_members.goal_id', 'goals.id')
    .innerJoin('users as heir', 'heir.id', 'goal_members.user_id')
    .select(['goal_members.goal_id', 'goal_members.user_id'])
    .where('goals.owner_id', 'in', ownerIds)
    .where('goal_members.status', '=', 'joined')
    .where('heir.status', '=', 'active')
    .whereRef('heir.family_id', '=', 'owner.family_id')
    .orderBy('goal_members.joined_at', 'desc')
    .execute();
  // The earliest member comes last, and so is the one that the map keeps.
  const heirs = new Map(members.map(({ goal_id, user_id }) => [goal_id, user_id]));

  for (const [goalId, heirId] of heirs) {
    await tx
      .updateTable('goals')
      .set((eb) => ({
        owner_id: heirId,
        client_id: randomUUID(),
        photo_id: null,
        revision: eb('revision', '+', 1),
      }))
      .where('id', '=', goalId)
      .execute();
    await tx
      .deleteFrom('goal_members')
      .where('goal_id', '=', goalId)
      .where('user_id', '=', heirId)
      .execute();
  }
}

/** Signs people out everywhere and shuts every way back in. Their rows wait for the erasing job. */
export async function closeAccounts(tx: Tx, ids: string[]): Promise<void> {
  await tx
    .updateTable('users')
    .set({ status: 'deleted', auth_subject: null, link_code: null })
    .where('id', 'in', ids)
    .execute();
  await tx.deleteFrom('sessions').where('user_id', 'in', ids).execute();
  await tx.deleteFrom('family_codes').where('user_id', 'in', ids).execute();
  await passOnGroupGoals(tx, ids);
  await tx.updateTable('goals').set({ invite_code: null }).where('owner_id', 'in', ids).execute();
}
