import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { buildDemo } from '../demo/buildDemo';
import { openSqlite } from '../db/sqlite';
import { runMain, useFolder } from '../testing/apiProcess';
import { postEntry } from '../testing/entries';
import { addFamily, addGoal } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';
import { sqliteFileIn } from './storage';

test('a backup made during saves restores to one consistent moment, photos and all', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  const goalId = await addGoal(api, kid, { target_cents: 10_000_000 });
  const picture = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { photo_path } = (
    await kid.post('/photos', picture, { headers: { 'content-type': 'image/png' } })
  ).body;
  await Promise.all(Array.from({ length: 250 }, () => postEntry(kid, goalId, 1)));

  const file = join(useFolder(), 'new folder', 'monday.sqlite');
  let backup;
  void runMain(['backup', file], api.database.env).then((ended) => (backup = ended));
  while (!backup) expect((await postEntry(kid, goalId, 1)).status).toBe(201);
  expect(backup).toMatchObject({ status: 0 });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(readdirSync(join(file, '..'))).toEqual(['monday.sqlite']);

  const restored = await useTestApi();
  expect(await runMain(['restore', file], restored.database.env)).toMatchObject({ status: 0 });
  const sameKid = restored.withToken(kid.token);
  const entries = await restored.ctx.db.read.selectFrom('contributions').select('id').execute();
  expect(entries.length).toBeGreaterThanOrEqual(250);
  expect((await sameKid.get(`/goals/${goalId}`)).body.goal.total_cents).toBe(entries.length);
  const photo = await sameKid.get(photo_path);
  expect(photo).toMatchObject({ status: 200, bytes: (await kid.get(photo_path)).bytes });
});

test('every row of every table is copied, and never over existing accounts', async () => {
  const target = await useTestApi();
  const { ctx } = await buildDemo(target.ctx.config, target.ctx.clock);
  const DATA_DIR = useFolder();
  await sql`vacuum into ${sqliteFileIn(DATA_DIR)}`.execute(ctx.db.read);
  const copy = () =>
    target.ctx.db.engine === 'postgres'
      ? runMain(['copy-to-postgres'], { DATA_DIR, ...target.database.env })
      : runMain(['restore', sqliteFileIn(DATA_DIR)], target.database.env);

  expect(await copy()).toEqual({ status: 0, output: expect.stringMatching(/ \d+ rows/) });
  expect(await copy()).toEqual({
    status: 1,
    output: expect.stringMatching(/already has accounts/),
  });
  for (const { name } of await ctx.db.read.introspection.getTables()) {
    const rowsIn = async ({ read }) =>
      (await read.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
    expect(await rowsIn(target.ctx.db), name).toEqual(await rowsIn(ctx.db));
  }
});

test('a wrong file or a missing database is named, and nothing is overwritten', async () => {
  const folder = useFolder();
  const [notes, other] = ['notes.txt', 'other.sqlite'].map((name) => join(folder, name));
  writeFileSync(notes, 'Not a database at all');
  await openSqlite(other).close();
  const ends = await Promise.all(
    [
      ['backup', notes],
      ['backup', join(folder, 'new.sqlite')],
      ['restore', notes],
      ['restore', other],
      ['copy-to-postgres'],
      ['backup'],
    ].map((args) => runMain(args)),
  );
  expect(ends).toEqual(
    [
      /exists already/,
      /There is no database at/,
      /not a database/,
      /as a Kids Savings Goal database/,
      /Set DATABASE_URL/,
      /^Usage/,
    ].map((message) => ({ status: 1, output: expect.stringMatching(message) })),
  );
  expect(readdirSync(folder)).not.toContain('new.sqlite');
});
