export const BANDS = ['6-9', '10-13', '14-18'] as const;
export type Band = (typeof BANDS)[number];

/** The age band, by this year minus the birth year. */
export function bandFor(birthYear: number, thisYear: number): Band {
  const age = thisYear - birthYear;
  if (age <= 9) return '6-9';
  return age <= 13 ? '10-13' : '14-18';
}
