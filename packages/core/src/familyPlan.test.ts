import { expect, test } from 'vitest';

import { planStatusAt, trialEnd } from './familyPlan';

test.each([
  ['2027-01-06T15:30:00Z', '2027-02-06T15:30:00.000Z'],
  ['2027-01-31T15:30:00Z', '2027-02-28T15:30:00.000Z'],
  ['2027-03-01T02:00:00Z', '2027-03-29T01:00:00.000Z'],
])('a free month that starts at %s in New York ends at %s', (start, end) => {
  expect(trialEnd(Date.parse(start), 'America/New_York')).toBe(end);
});

test('a trial expires at its end, and a bought plan does not', () => {
  const trial_ends_at = '2027-02-06T15:30:00.000Z';
  const end = Date.parse(trial_ends_at);
  expect(planStatusAt({ plan_status: 'trial', trial_ends_at }, end - 1)).toBe('trial');
  expect(planStatusAt({ plan_status: 'trial', trial_ends_at }, end)).toBe('expired');
  expect(planStatusAt({ plan_status: 'active', trial_ends_at }, end)).toBe('active');
});
