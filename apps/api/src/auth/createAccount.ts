import { randomUUID } from 'node:crypto';

import {
  asksBirthday,
  birthYearProblem,
  dayIn,
  instantOf,
  isUnder13,
  trialEnd,
  yearOf,
  type Profile,
} from '@ksg/core';

import type { Tx } from '../db/database';
import { invalid } from '../errors';
import { issueLinkCode } from './linkCodes';

/** What has been proved about whoever is signing in. A kid with no e-mail has neither. */
export interface Identity {
  auth_subject: string | null;
  email: string | null;
}

export function checkAge({ role, birth_year, time_zone }: Profile, now: number): void {
  if (role === 'parent' && birth_year == null) return;
  const problem =
    birth_year == null
      ? 'Enter the year you were born.'
      : birthYearProblem(role, birth_year, yearOf(dayIn(now, time_zone)));
  if (problem) throw invalid('birth_year', problem);
}

async function createFamily(tx: Tx, time_zone: string, now: number): Promise<string> {
  const id = randomUUID();
  await tx
    .insertInto('families')
    .values({
      id,
      time_zone,
      plan_status: 'trial',
      trial_ends_at: trialEnd(now, time_zone),
      created_at: instantOf(now),
    })
    .execute();
  return id;
}

/** Returns the new user's id. An adult's birth year is checked and not kept. */
export async function createAccount(
  tx: Tx,
  identity: Identity,
  profile: Profile,
  now: number,
): Promise<string> {
  checkAge(profile, now);
  const { role, display_name, time_zone } = profile;
  const thisYear = yearOf(dayIn(now, time_zone));
  const birthYear = role === 'kid' ? (profile.birth_year ?? null) : null;
  const hadBirthday = !!birthYear && asksBirthday(birthYear, thisYear) && !!profile.had_birthday;
  const waits = !!birthYear && isUnder13(birthYear, hadBirthday, thisYear);
  if (!identity.auth_subject && !waits) {
    throw invalid('birth_year', 'From age 13, sign in with an e-mail address.');
  }
  if (identity.auth_subject) {
    // Someone may sign up again in the minute before their deleted account is erased.
    await tx
      .updateTable('users')
      .set({ auth_subject: null })
      .where('auth_subject', '=', identity.auth_subject)
      .where('status', '=', 'deleted')
      .execute();
  }

  const id = randomUUID();
  await tx
    .insertInto('users')
    .values({
      id,
      ...identity,
      role,
      display_name,
      time_zone,
      family_id: role === 'parent' ? await createFamily(tx, time_zone, now) : null,
      birth_year: birthYear,
      had_birthday: hadBirthday ? 1 : 0,
      status: waits ? 'pending_approval' : 'active',
      created_at: instantOf(now),
    })
    .execute();
  if (role === 'kid') await tx.insertInto('kid_stats').values({ kid_id: id }).execute();
  if (waits) await issueLinkCode(tx, id, now);
  return id;
}
