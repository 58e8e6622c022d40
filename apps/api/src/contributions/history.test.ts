import { HOUR_MS, instantOf } from '@ksg/core';
import { expect, test } from 'vitest';

import { postEntry } from '../testing/entries';
import { addGoal, addGoalMember, addPerson } from '../testing/records';
import { useBike } from '../testing/useBike';

test('pages run newest first, and skip or repeat nothing while entries arrive', async () => {
  const { api, kid, goalId } = await useBike();
  const earlier = { occurred_at: instantOf(api.state.now) };
  api.state.now += HOUR_MS;
  for (const cents of [3, 4, 5, 6]) await postEntry(kid, goalId, cents);
  for (const cents of [1, 2]) await postEntry(kid, goalId, cents, earlier);

  const pages = [];
  let cursor = '';
  do {
    const { body } = await kid.get(`/goals/${goalId}/contributions?limit=3&cursor=${cursor}`);
    pages.push(body.contributions.map((entry) => entry.amount_cents));
    cursor = body.next_cursor;
    await postEntry(kid, goalId, 99);
  } while (cursor);
  expect(pages).toEqual([
    [6, 5, 4],
    [3, 2, 1],
  ]);
});

test.each(['limit=0', 'limit=201', 'cursor=yesterday'])('%s is refused', async (query) => {
  const { kid, goalId } = await useBike();
  const { status, body } = await kid.get(`/goals/${goalId}/contributions?${query}`);
  expect([status, body.error.field]).toEqual([422, query.split('=')[0]]);
});

test('an outsider sees first names and only their own notes', async () => {
  const { api, id: family_id, kid } = await useBike();
  const groupId = await addGoal(api, kid, { type: 'group' });
  const brother = await addPerson(api, 'kid', 'Cal Rivera', { family_id });
  const neighbor = await addPerson(api, 'member', 'Jo Park');
  for (const person of [brother, neighbor]) {
    await addGoalMember(api, groupId, person);
    await postEntry(person, groupId, 500, { note: 'Private' });
  }
  const seenBy = async (person) =>
    (await person.get(`/goals/${groupId}/contributions`)).body.contributions.map((entry) => [
      entry.display_name,
      entry.note,
    ]);

  expect(await seenBy(neighbor)).toEqual([
    ['Jo Park', 'Private'],
    ['Cal', null],
  ]);
  await api.ctx.db.write((tx) => tx.deleteFrom('users').where('id', '=', neighbor.id).execute());
  expect(await seenBy(kid)).toEqual([
    ['Former member', null],
    ['Cal Rivera', 'Private'],
  ]);
});
