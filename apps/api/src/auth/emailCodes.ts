import { instantOf, MINUTE_MS } from '@ksg/core';

import { hashSecret, randomCode } from '../access/secrets';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { ApiError, invalid } from '../errors';

const LIFE_MINUTES = 10;
const MOST_TRIES = 5;

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);

const codeEnded = (): ApiError =>
  invalid('code', 'That code no longer works. Ask for a new one.', 'wrong_code');

/** Mails a code, which replaces any earlier one. It never looks at whether an account exists. */
export async function sendEmailCode(
  { db, mailer, log, clock }: Context,
  email: string,
): Promise<void> {
  const code = randomCode('0123456789');
  const row = {
    code_hash: hashCode(email, code),
    tries: 0,
    expires_at: instantOf(clock() + LIFE_MINUTES * MINUTE_MS),
  };
  await db.write((tx) =>
    tx
      .insertInto('email_codes')
      .values({ email_hash: hashSecret(email), ...row })
      .onConflict((clash) => clash.column('email_hash').doUpdateSet(row))
      .execute(),
  );
  try {
    await mailer({
      to: email,
      subject: `${code} is your Kids Savings Goal code`,
      text: `Type ${code} in the app to sign in. It works once, for ${LIFE_MINUTES} minutes.\n\nIf you didn’t ask for it, you can ignore this mail.`,
    });
  } catch (error) {
    // The error's text may quote the address.
    const { code: cause, command, responseCode = 0 } = error as Record<string, never>;
    if (command === 'RCPT TO' && responseCode >= 500) {
      throw invalid('email', 'Mail can’t be delivered to that address. Check its spelling.');
    }
    log.warn({ code: cause }, 'Sign-in mail not sent');
    throw new ApiError(
      503,
      'mail_down',
      'We can’t send e-mail right now. Try again in a few minutes.',
    );
  }
}

/** Refuses a wrong code and counts the try. A right one stays good until it is spent. */
export async function checkEmailCode(
  { db, clock }: Context,
  email: string,
  code: string,
): Promise<void> {
  const codeHash = hashCode(email, code);
  const row = await db.write((tx) =>
    tx
      .updateTable('email_codes')
      .set((eb) => ({
        tries: eb
          .case()
          .when('code_hash', '=', codeHash)
          .then(eb.ref('tries'))
          .else(eb('tries', '+', 1))
          .end(),
      }))
      .where('email_hash', '=', hashSecret(email))
      .where('tries', '<', MOST_TRIES)
      .where('expires_at', '>', instantOf(clock()))
      .returning(['code_hash', 'tries'])
      .executeTakeFirst(),
  );
  if (!row || row.tries === MOST_TRIES) throw codeEnded();
  if (row.code_hash !== codeHash) {
    throw invalid('code', 'That code isn’t right. Check the newest e-mail.', 'wrong_code');
  }
}

export async function spendEmailCode(tx: Tx, email: string, code: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('email_codes')
    .where('email_hash', '=', hashSecret(email))
    .where('code_hash', '=', hashCode(email, code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw codeEnded();
}
