import type { Profile, Role, SignIn, SignInIntent } from '@ksg/core';

import type { Reader, Tx } from '../db/database';
import { conflict, invalid } from '../errors';
import { checkAge, createAccount, type Identity } from './createAccount';
import { signInAs } from './users';

export interface Account {
  id: string;
  role: Role;
}

const OTHER_ROLE: Record<Role, string> = {
  kid: 'This is a kid’s account. Go back and choose “I’m a kid”, or use another address.',
  parent: 'This is a parent’s account. Go back and choose “I’m a parent”, or use another address.',
  member:
    'This is a relative’s account. Go back and choose “I have an invite code”, or use another address.',
};

export function findByEmail(db: Reader, email: string): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('email', '=', email)
    .where('status', '!=', 'deleted')
    .executeTakeFirst();
}

/** The account to open, or the profile to make one from. Refuses if it can be neither. */
export function decideAdmission(
  account: Account | undefined,
  { profile, role = profile?.role }: SignInIntent,
  now: number,
): Account | Profile {
  if (account && role && role !== account.role) {
    throw conflict('role_mismatch', OTHER_ROLE[account.role]);
  }
  if (account) return account;
  if (!profile) throw invalid('profile', 'Tell us your name to finish.', 'profile_required');
  checkAge(profile, now);
  return profile;
}

export async function admit(
  tx: Tx,
  identity: Identity,
  admission: Account | Profile,
  now: number,
): Promise<SignIn> {
  const id = 'id' in admission ? admission.id : await createAccount(tx, identity, admission, now);
  return signInAs(tx, id, now);
}
