import { readFileSync } from 'node:fs';

import { tablesHolding } from '../apps/api/src/testing/everyTable';
import { addFamily, addGoal } from '../apps/api/src/testing/records';
import { button, field } from './support/gettingIn';
import { expect, test } from './support/test';

test('a parent keeps a child’s account, downloads it, and then leaves', async ({ api, device }) => {
  const { parent, kid, sibling } = await addFamily(api);
  await addGoal(api, sibling, { name: 'Telescope' });
  const child = await device({ as: sibling, path: '/account' });
  await button(child, 'Delete my account').click();
  await field(child, 'Type “DELETE” to confirm').fill('delete ');
  await button(child, 'Ask to delete').click();
  await expect(child.getByText(/It will be erased on .*Jun.* 9/)).toBeVisible();
  await child.close();

  const page = await device({ as: parent, path: '/account' });
  await button(page, 'Keep Ben’s account').click();
  await expect(page.getByText('Ben asked to delete this account')).toBeHidden();
  const download = page.waitForEvent('download');
  await button(page, /^Download Ben’s records/).click();
  const file = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  expect(file.records.goals).toMatchObject([{ name: 'Telescope' }]);

  await button(page, 'Delete my account').click();
  await expect(page.getByText('Deleted with you: Ben')).toBeVisible();
  await expect(page.getByText('Unlinked: Ava')).toBeVisible();
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await field(page, 'Type “DELETE” to confirm').fill('DELETE');
  await button(page, 'Delete for good').click();
  await expect(button(page, "I'm a kid")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(parent.id);

  await api.runJobs();
  expect(await tablesHolding(api, [parent.id, sibling.id, 'Telescope'])).toEqual([]);
  expect((await kid.get('/me')).status).toBe(200);
});
