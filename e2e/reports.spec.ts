import { postEntry } from '../apps/api/src/testing/entries';
import { addFamily, addGoal } from '../apps/api/src/testing/records';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;

test('check 11: Monday’s report shows 3 saves, the 50% milestone and 3 starters', async ({
  api,
  device,
  travel,
}) => {
  const { kid, parent } = await addFamily(api);
  const goalId = await addGoal(api, kid);
  for (const cents of [2000, 2000, 1500]) await postEntry(kid, goalId, cents);
  const page = await device({ as: parent, path: '/reports' });
  await expect(page.getByText('No report yet')).toBeVisible();

  await travel(5 * DAY_MS);
  await api.runJobs();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ava’s week, May 31 to Jun 6' })).toBeVisible();
  await expect(page.getByText('3 saves')).toBeVisible();
  await expect(page.getByText('50% milestone')).toBeVisible();
  const [{ starters }] = (await parent.get(`/reports?kid_id=${kid.id}`)).body.reports;
  expect(starters).toHaveLength(3);
  for (const starter of starters) await expect(page.getByText(starter)).toBeVisible();

  await travel(7 * DAY_MS);
  await api.runJobs();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ava’s week, Jun 7 to Jun 13' })).toBeVisible();
  await page.getByRole('button', { name: 'May 31 to Jun 6' }).click();
  await expect(page.getByText(starters[0])).toBeVisible();

  await page.getByRole('radio', { name: 'Ben' }).click();
  await expect(page.getByRole('heading', { name: 'Ben’s week, Jun 7 to Jun 13' })).toBeVisible();
  await expect(page.getByText('No saves', { exact: true })).toBeVisible();
});
