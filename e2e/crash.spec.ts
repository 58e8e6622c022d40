import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { entryBody } from '../apps/api/src/testing/entries';
import { addFamily, addGoal } from '../apps/api/src/testing/records';
import { expect, test } from './support/test';

const MAIN = fileURLToPath(new URL('../apps/api/src/main.ts', import.meta.url));
const KILLS = 20;
const WRITERS = 8;

async function startApi(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: { ...env, PORT: '0', RATE_LIMIT_PER_MINUTE: '100000' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const origin = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const [printed] = /http:\/\/127\.0\.0\.1:\d+/.exec(chunk) ?? [];
      if (printed) resolve(printed);
    });
    void exited.then(() => reject(new Error('The API did not start')));
  });
  return { origin, exited, kill: () => child.kill('SIGKILL') };
}

test('killing the API 20 times during writes loses no acknowledged entry', async ({ api }) => {
  api.state.now = Date.now();
  const { kid } = await addFamily(api);
  const goalId = await addGoal(api, kid, { target_cents: 10_000_000 });
  const acknowledged = [];
  const unanswered = [];

  for (let round = 0; round < KILLS; round++) {
    const { origin, kill, exited } = await startApi(api.database.env);
    const killAt = acknowledged.length + 5 + round;

    async function write() {
      for (;;) {
        const entry = unanswered.pop() ?? entryBody(goalId, 1 + (acknowledged.length % 50));
        const reply = await fetch(`${origin}/contributions`, {
          method: 'POST',
          headers: { authorization: `Bearer ${kid.token}`, 'content-type': 'application/json' },
          body: JSON.stringify(entry),
        }).catch(() => null);
        if (!reply) return unanswered.push(entry);
        expect([200, 201]).toContain(reply.status);
        if (acknowledged.push(entry.client_id) >= killAt) kill();
      }
    }
    await Promise.all(Array.from({ length: WRITERS }, write)).finally(kill);
    await exited;
  }

  const { read } = api.ctx.db;
  const rows = await read.selectFrom('contributions').selectAll().execute();
  expect(rows.map((row) => row.client_id)).toEqual(expect.arrayContaining(acknowledged));
  expect(rows.length).toBeLessThanOrEqual(acknowledged.length + unanswered.length);
  expect(await read.selectFrom('notices').select('id').execute()).toHaveLength(rows.length);
  expect((await kid.get(`/goals/${goalId}`)).body.goal.total_cents).toBe(
    rows.reduce((total, row) => total + row.amount_cents, 0),
  );
});
