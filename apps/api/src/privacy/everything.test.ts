import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS } from '@ksg/core';
import { LESSONS } from '@ksg/lessons';
import { expect, test } from 'vitest';

import { storePhoto } from '../photos/queries';
import { postEntry } from '../testing/entries';
import { tableNames, tablesHolding } from '../testing/everyTable';
import { addFamily, addGoal, addGoalMember, addPerson } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';
import { EXPORTED, LEFT_OUT } from './exportAccount';

const PHOTO = Buffer.from('pixels of a face '.repeat(1000));

async function addPaperwork(tx, kid, parent) {
  const created_at = '2027-06-02T16:00:00.000Z';
  const insert = (table, row) =>
    tx
      .insertInto(table)
      .values({ id: table, ...row })
      .execute();
  const made = { client_id: 'first', created_at };
  const owed = { ...made, family_id: kid.family_id, kid_id: kid.id, amount_cents: 500 };
  const day = '2027-07-01';
  await insert('allowances', {
    ...owed,
    cadence: 'weekly',
    first_due: day,
    next_due: day,
    active: 1,
  });
  await insert('allowance_logs', {
    allowance_id: 'allowances',
    due_date: '2027-06-01',
    amount_cents: 500,
  });
  await insert('weekly_reports', {
    kid_id: kid.id,
    week_start: '2027-05-24',
    save_count: 0,
    furthest_milestone: 0,
    starters: '[]',
    goal_tallies: '{}',
  });
  await insert('promises', {
    ...owed,
    parent_id: parent.id,
    description: 'Tripod',
    status: 'open',
  });
  await insert('support_messages', {
    ...made,
    user_id: kid.id,
    subject: 'Hi',
    message: 'Zephyrine here',
  });
}

/** A teen who has used every part of the app, beside a sibling who stays. */
async function setUp() {
  const api = await useTestApi();
  const { id: family_id, parent, sibling } = await addFamily(api);
  const kid = await addPerson(api, 'kid', 'Zephyrine', { family_id });
  const own = await addGoal(api, kid, { name: 'Telescope' });
  const tent = await addGoal(api, sibling, { type: 'group', name: 'Tent' });
  await addGoalMember(api, tent, kid);
  await postEntry(kid, own, 9000, { note: 'from walking dogs' });
  await postEntry(parent, own, 1000, { kind: 'gift' });
  await postEntry(kid, tent, 700, { note: 'from raking leaves' });
  await postEntry(sibling, tent, 300, { note: 'tooth fairy' });
  const lesson = LESSONS.find(({ band }) => band === '14-18');
  await parent.post('/assignments', { kid_id: kid.id, lesson_ids: [lesson.id] });
  await kid.post(`/lessons/${lesson.id}/complete`, { client_id: randomUUID() });
  api.state.now += 7 * DAY_MS;
  await api.runJobs();
  const jpegs = { card_jpeg: PHOTO, full_jpeg: PHOTO };
  await api.ctx.db.write((tx) => storePhoto(tx, kid.id, jpegs, api.state.now));
  await api.ctx.db.write((tx) => addPaperwork(tx, kid, parent));
  const traces = [kid.id, own, 'Tripod', 'Zephyrine', 'Telescope', 'walking dogs', 'raking leaves'];
  return { api, parent, sibling, kid, tent, traces };
}

test('every table is exported or deliberately left out', async () => {
  const listed = [...Object.keys(EXPORTED), ...Object.keys(LEFT_OUT)];
  expect(listed.sort()).toEqual((await tableNames(await useTestApi())).sort());
});

test('the export has rows from every table that names the child, and no secret', async () => {
  const { api, parent, kid } = await setUp();
  const { body, bytes } = await parent.get(`/export?user_id=${kid.id}`);
  const naming = (await tablesHolding(api, [kid.id])).filter((table) => !(table in LEFT_OUT));
  expect(naming.filter((table) => body.records[table].length === 0)).toEqual([]);
  expect(body.records.allowance_logs).toHaveLength(1);
  expect(body.records.contributions).toHaveLength(3);
  expect(Buffer.from(body.records.photos[0].jpeg_base64, 'base64').equals(PHOTO)).toBe(true);
  expect(bytes.toString()).not.toMatch(/tooth fairy|token_hash|"link_code"/);
});

test('after a deletion nothing of the person is found, and the family’s records are whole', async () => {
  const { api, parent, sibling, kid, tent, traces } = await setUp();
  const before = (await sibling.get('/export')).body.records;
  expect(await tablesHolding(api, traces)).toEqual(
    expect.arrayContaining([
      'goals',
      'notices',
      'lesson_completions',
      'lesson_assignments',
      'weekly_reports',
    ]),
  );
  await parent.post('/deletion', { user_id: kid.id });
  await api.runJobs();

  expect(await tablesHolding(api, traces)).toEqual([]);
  const after = (await sibling.get('/export')).body.records;
  expect(after).toMatchObject({
    ...before,
    contributions: before.contributions.map((entry) =>
      entry.user_id === kid.id ? { ...entry, user_id: null, note: null } : entry,
    ),
  });
  expect(JSON.stringify((await sibling.get(`/goals/${tent}/contributions`)).body)).toContain(
    'Former member',
  );
});

test('the database’s files, its log included, keep no trace', async () => {
  const { api, kid, traces } = await setUp();
  const folder = api.database.env.DATA_DIR;
  // PostgreSQL's files are its server's own.
  const files = () => (folder ? readdirSync(folder).map((f) => readFileSync(join(folder, f))) : []);
  const found = () =>
    [...traces, 'pixels of a face'].filter((text) => files().some((file) => file.includes(text)));
  expect(found()).toHaveLength(folder ? traces.length + 1 : 0);
  await kid.post('/deletion', {});
  await api.runJobs();
  expect(found()).toEqual([]);
});
