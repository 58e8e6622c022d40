import type { AppleSignIn, SignIn } from '@ksg/core';

import { hashSecret } from '../access/secrets';
import type { Context } from '../context';
import type { Reader } from '../db/database';
import { conflict } from '../errors';
import { admit, decideAdmission, findByEmail, type Account } from './admit';
import { exchangeCode, revokeToken, verifyIdentityToken, type AppleIdentity } from './apple';

/** Someone who first came by e-mail finds the same account through Apple. */
async function findAccount(
  db: Reader,
  { subject, email }: AppleIdentity,
): Promise<Account | undefined> {
  const known = await db
    .selectFrom('apple_sign_ins')
    .innerJoin('users', 'users.id', 'apple_sign_ins.user_id')
    .select(['users.id', 'users.role'])
    .where('subject_hash', '=', hashSecret(subject))
    .where('users.status', '!=', 'deleted')
    .executeTakeFirst();
  return known ?? (email ? findByEmail(db, email) : undefined);
}

export async function signInWithApple(
  { db, config: { apple } }: Context,
  body: AppleSignIn,
  now: number,
): Promise<SignIn> {
  if (!apple) throw conflict('apple_off', 'Apple sign-in isn’t set up here. Use e-mail instead.');
  const who = await verifyIdentityToken(apple, body.identity_token, body.nonce, now);
  // Before the code is spent, so that the app can ask for a name and send the same code again.
  decideAdmission(await findAccount(db.read, who), body, now);
  const refresh_token = await exchangeCode(apple, body.authorization_code, who.subject, now);

  return db.write(async (tx) => {
    const identity = { auth_subject: `apple:${who.subject}`, email: who.email };
    const admission = decideAdmission(await findAccount(tx, who), body, now);
    const signIn = await admit(tx, identity, admission, now);
    const row = { user_id: signIn.user.id, refresh_token };
    await tx
      .insertInto('apple_sign_ins')
      .values({ subject_hash: hashSecret(who.subject), ...row })
      .onConflict((clash) => clash.column('subject_hash').doUpdateSet(row))
      .execute();
    return signIn;
  });
}

/** Revokes the Apple sign-in of everyone who has been erased. What fails waits for the next run. */
export async function revokeAppleSignIns({ db, config, clock, log }: Context): Promise<void> {
  const orphans = await db.read
    .selectFrom('apple_sign_ins')
    .selectAll()
    .where('user_id', 'is', null)
    .execute();
  for (const { subject_hash, refresh_token } of orphans) {
    const cause = config.apple && (await revokeToken(config.apple, refresh_token, clock()));
    if (cause) return log.warn({ cause }, 'Apple sign-in not revoked; it will be retried');
    await db.write((tx) =>
      tx
        .deleteFrom('apple_sign_ins')
        .where('subject_hash', '=', subject_hash)
        .where('user_id', 'is', null)
        .execute(),
    );
  }
}
