import type { Role } from './types';

const YOUNGEST = 6;
const OLDEST = 18;
const CONSENT_AGE = 13;
const ADULT_AGE = 18;
const LONGEST_LIFE = 120;

/** Only in the year that they turn 13 does it matter whether the birthday has come. */
export const asksBirthday = (birthYear: number, thisYear: number): boolean =>
  thisYear - birthYear === CONSENT_AGE;

/** No answer about the birthday means that it has not come. */
export function isUnder13(birthYear: number, hadBirthday: boolean, thisYear: number): boolean {
  return thisYear - birthYear < CONSENT_AGE || (asksBirthday(birthYear, thisYear) && !hadBirthday);
}

export const mayBeUnder18 = (birthYear: number, thisYear: number): boolean =>
  thisYear - birthYear <= ADULT_AGE;

/** Why someone born in that year cannot take the role, or null if they can. */
export function birthYearProblem(role: Role, birthYear: number, thisYear: number): string | null {
  const turning = thisYear - birthYear;
  if (turning < 0 || turning > LONGEST_LIFE) return 'That year doesn’t look right. Check it again.';
  if (role !== 'kid') {
    return mayBeUnder18(birthYear, thisYear) ? 'This kind of account is for grown-ups.' : null;
  }
  if (turning < YOUNGEST) return 'This app is for ages 6 to 18. We hope to see you when you’re 6!';
  // Someone who turns 19 this year may still be 18.
  if (turning > OLDEST + 1) {
    return 'Kid accounts are for ages 6 to 18. Grown-ups join as a parent or with an invite code.';
  }
  return null;
}
