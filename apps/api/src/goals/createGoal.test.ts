import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@ksg/core';
import { expect, test } from 'vitest';

import { addFamily, addGoal, addGoalMember, addPerson } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

const bike = (fields = {}) => ({
  client_id: randomUUID(),
  type: 'personal',
  name: 'Bike',
  target_cents: 12_000,
  target_date: '2027-07-02',
  ...fields,
});

test('a $120 bike in 30 days starts at 0% with its plan', async () => {
  const { kid } = await addFamily(await useTestApi());
  const { status, body } = await kid.post('/goals', bike({ name: '  Bike ' }));
  expect(status).toBe(201);
  expect(body.goal).toMatchObject({
    name: 'Bike',
    status: 'active',
    percent: 0,
    reveal_step: 0,
    photo_path: null,
    invite_code: null,
    plan: { day_cents: 400, week_cents: 2400, month_cents: 12_000 },
  });
  expect((await kid.get('/goals')).body.goals).toEqual([body.goal]);
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ name: '🚲'.repeat(41) }, 'name'],
  [{ target_cents: 99 }, 'target_cents'],
  [{ target_cents: 10_000_001 }, 'target_cents'],
  [{ target_cents: 100.5 }, 'target_cents'],
  [{ target_date: '2027-06-02' }, 'target_date'],
  [{ target_date: '2028-02-30' }, 'target_date'],
  [{ target_date: '2047-06-03' }, 'target_date'],
  [{ photo_path: 'https://example.test/bike.jpg' }, 'photo_path'],
])('%o is refused', async (fields, field) => {
  const { kid } = await addFamily(await useTestApi());
  const { status, body } = await kid.post('/goals', bike(fields));
  expect([status, body.error.field]).toEqual([422, field]);
});

test('the family’s zone decides when tomorrow and midnight are', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api, { time_zone: 'America/Los_Angeles' });
  api.state.now = Date.parse('2027-06-03T06:59:00Z');
  const { goal } = (await kid.post('/goals', bike({ target_date: '2027-06-03' }))).body;
  const plan = async () => (await kid.get(`/goals/${goal.id}`)).body.goal.plan;
  api.state.now += DAY_MS;
  expect(await plan()).toMatchObject({ day_cents: 12_000 });
  api.state.now += 60_000;
  expect(await plan()).toBeNull();
});

test('one client_id makes one goal, and still finds it after the plan has expired', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  const input = bike();
  const replies = await Promise.all([1, 2, 3].map(() => kid.post('/goals', input)));
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 201]);
  expect((await kid.get('/goals')).body.goals).toHaveLength(1);

  api.state.now += 40 * DAY_MS;
  const late = await kid.post('/goals', { ...input, name: 'Other' });
  expect([late.status, late.body.goal.name]).toEqual([200, 'Bike']);
  expect((await kid.post('/goals', bike({ target_date: '2028-01-01' }))).status).toBe(403);
});

test('racing calls stop at 100 active goals, and a restore counts too', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  const archived = await addGoal(api, kid, { status: 'archived' });
  await Promise.all(Array.from({ length: 98 }, () => addGoal(api, kid)));
  const replies = await Promise.all([1, 2, 3, 4].map(() => kid.post('/goals', bike())));
  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 201, 409, 409]);
  const restore = await kid.patch(`/goals/${archived}`, { status: 'active' });
  expect(restore.body.error.message).toMatch(/100 active goals/);
});

test('each person lists the goals that are theirs to see', async () => {
  const api = await useTestApi();
  const { kid, sibling, parent } = await addFamily(api);
  const grandma = await addPerson(api, 'member', 'Grandma');
  const neighbor = (await addFamily(api)).kid;
  await addGoal(api, kid, { name: 'Bike', status: 'archived' });
  const trip = await addGoal(api, parent, { name: 'Trip', type: 'group', invite_code: 'ABCDEF' });
  const tent = await addGoal(api, sibling, { name: 'Tent', type: 'group' });
  const band = await addGoal(api, neighbor, { name: 'Band', type: 'group' });
  await addGoalMember(api, trip, kid);
  await addGoalMember(api, band, kid);
  await addGoalMember(api, trip, grandma);
  await addGoalMember(api, tent, grandma, 'waiting');

  const seenBy = async (person, query = '') =>
    (await person.get(`/goals${query}`)).body.goals.map((g) => `${g.name} ${g.relation}`).sort();
  expect(await seenBy(kid)).toEqual(['Band member', 'Bike owner', 'Trip member']);
  expect(await seenBy(parent)).toEqual(['Tent parent', 'Trip owner']);
  expect(await seenBy(parent, `?kid_id=${kid.id}`)).toEqual(['Bike parent', 'Trip owner']);
  expect((await grandma.get('/goals')).body.goals).toMatchObject([
    { name: 'Trip', invite_code: null },
  ]);
});
