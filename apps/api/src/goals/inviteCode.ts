import { randomCode } from '../access/secrets';
import type { Tx } from '../db/database';

/** A code that no other goal has. Only an active group goal holds one. */
export async function freshInviteCode(tx: Tx): Promise<string> {
  const code = randomCode();
  const taken = await tx
    .selectFrom('goals')
    .select('id')
    .where('invite_code', '=', code)
    .executeTakeFirst();
  return taken ? freshInviteCode(tx) : code;
}
