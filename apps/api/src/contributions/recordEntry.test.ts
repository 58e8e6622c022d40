import { DAY_MS, HOUR_MS, instantOf } from '@ksg/core';
import { expect, test } from 'vitest';

import { entryBody, postEntry } from '../testing/entries';
import { addGoal, addGoalMember, addPerson } from '../testing/records';
import { useBike } from '../testing/useBike';

test('a saving moves the goal and tells the parent', async () => {
  const { kid, goalId, notices } = await useBike();
  await postEntry(kid, goalId, 4000);
  const { status, body } = await postEntry(kid, goalId, 1500, { note: '  <b>Chores</b> ' });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    contribution: { amount_cents: 1500, note: '<b>Chores</b>', display_name: 'Ava' },
    goal: { own_cents: 5500, gift_cents: 0, percent: 55, reveal_step: 5, status: 'active' },
    badge: null,
  });
  expect(await notices()).toEqual(['Ava added $15.00 to Bike', 'Ava added $40.00 to Bike']);
});

test('a gift counts apart from savings, and sends no notice', async () => {
  const { parent, goalId, notices } = await useBike();
  const { body } = await postEntry(parent, goalId, 2000, { kind: 'gift' });
  expect(body.goal).toMatchObject({ own_cents: 0, gift_cents: 2000, percent: 20 });
  expect(await notices()).toEqual([]);
});

test('a repeat returns the stored row and changes nothing, even after the plan expires', async () => {
  const { api, kid, goalId, notices } = await useBike();
  const entry = entryBody(goalId, 500);
  const first = await kid.post('/contributions', entry);
  api.state.now += 40 * DAY_MS;
  const again = await kid.post('/contributions', entry);

  expect(again.status).toBe(200);
  expect(again.body.contribution).toEqual(first.body.contribution);
  expect(again.body.goal).toMatchObject({ total_cents: 500, revision: first.body.goal.revision });
  expect(await notices()).toHaveLength(1);
  expect((await postEntry(kid, goalId, 500)).status).toBe(403);
});

test('a client_id used for anything else is a conflict', async () => {
  const { api, kid, parent, goalId } = await useBike();
  const entry = entryBody(goalId, 500);
  await kid.post('/contributions', entry);
  const others = [
    { amount_cents: 501 },
    { kind: 'take_out' },
    { goal_id: await addGoal(api, kid) },
  ];
  for (const other of others) {
    expect((await kid.post('/contributions', { ...entry, ...other })).status).toBe(409);
  }
  expect((await parent.post('/contributions', { ...entry, kind: 'gift' })).status).toBe(409);
  expect((await kid.get(`/goals/${goalId}`)).body.goal.total_cents).toBe(500);
});

test('a bad field is named, and nothing is stored', async () => {
  const { kid, goalId, history } = await useBike();
  const bad = [
    ...[0, -5, 1.5, '5', 10_000_001].map((amount_cents) => ({ amount_cents })),
    { note: 'x'.repeat(141) },
    { kind: 'loan' },
    { occurred_at: '2027-02-30T00:00:00Z' },
    { client_id: 'one' },
  ];
  for (const fields of bad) {
    const { status, body } = await postEntry(kid, goalId, 500, fields);
    expect([status, body.error.field]).toEqual([422, Object.keys(fields)[0]]);
  }
  expect(await history()).toEqual([]);
  expect((await postEntry(kid, goalId, 500, { note: '🚲'.repeat(140) })).status).toBe(201);
});

test('an entry’s time is held between the goal’s creation and now', async () => {
  const { api, kid, goalId } = await useBike();
  const created = api.state.now;
  api.state.now += DAY_MS;
  const stored = async (ms) =>
    (await postEntry(kid, goalId, 1, { occurred_at: instantOf(ms) })).body.contribution.occurred_at;

  expect(await stored(0)).toBe(instantOf(created));
  expect(await stored(created + HOUR_MS)).toBe(instantOf(created + HOUR_MS));
  expect(await stored(created + 9 * DAY_MS)).toBe(instantOf(api.state.now));
});

test('a take-out comes from own savings only, on an active goal', async () => {
  const { kid, parent, goalId, notices } = await useBike();
  const takeOut = (cents) => postEntry(kid, goalId, cents, { kind: 'take_out' });
  await postEntry(kid, goalId, 1000);
  await postEntry(parent, goalId, 5000, { kind: 'gift' });

  const tooMuch = await takeOut(1001);
  expect(tooMuch.status).toBe(409);
  expect(tooMuch.body.error.message).toContain('up to $10.00');
  expect((await takeOut(1000)).body.goal).toMatchObject({ own_cents: 0, gift_cents: 5000 });
  expect(await notices()).toHaveLength(1);

  await postEntry(kid, goalId, 5000);
  expect((await takeOut(1)).body.error.code).toBe('goal_not_active');
});

test('a group takes only savings, under its owner’s plan', async () => {
  const { api, kid, parent } = await useBike();
  const groupId = await addGoal(api, kid, { type: 'group' });
  const aunt = await addPerson(api, 'member', 'Rosa');
  await addGoalMember(api, groupId, aunt);

  expect((await postEntry(aunt, groupId, 500)).body.goal.own_cents).toBe(500);
  expect((await postEntry(parent, groupId, 1, { kind: 'gift' })).status).toBe(422);
  expect((await postEntry(kid, groupId, 1, { kind: 'take_out' })).status).toBe(422);
  api.state.now += 40 * DAY_MS;
  expect((await postEntry(aunt, groupId, 500)).status).toBe(403);
});

test('someone removed from a group learns that their repeat is already stored', async () => {
  const { api, kid, sibling } = await useBike();
  const groupId = await addGoal(api, kid, { type: 'group' });
  await addGoalMember(api, groupId, sibling);
  const entry = entryBody(groupId, 500);
  await sibling.post('/contributions', entry);
  await api.ctx.db.write((tx) => tx.deleteFrom('goal_members').execute());

  expect((await sibling.post('/contributions', entry)).body.error.code).toBe('already_stored');
  expect((await postEntry(sibling, groupId, 500)).body.error.code).toBe('not_found');
});
