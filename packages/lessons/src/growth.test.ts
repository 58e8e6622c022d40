import { describe, expect, it } from 'vitest';

import { growthAfter } from './growth';

describe('growthAfter', () => {
  const terms = { start_cents: 10_000, yearly_cents: 0, rate_percent: 10 };

  it('starts with no interest', () => {
    expect(growthAfter(terms, 0)).toEqual({
      principal_cents: 10_000,
      interest_cents: 0,
      total_cents: 10_000,
    });
  });

  it('pays interest on earlier interest', () => {
    expect([1, 2, 3].map((years) => growthAfter(terms, years).total_cents)).toEqual([
      11_000, 12_100, 13_310,
    ]);
  });

  it('adds the yearly amount after that year has earned its interest', () => {
    expect(growthAfter({ ...terms, yearly_cents: 5_000 }, 2)).toEqual({
      principal_cents: 20_000,
      interest_cents: 2_600,
      total_cents: 22_600,
    });
  });

  it('rounds each year to a whole cent', () => {
    // 110¢ earns 5.5¢, which rounds to 6¢, and then 116¢ earns 5.8¢.
    expect(growthAfter({ start_cents: 110, yearly_cents: 0, rate_percent: 5 }, 2).total_cents).toBe(
      122,
    );
  });
});
