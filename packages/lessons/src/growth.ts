import type { GrowCard } from './types';

export type GrowthTerms = Pick<GrowCard, 'start_cents' | 'yearly_cents' | 'rate_percent'>;

export interface Growth {
  /** The starting amount plus every yearly addition. */
  principal_cents: number;
  interest_cents: number;
  total_cents: number;
}

/** Each year adds its interest, rounded to the nearest cent, and then the yearly amount. */
export function growthAfter(terms: GrowthTerms, years: number): Growth {
  let total = terms.start_cents;
  for (let year = 0; year < years; year += 1) {
    total += Math.round((total * terms.rate_percent) / 100) + terms.yearly_cents;
  }
  const principal = terms.start_cents + terms.yearly_cents * years;
  return { principal_cents: principal, interest_cents: total - principal, total_cents: total };
}
