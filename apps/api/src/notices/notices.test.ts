import { expect, test } from 'vitest';

import { postEntry } from '../testing/entries';
import { addFamily, addPerson } from '../testing/records';
import { useBike } from '../testing/useBike';

const listed = async (parent) => (await parent.get('/notices')).body.notices;

test('notices come newest first, and only to the child’s parents', async () => {
  const { api, kid, parent, goalId } = await useBike();
  await postEntry(kid, goalId, 500);
  api.state.now += 1000;
  await postEntry(kid, goalId, 9500);

  expect(await listed(parent)).toMatchObject([
    { kind: 'reached', goal_id: goalId },
    { text: 'Ava added $95.00 to Bike' },
    { text: 'Ava added $5.00 to Bike', read_at: null },
  ]);
  expect(await listed((await addFamily(api)).parent)).toEqual([]);
});

test('each parent has their own unread marks', async () => {
  const { api, id, kid, parent, goalId } = await useBike();
  const second = await addPerson(api, 'parent', 'Sam', { family_id: id });
  await postEntry(kid, goalId, 500);
  const ids = [...(await listed(parent)), ...(await listed(second))].map((notice) => notice.id);

  await parent.post('/notices/read', { ids });

  expect(await listed(parent)).toMatchObject([{ read_at: expect.any(String) }]);
  expect(await listed(second)).toMatchObject([{ read_at: null }]);
});
