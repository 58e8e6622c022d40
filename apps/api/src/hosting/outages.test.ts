import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { buildApp } from '../app';
import { openPostgres } from '../db/postgres';
import { entryBody } from '../testing/entries';
import { addFamily, addGoal } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

/** SQLite's limit on pages fails a write just as a full disk does. */
async function diskThatFills({ ctx: { db } }) {
  const allowPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(db.read);
  return { db, code: 'storage_full', fail: () => allowPages(1), mend: () => allowPages(1e9) };
}

/** PostgreSQL behind a relay that can drop every connection. */
async function serverThatGoesDown({ database }) {
  const url = new URL(database.env.DATABASE_URL);
  const upstream = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let isDown = false;
  const relay = createServer((socket) => {
    if (isDown) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(upstream), socket, () => undefined);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  const db = openPostgres(url.href);
  onTestFinished(() => db.close().then(() => void relay.close()));
  const fail = () => {
    isDown = true;
    for (const socket of sockets) socket.destroy();
  };
  return { db, code: 'database_down', fail, mend: () => (isDown = false) };
}

test('when storage fails, a save gets a clear 503, nothing is lost, and a retry works', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  const goalId = await addGoal(api, kid, { target_cents: 1_000_000 });
  const { db, code, fail, mend } = await (
    api.ctx.db.engine === 'sqlite' ? diskThatFills : serverThatGoesDown
  )(api);
  const { app } = await buildApp({ ...api.ctx, db });
  const save = (payload) =>
    app.inject({
      method: 'POST',
      url: '/contributions',
      payload,
      headers: { authorization: `Bearer ${kid.token}` },
    });

  expect((await save(entryBody(goalId, 100))).statusCode).toBe(201);
  await fail();
  const bodies = Array.from({ length: 60 }, () => entryBody(goalId, 100));
  const replies = [];
  for (let at = 0; at < bodies.length; at += 4) {
    replies.push(...(await Promise.all(bodies.slice(at, at + 4).map(save))));
  }
  const refused = replies.filter(({ statusCode }) => statusCode !== 201);
  expect(new Set(refused.map((reply) => `${reply.statusCode} ${reply.json().error.code}`))).toEqual(
    new Set([`503 ${code}`]),
  );
  const total = async () => (await kid.get(`/goals/${goalId}`)).body.goal.total_cents;
  expect(await total()).toBe(100 * (61 - refused.length));

  await mend();
  await Promise.all(bodies.map(save));
  expect(await total()).toBe(6100);
});
