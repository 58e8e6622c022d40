import { DAY_MS } from '@ksg/core';
import { expect, test, vi } from 'vitest';

import { queueMail } from '../mail/outbox';
import { bearer, useApiProcess } from '../testing/apiProcess';
import { entryBody } from '../testing/entries';
import { addFamily, addGoal } from '../testing/records';
import { createTestDatabase } from '../testing/testDatabase';
import { useTestApi } from '../testing/useTestApi';

const startTwo = ({ env }) => Promise.all([useApiProcess(env), useApiProcess(env)]);

test('two processes can start together on an empty database', async ({ onTestFinished }) => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  for (const server of await startTwo(database)) {
    expect((await server.call('/health')).status).toBe(200);
  }
});

test('racing for one goal, they store each entry once and reach it once', async () => {
  const api = await useTestApi();
  api.state.now = Date.now();
  const { kid, parent } = await addFamily(api);
  const goalId = await addGoal(api, kid, { target_cents: 2000 });
  const servers = await startTwo(api.database);

  const entries = Array.from({ length: 40 }, () => entryBody(goalId, 100));
  const replies = await Promise.all(
    entries.flatMap((entry) =>
      servers.map((server) => server.call('/contributions', entry, bearer(kid))),
    ),
  );
  const withStatus = (wanted) => replies.filter(({ status }) => status === wanted);
  expect([withStatus(201).length, withStatus(200).length]).toEqual([40, 40]);
  expect(withStatus(201).filter(({ body }) => body.badge)).toHaveLength(1);
  expect((await kid.get(`/goals/${goalId}`)).body.goal).toMatchObject({
    total_cents: 4000,
    status: 'reached',
  });
  expect((await kid.get('/me')).body.stats.completed_goals).toBe(1);
  const notices = await api.ctx.db.read
    .selectFrom('notices')
    .select('id')
    .where('parent_id', '=', parent.id)
    .execute();
  expect(notices).toHaveLength(41);
});

test('racing for one job, they send each waiting mail once', async () => {
  const api = await useTestApi();
  const { parent } = await addFamily(api);
  const subjects = Array.from({ length: 90 }, (_, index) => `Subject: Letter ${index}`);
  await api.ctx.db.write(async (tx) => {
    for (const subject of subjects) {
      await queueMail(tx, parent.id, { to: parent.email, subject: subject.slice(9), text: '' }, 0);
    }
  });

  const servers = await startTwo(api.database);
  await vi.waitFor(
    async () =>
      expect(await api.ctx.db.read.selectFrom('outbox').select('id').execute()).toEqual([]),
    30_000,
  );
  await Promise.all(servers.map((server) => server.stop()));
  const sent = servers.flatMap((server) => server.output().match(/Subject: Letter \d+/g) ?? []);
  expect(sent.sort()).toEqual(subjects.sort());
});

test('racing for the weekly job, they make each report once', async () => {
  const api = await useTestApi();
  api.state.now = Date.now() - 30 * DAY_MS;
  for (let family = 0; family < 20; family++) await addFamily(api);
  const { read } = api.ctx.db;

  const servers = await startTwo(api.database);
  const waiting = read
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'kid')
    .where('report_due_at', '=', '');
  await vi.waitFor(async () => expect(await waiting.execute()).toEqual([]), 30_000);
  await Promise.all(servers.map((server) => server.stop()));

  const reports = await read.selectFrom('weekly_reports').select('week_start').execute();
  const weeks = new Set(reports.map(({ week_start }) => week_start));
  expect(weeks.size).toBeGreaterThanOrEqual(4);
  expect(reports).toHaveLength(weeks.size * 40);
  for (const server of servers) expect(server.output()).not.toContain('Job failed');
});
