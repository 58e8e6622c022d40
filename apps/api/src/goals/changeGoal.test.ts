import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@ksg/core';
import { expect, test } from 'vitest';

import { addFamily, addGoal } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

async function setUp(fields = {}) {
  const api = await useTestApi();
  const { kid } = await addFamily(api, { plan_status: 'active' });
  const id = await addGoal(api, kid, fields);
  const url = `/goals/${id}`;
  const record = (amount_cents, kind = 'saving') =>
    kid.post('/contributions', { client_id: randomUUID(), goal_id: id, kind, amount_cents });
  return { api, kid, url, record, change: (changes) => kid.patch(url, changes) };
}

test('an edited target must be above the total, and moves the percent', async () => {
  const { record, change } = await setUp();
  await record(4000);
  expect((await change({ target_cents: 4000 })).body.error.field).toBe('target_cents');
  expect((await change({ target_cents: 5000 })).body.goal).toMatchObject({ percent: 80 });
});

test('an edit may leave a past date, but not pick one', async () => {
  const { change } = await setUp({ target_date: '2027-05-01' });
  expect((await change({ name: 'BMX', target_date: '2027-05-01' })).status).toBe(200);
  expect((await change({ target_date: '2027-06-02' })).status).toBe(422);
  expect((await change({ target_date: '2027-06-03' })).body.goal.plan.day_cents).toBe(10_000);
});

test('a reached goal keeps its target and date, on the shelf or archived', async () => {
  const { kid, record, change } = await setUp();
  const { reached_at } = (await record(10_000)).body.goal;
  expect((await change({ target_cents: 20_000 })).status).toBe(409);
  expect((await change({ name: 'My bike', target_cents: 10_000 })).status).toBe(200);
  await change({ status: 'archived' });
  expect((await change({ target_date: '2028-01-01' })).status).toBe(409);
  expect((await change({ status: 'active' })).body.goal).toMatchObject({
    status: 'reached',
    reached_at,
  });
  expect((await kid.get('/me')).body.stats.completed_goals).toBe(1);
});

test('a goal filled while archived is reached when restored', async () => {
  const { kid, record, change } = await setUp({ type: 'group', status: 'archived' });
  expect((await record(10_000)).body.goal.status).toBe('archived');
  expect((await change({ status: 'active' })).body.goal).toMatchObject({
    status: 'reached',
    invite_code: null,
  });
  expect((await kid.get('/me')).body.badges).toMatchObject([{ tier: 'bronze' }]);
});

test('an invite code dies with archiving, and a restore makes a new one', async () => {
  const { change } = await setUp({ type: 'group', invite_code: 'ABCDEF' });
  const codeAfter = async (changes) => (await change(changes)).body.goal.invite_code;
  expect(await codeAfter({ name: 'Tent' })).toBe('ABCDEF');
  expect(await codeAfter({ status: 'archived' })).toBeNull();
  expect(await codeAfter({ status: 'active' })).toMatch(/^(?!ABCDEF)[A-HJ-NP-Z2-9]{6}$/);
});

test('a goal changes type only while it is untouched', async () => {
  const { record, change } = await setUp();
  expect((await change({ type: 'group' })).body.goal.invite_code).toHaveLength(6);
  await record(100);
  expect((await change({ type: 'personal' })).status).toBe(409);
});

test('deleting a reached goal keeps its badge', async () => {
  const { kid, url, record } = await setUp();
  await record(10_000);
  expect((await kid.delete(url)).status).toBe(204);
  expect((await kid.get(url)).status).toBe(404);
  expect((await kid.get('/me')).body.badges).toHaveLength(1);
});

test('an expired plan leaves a goal readable and unchanged', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api, { plan_status: 'expired' });
  const url = `/goals/${await addGoal(api, kid)}`;
  expect((await kid.patch(url, { name: 'BMX' })).status).toBe(403);
  expect((await kid.delete(url)).status).toBe(403);
  expect((await kid.get(url)).body.goal.name).toBe('Bike');
});

test('the trend sums the family’s days, less take-outs and undone entries', async () => {
  const { api, kid, url, record } = await setUp();
  api.state.now = Date.parse('2027-06-03T03:59:00Z');
  await record(1000);
  api.state.now += DAY_MS + 60_000;
  await record(300, 'take_out');
  await kid.post(`/contributions/${(await record(500)).body.contribution.id}/undo`);
  expect((await kid.get(`${url}/trend`)).body.points).toEqual([
    { day: '2027-06-02', total_cents: 1000 },
    { day: '2027-06-03', total_cents: 1000 },
    { day: '2027-06-04', total_cents: 700 },
  ]);
});
