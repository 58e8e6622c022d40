import { expect, onTestFinished, test } from 'vitest';

import { buildApp } from '../app';
import { entryBody, postEntry } from '../testing/entries';
import { addFamily, addGoal, addGoalMember } from '../testing/records';
import { useBike } from '../testing/useBike';

const standing = async (kid) => {
  const { stats, badges } = (await kid.get('/me')).body;
  return [stats.completed_goals, badges.map(({ tier }) => tier).sort()];
};
const unseen = async (kid) => (await kid.get('/celebrations')).body.goal_ids;

test('the entry that reaches a goal earns bronze, and keeps its overshoot', async () => {
  const { kid, goalId, notices } = await useBike();
  expect((await postEntry(kid, goalId, 9999)).body.goal.status).toBe('active');
  const { goal, badge } = (await postEntry(kid, goalId, 501)).body;

  expect(goal).toMatchObject({ status: 'reached', total_cents: 10_500, percent: 100, plan: null });
  expect(badge).toMatchObject({ tier: 'bronze', goal_id: goalId });

  const late = (await postEntry(kid, goalId, 100)).body;
  expect(late).toMatchObject({ goal: { reached_at: goal.reached_at }, badge: null });
  expect((await notices()).filter((text) => text.includes('reached'))).toHaveLength(1);
});

test('badges come at 1, 2 and 5 goals, and outlast the goals', async () => {
  const { api, kid } = await useBike();
  const tiers = [];
  for (let count = 0; count < 6; count++) {
    const goalId = await addGoal(api, kid);
    tiers.push((await postEntry(kid, goalId, 10_000)).body.badge?.tier);
    await kid.delete(`/goals/${goalId}`);
  }
  expect(tiers).toEqual(['bronze', 'silver', undefined, undefined, 'gold', undefined]);
  expect(await standing(kid)).toEqual([6, ['bronze', 'gold', 'silver']]);
});

test('an undo reopens a goal, which never counts toward badges again', async () => {
  const { kid, goalId } = await useBike();
  const { contribution } = (await postEntry(kid, goalId, 10_000)).body;
  const { goal } = (await kid.post(`/contributions/${contribution.id}/undo`)).body;
  expect(goal).toMatchObject({ status: 'active', reached_at: null, total_cents: 0 });
  expect(await unseen(kid)).toEqual([]);

  const again = (await postEntry(kid, goalId, 10_000)).body;
  expect(again).toMatchObject({ goal: { status: 'reached' }, badge: null });
  expect(await standing(kid)).toEqual([1, ['bronze']]);
});

test('an archived goal takes savings without being reached', async () => {
  const { api, kid } = await useBike();
  const goalId = await addGoal(api, kid, { status: 'archived' });
  const { goal, badge } = (await postEntry(kid, goalId, 10_000)).body;
  expect([goal.status, goal.total_cents, badge]).toEqual(['archived', 10_000, null]);
});

test('a group counts for its owner, and each kid in it celebrates once', async () => {
  const { api, kid, sibling, notices } = await useBike();
  const { kid: friend, parent: friendsParent } = await addFamily(api);
  const groupId = await addGoal(api, kid, { type: 'group', name: 'Tent', invite_code: 'ABCDEF' });
  await addGoalMember(api, groupId, sibling);
  await addGoalMember(api, groupId, friend);

  expect((await postEntry(friend, groupId, 10_000)).body.badge).toBeNull();
  expect(await standing(kid)).toEqual([1, ['bronze']]);
  expect(await standing(friend)).toEqual([0, []]);
  expect((await kid.get(`/goals/${groupId}`)).body.goal.invite_code).toBeNull();
  expect(await notices(friendsParent)).toContain('The group reached the goal Tent');
  expect(await notices()).toEqual(['The group reached the goal Tent']);

  await sibling.post(`/celebrations/${groupId}/seen`);
  expect(await Promise.all([kid, sibling, friend].map(unseen))).toEqual([[groupId], [], [groupId]]);
});

test('a parent’s group earns no badge', async () => {
  const { api, parent } = await useBike();
  const groupId = await addGoal(api, parent, { type: 'group' });
  const { goal, badge } = (await postEntry(parent, groupId, 10_000)).body;
  expect([goal.status, badge]).toEqual(['reached', null]);
});

test('devices that race through two servers reach each goal exactly once', async () => {
  const { api, kid, parent } = await useBike();
  const db = api.database.open();
  onTestFinished(db.close);
  const servers = [api.app, (await buildApp({ ...api.ctx, db })).app];
  // Two SQLite connections in one process would wait for each other on the same thread.
  if (db.engine === 'sqlite') servers.pop();

  const goalIds = await Promise.all([1, 2, 3, 4, 5].map(() => addGoal(api, kid)));
  const calls = goalIds.flatMap((goalId) =>
    [kid, parent, kid, parent, kid, kid].flatMap((author) => {
      const payload = entryBody(goalId, 2500, { kind: author === kid ? 'saving' : 'gift' });
      return Array(2).fill({ payload, headers: { authorization: `Bearer ${author.token}` } });
    }),
  );
  const replies = await Promise.all(
    calls.map((call, index) =>
      servers[index % servers.length].inject({ method: 'POST', url: '/contributions', ...call }),
    ),
  );

  const count = (status) => replies.filter(({ statusCode }) => statusCode === status).length;
  expect([count(201), count(200)]).toEqual([30, 30]);
  expect(replies.filter((reply) => reply.json().badge)).toHaveLength(3);
  expect(await standing(kid)).toEqual([5, ['bronze', 'gold', 'silver']]);
  const reached = api.ctx.db.read
    .selectFrom('notices')
    .select('goal_id')
    .where('kind', '=', 'reached');
  expect((await reached.execute()).map(({ goal_id }) => goal_id).sort()).toEqual(
    goalIds.toSorted(),
  );
  for (const id of goalIds) {
    expect((await kid.get(`/goals/${id}`)).body.goal.total_cents).toBe(15_000);
  }
});
