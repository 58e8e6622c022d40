import { DAY_MS } from '@ksg/core';
import { expect, test } from 'vitest';

import { route } from '../route';
import { addFamily, addGoal, addPerson } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';
import { lockGoal } from './goalAccess';
import { idParams } from '../params';
import { ANY_ROLE } from './policy';

async function apiWithProbe(policy, config) {
  const api = await useTestApi(config);
  const probe = route({
    method: 'POST',
    url: '/probe',
    summary: '',
    policy,
    handle: async () => ({}),
  });
  api.app.route(probe(api.ctx));
  return api;
}

test('a route with no policy does not start', async () => {
  const { app } = await useTestApi();
  expect(() => app.get('/open', async () => ({}))).toThrow('GET /open declares no policy');
});

test('a token lasts while it is used, and ends after 90 idle days', async () => {
  const api = await apiWithProbe({ roles: ANY_ROLE });
  const kid = await addPerson(api, 'kid', 'Ava');
  const statuses = [];
  for (const days of [89, 89, 91]) {
    api.state.now += days * DAY_MS;
    statuses.push((await kid.post('/probe')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('an expired plan blocks a family’s writes, but not a teen with no family', async () => {
  const api = await apiWithProbe({ roles: ANY_ROLE, needsPlan: true });
  const { kid } = await addFamily(api);
  const teen = await addPerson(api, 'kid', 'Sam');
  expect((await kid.post('/probe')).status).toBe(200);
  api.state.now += 31 * DAY_MS;
  expect(await kid.post('/probe')).toMatchObject({
    status: 403,
    body: { error: { message: 'Ask a grown-up to check the family plan.' } },
  });
  expect((await teen.post('/probe')).status).toBe(200);
});

test('the rate limit counts each user apart, and strangers by address', async () => {
  const api = await apiWithProbe({ roles: ANY_ROLE }, { rateLimitPerMinute: 2 });
  const { kid, parent } = await addFamily(api);
  const statuses = [];
  for (const caller of [kid, kid, kid, parent, api.nobody, api.nobody, api.nobody])
    statuses.push((await caller.post('/probe')).status);
  expect(statuses).toEqual([200, 200, 429, 200, 401, 401, 429]);
});

test('unreadable requests get the one error shape', async () => {
  const api = await apiWithProbe('public');
  const send = (payload) =>
    api.nobody.post('/probe', undefined, {
      payload,
      headers: { 'content-type': 'application/json' },
    });
  expect((await send('')).status).toBe(200);
  expect(await send('{')).toMatchObject({ status: 422, body: { error: { code: 'invalid' } } });
  expect((await send(`"${'x'.repeat(70_000)}"`)).status).toBe(413);
  expect(await api.nobody.get('/missing')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

test('only those who may see a goal can lock it, and a refusal changes nothing', async () => {
  const api = await useTestApi();
  const lock = route({
    method: 'POST',
    url: '/lock/:id',
    summary: '',
    policy: { roles: ANY_ROLE },
    params: idParams,
    handle: ({ ctx, caller, params }) => ctx.db.write((tx) => lockGoal(tx, caller, params.id)),
  });
  api.app.route(lock(api.ctx));
  const { kid, sibling, parent } = await addFamily(api);
  const url = `/lock/${await addGoal(api, kid)}`;
  expect((await kid.post(url)).body).toMatchObject({ relation: 'owner', revision: 1 });
  expect((await sibling.post(url)).status).toBe(404);
  expect((await parent.post(url)).body).toMatchObject({ relation: 'parent', revision: 2 });
  expect((await kid.post('/lock/not-an-id')).status).toBe(404);
});
