import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@ksg/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { entryBody, postEntry } from '../testing/entries';
import { addGoal } from '../testing/records';
import { useBike } from '../testing/useBike';

const undo = (person, { id }) => person.post(`/contributions/${id}/undo`);
const fix = (person, { id }, amount_cents, client_id = randomUUID()) =>
  person.post(`/contributions/${id}/fix`, { client_id, amount_cents });

test('an undone entry stays in the history, and is taken back only once', async () => {
  const { kid, parent, goalId, history } = await useBike();
  await postEntry(kid, goalId, 700);
  const { contribution } = (await postEntry(kid, goalId, 500)).body;
  const replies = await Promise.all([undo(kid, contribution), undo(parent, contribution)]);

  expect(replies.map(({ body }) => body.goal.total_cents)).toEqual([700, 700]);
  expect(await history()).toMatchObject([
    { amount_cents: 500, undone_at: expect.any(String), can_change: false },
    { amount_cents: 700, undone_at: null, can_change: true },
  ]);
});

test('a kid cannot undo a parent’s gift', async () => {
  const { kid, parent, goalId, history } = await useBike();
  const { contribution } = (await postEntry(parent, goalId, 500, { kind: 'gift' })).body;
  expect((await undo(kid, contribution)).status).toBe(404);
  expect(await history()).toMatchObject([{ can_change: false, undone_at: null }]);
});

test('a fix keeps the author, note and date, and sends no second notice', async () => {
  const { api, kid, parent, goalId, notices, history } = await useBike();
  const { contribution } = (await postEntry(kid, goalId, 5000, { note: 'Lawn' })).body;
  api.state.now += DAY_MS;
  const clientId = randomUUID();
  const fixed = await fix(parent, contribution, 500, clientId);

  expect([fixed.status, fixed.body.goal.total_cents]).toEqual([201, 500]);
  expect((await fix(parent, contribution, 500, clientId)).status).toBe(200);
  expect((await fix(parent, contribution, 600, clientId)).status).toBe(409);
  expect((await fix(parent, contribution, 600)).body.error.code).toBe('already_undone');
  const kept = { user_id: kid.id, note: 'Lawn', occurred_at: contribution.occurred_at };
  expect(await history()).toMatchObject([
    { ...kept, amount_cents: 500, replaces_id: contribution.id, undone_at: null },
    { ...kept, amount_cents: 5000, undone_at: expect.any(String) },
  ]);
  expect(await notices()).toHaveLength(1);
});

test('undo and fix wait for the plan', async () => {
  const { api, kid, goalId } = await useBike();
  const { contribution } = (await postEntry(kid, goalId, 500)).body;
  api.state.now += 40 * DAY_MS;
  expect((await undo(kid, contribution)).status).toBe(403);
  expect((await fix(kid, contribution, 50)).status).toBe(403);
});

test('a cancel that overtakes its entry leaves nothing counted and nobody told', async () => {
  const { kid, goalId, notices, history } = await useBike();
  const entry = entryBody(goalId, 10_000);
  await kid.post('/contributions/cancel', entry);
  const late = await kid.post('/contributions', entry);

  expect([late.status, late.body.goal.total_cents, late.body.badge]).toEqual([200, 0, null]);
  expect(await history()).toMatchObject([{ undone_at: expect.any(String) }]);
  expect(await notices()).toEqual([]);
});

test('in any order of save, gift, take-out, undo and fix, totals equal the rows', async () => {
  const { api, kid, parent } = await useBike();
  const step = fc.record({
    act: fc.constantFrom('saving', 'saving', 'gift', 'take_out', 'undo', 'fix'),
    cents: fc.integer({ min: 1, max: 12 }).map((units) => units * 500),
    which: fc.nat(),
  });
  const signs = { saving: 1, take_out: -1, gift: 0 };
  const totals = (rows) => ({
    own_cents: rows.reduce((sum, row) => sum + signs[row.kind] * row.amount_cents, 0),
    gift_cents: rows.reduce((sum, row) => sum + (row.kind === 'gift' ? row.amount_cents : 0), 0),
  });
  const isReached = (rows) => totals(rows).own_cents + totals(rows).gift_cents >= 10_000;
  let everReached = 0;

  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 20, size: 'max' }),
    async (steps) => {
      const goalId = await addGoal(api, kid);
      let live = [];
      let reachedOnce = false;
      for (const { act, cents, which } of steps) {
        const chosen = ['undo', 'fix'].includes(act) ? live[which % live.length] : null;
        if (chosen === undefined) continue;
        const rest = live.filter((row) => row !== chosen);
        const added = act === 'undo' ? [] : [{ kind: chosen?.kind ?? act, amount_cents: cents }];
        const allowed =
          totals([...rest, ...added]).own_cents >= 0 && !(act === 'take_out' && isReached(live));

        const { status, body } = await (chosen
          ? { undo, fix }[act](parent, chosen, cents)
          : postEntry(act === 'gift' ? parent : kid, goalId, cents, { kind: act }));
        expect(status).toBe(allowed ? (act === 'undo' ? 200 : 201) : 409);
        if (!allowed) continue;
        live = act === 'undo' ? rest : [...rest, body.contribution];
        reachedOnce ||= isReached(live);
        expect(body.goal).toMatchObject({
          ...totals(live),
          status: isReached(live) ? 'reached' : 'active',
        });
      }

      const { contributions } = (await kid.get(`/goals/${goalId}/contributions`)).body;
      expect(totals(contributions.filter((row) => !row.undone_at))).toEqual(totals(live));
      expect((await kid.get(`/goals/${goalId}`)).body.goal).toMatchObject(totals(live));
      everReached += Number(reachedOnce);
      expect((await kid.get('/me')).body.stats.completed_goals).toBe(everReached);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 40 });
  expect(everReached).toBeGreaterThan(5);
});
