import type { Reader, Tx } from '../db/database';

export async function listUnseenCelebrations(db: Reader, userId: string): Promise<string[]> {
  const unseen = await db
    .selectFrom('celebrations')
    .select('goal_id')
    .where('user_id', '=', userId)
    .execute();
  return unseen.map(({ goal_id }) => goal_id);
}

export async function markCelebrationSeen(tx: Tx, userId: string, goalId: string): Promise<void> {
  await tx
    .deleteFrom('celebrations')
    .where('user_id', '=', userId)
    .where('goal_id', '=', goalId)
    .execute();
}
