import { DAY_MS } from '@ksg/core';
import { expect, test } from 'vitest';

import { postEntry } from '../testing/entries';
import { addFamily } from '../testing/records';
import { useBike } from '../testing/useBike';
import { useTestApi } from '../testing/useTestApi';

const planOf = async (parent) => (await parent.get('/plan')).body.plan;

test('the free month counts down, and ends at its exact moment', async () => {
  const api = await useTestApi({ familyPlanPriceCents: 725 });
  const { parent } = await addFamily(api);
  const plan = await planOf(parent);
  expect(plan).toMatchObject({ status: 'trial', trial_days_left: 30, price_cents: 725 });

  api.state.now = Date.parse(plan.trial_ends_at) - 1;
  expect(await planOf(parent)).toMatchObject({ status: 'trial', trial_days_left: 0 });
  api.state.now += 1;
  expect(await planOf(parent)).toMatchObject({ status: 'expired', trial_days_left: 0 });
});

test('a purchase ends read-only for that family alone', async () => {
  const { api, kid, parent, goalId } = await useBike();
  const other = await addFamily(api);
  api.state.now += 31 * DAY_MS;
  expect((await postEntry(kid, goalId, 500)).status).toBe(403);

  expect((await parent.post('/plan/purchase')).body.plan.status).toBe('active');

  expect((await postEntry(kid, goalId, 500)).status).toBe(201);
  expect((await planOf(other.parent)).status).toBe('expired');
});
