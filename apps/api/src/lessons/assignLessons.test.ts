import { DAY_MS, HOUR_MS, instantOf } from '@ksg/core';
import { LESSONS } from '@ksg/lessons';
import { expect, test } from 'vitest';

import { finishLesson } from '../testing/lessons';
import { addFamily } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

const [first, second] = LESSONS.map(({ id }) => id);

async function useFamily() {
  const api = await useTestApi();
  const { kid, parent } = await addFamily(api);
  return {
    api,
    kid,
    parent,
    assign: (...lesson_ids) => parent.post('/assignments', { kid_id: kid.id, lesson_ids }),
    listed: async () => (await parent.get(`/assignments?kid_id=${kid.id}`)).body.assignments,
  };
}

test('finishing an assigned lesson completes that assignment only', async () => {
  const { api, kid, assign, listed } = await useFamily();
  await assign(first, second, first);
  await finishLesson(kid, first);
  expect(await listed()).toMatchObject([
    { lesson_id: first, completed_at: instantOf(api.state.now) },
    { lesson_id: second, completed_at: null },
  ]);
});

test('a lesson finished before it was assigned needs a replay, even if it arrives later', async () => {
  const { api, kid, assign, listed } = await useFamily();
  const occurred_at = instantOf(api.state.now);
  api.state.now += HOUR_MS;
  await assign(first);
  await finishLesson(kid, first, { occurred_at });
  expect(await listed()).toMatchObject([{ completed_at: null }]);
  expect((await finishLesson(kid, first)).body.coins_earned).toBe(0);
  expect(await listed()).toMatchObject([{ completed_at: instantOf(api.state.now) }]);
});

test('assigning again leaves an open assignment alone, and reopens a completed one', async () => {
  const { api, kid, assign, listed } = await useFamily();
  const { assignments } = (await assign(first)).body;
  api.state.now += HOUR_MS;
  expect((await assign(first)).body.assignments).toEqual(assignments);
  await finishLesson(kid, first);
  api.state.now += HOUR_MS;
  await assign(first);
  expect(await listed()).toMatchObject([
    { assigned_at: instantOf(api.state.now), completed_at: null },
  ]);
});

test('an assignment can be taken back', async () => {
  const { parent, assign, listed } = await useFamily();
  const [{ id }] = (await assign(first, second)).body.assignments;
  await parent.delete(`/assignments/${id}`);
  expect(await listed()).toMatchObject([{ lesson_id: second }]);
});

test('an unknown lesson, or none, assigns nothing', async () => {
  const { assign, listed } = await useFamily();
  expect((await assign(first, 'no-such-lesson')).body.error.field).toBe('lesson_ids');
  expect((await assign()).body.error.message).toBe('Pick at least one lesson.');
  expect(await listed()).toEqual([]);
});

test('once the plan has expired lessons still work, and assigning does not', async () => {
  const { api, kid, parent, assign, listed } = await useFamily();
  const [{ id }] = (await assign(first)).body.assignments;
  api.state.now += 40 * DAY_MS;
  expect((await assign(second)).status).toBe(403);
  expect((await parent.delete(`/assignments/${id}`)).status).toBe(403);
  expect((await finishLesson(kid, first)).body.coins_earned).toBe(10);
  expect(await listed()).toMatchObject([{ completed_at: instantOf(api.state.now) }]);
});
