import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, instantOf } from '@ksg/core';
import { LESSONS } from '@ksg/lessons';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { finishLesson } from '../testing/lessons';
import { addFamily, addPerson } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

const [first, second] = LESSONS;
const addOldKid = (api) => addPerson(api, 'kid', 'Ava', { created_at: '2026-01-01T00:00:00.000Z' });
const statsOf = async (kid) => (await kid.get('/me')).body.stats;

test('the list holds every lesson, with its band and topic', async () => {
  const { kid } = await addFamily(await useTestApi());
  expect((await kid.get('/lessons')).body).toEqual({ lessons: LESSONS });
});

test('only the first completion earns coins, and a replay counts for the streak', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  expect((await finishLesson(kid, first.id)).body).toMatchObject({
    coins_earned: 10,
    stats: { coins: 10, streak_days: 1, last_lesson_date: '2027-06-02' },
  });
  expect((await finishLesson(kid, second.id)).body.stats).toMatchObject({
    coins: 20,
    streak_days: 1,
  });
  api.state.now += DAY_MS;
  const { body } = await finishLesson(kid, first.id);
  expect(body).toMatchObject({ coins_earned: 0, stats: { coins: 20, streak_days: 2 } });
  expect(body.stats).toEqual(await statsOf(kid));
  expect(body.progress).toEqual((await kid.get('/lessons/progress')).body);
});

test('after a missed day the streak shows 0, then starts again, and the best is kept', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  for (let day = 0; day < 2; day++) {
    await finishLesson(kid, first.id);
    api.state.now += DAY_MS;
  }
  expect(await statsOf(kid)).toMatchObject({ streak_days: 2 });
  api.state.now += DAY_MS;
  expect(await statsOf(kid)).toMatchObject({ streak_days: 0, best_streak: 2 });
  await finishLesson(kid, first.id);
  expect(await statsOf(kid)).toMatchObject({ streak_days: 1, best_streak: 2 });
});

test.each([
  ['two lessons on one 25-hour day', ['2027-11-07T04:10:00Z', '2027-11-08T04:30:00Z'], 1],
  ['under 24 hours apart, with a day skipped', ['2027-03-14T04:50:00Z', '2027-03-15T04:10:00Z'], 1],
  ['either side of midnight', ['2027-06-02T03:59:00Z', '2027-06-02T04:01:00Z'], 2],
  [
    'the middle day arrives last',
    ['2027-06-01T16:00:00Z', '2027-06-03T16:00:00Z', '2027-06-02T16:00:00Z'],
    3,
  ],
])('in New York: %s', async (_, times, streak) => {
  const api = await useTestApi();
  api.state.now = Math.max(...times.map(Date.parse));
  const kid = await addOldKid(api);
  for (const occurred_at of times) await finishLesson(kid, first.id, { occurred_at });
  expect((await statsOf(kid)).streak_days).toBe(streak);
});

test('a claimed time is held between the account’s creation and now', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  api.state.now += DAY_MS;
  await finishLesson(kid, first.id, { occurred_at: '2001-01-01T00:00:00Z' });
  const { body } = await finishLesson(kid, first.id, { occurred_at: '2099-01-01T00:00:00Z' });
  expect(body.progress.recent_days).toEqual(['2027-06-02', '2027-06-03']);
});

test('a repeated client_id changes nothing, and is refused for another lesson', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  const client_id = randomUUID();
  const { body } = await finishLesson(kid, first.id, { client_id });
  api.state.now += DAY_MS;
  expect(await finishLesson(kid, first.id, { client_id })).toMatchObject({ status: 200, body });
  expect((await finishLesson(kid, second.id, { client_id })).status).toBe(409);
});

test('completions that race earn each lesson’s coins once', async () => {
  const api = await useTestApi();
  const kid = await addOldKid(api);
  const calls = Array.from({ length: 10 }, (_, day) => ({
    client_id: randomUUID(),
    occurred_at: instantOf(api.state.now - day * DAY_MS),
  }));
  const replies = await Promise.all(
    [...calls, ...calls].map((call, index) => finishLesson(kid, LESSONS[index % 2].id, call)),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  expect(await statsOf(kid)).toMatchObject({ coins: 20, streak_days: 10, best_streak: 10 });
});

test('an unknown lesson and a missing client_id are refused', async () => {
  const { kid } = await addFamily(await useTestApi());
  expect((await finishLesson(kid, 'no-such-lesson')).status).toBe(404);
  expect((await kid.post(`/lessons/${first.id}/complete`, {})).body.error.field).toBe('client_id');
});

test('completions in any order, or repeated, give the same coins and streak', async () => {
  const api = await useTestApi();
  const finish = fc.record({
    lesson: fc.constantFrom(...LESSONS.slice(2, 10)),
    client_id: fc.uuid({ version: 4 }),
    hoursAgo: fc.integer({ min: 0, max: 9 * 24 }),
  });
  const deliveries = fc
    .uniqueArray(finish, { minLength: 1, maxLength: 12, selector: (each) => each.client_id })
    .chain((once) =>
      fc.tuple(
        fc.constant(once),
        fc.shuffledSubarray([...once, ...once], { minLength: once.length * 2 }),
      ),
    );
  async function progressAfter(finishes) {
    const kid = await addOldKid(api);
    for (const { lesson, client_id, hoursAgo } of finishes) {
      const occurred_at = instantOf(api.state.now - hoursAgo * HOUR_MS);
      await finishLesson(kid, lesson.id, { client_id, occurred_at });
    }
    return (await kid.get('/lessons/progress')).body;
  }

  await fc.assert(
    fc.asyncProperty(deliveries, async ([once, jumbled]) => {
      const inOrder = await progressAfter(once.toSorted((a, b) => b.hoursAgo - a.hoursAgo));
      const lessons = [...new Set(once.map(({ lesson }) => lesson))];
      expect(inOrder.coins).toBe(lessons.reduce((sum, { coins }) => sum + coins, 0));
      expect(await progressAfter(jumbled)).toEqual(inOrder);
    }),
    { seed: 72, numRuns: 25 },
  );
});
