import { addFamily } from '../apps/api/src/testing/records';
import { button } from './support/entrySheet';
import { expect, test } from './support/test';

test('a parent tracks an allowance and a promise until nothing is owed', async ({
  api,
  device,
}) => {
  const { parent } = await addFamily(api);
  const page = await device({ as: parent, path: '/allowance' });
  const owed = page.getByText('Still owed to').locator('..');

  await button(page, 'Add an allowance').click();
  await page.getByLabel('Amount').fill('5');
  await button(page, 'Save allowance').click();
  await expect(page.getByText('Next due Jun 9')).toBeVisible();

  await button(page, 'Add a promise').click();
  await page.getByLabel('Amount').fill('12.50');
  await button(page, 'Save promise').click();
  await expect(page.getByText('The promise can’t be empty.')).toBeVisible();
  await page.getByLabel('What is it for?').fill('Mowing');
  await button(page, 'Save promise').click();
  await expect(owed).toContainText('$17.50');

  await page.getByRole('checkbox', { name: 'Jun 2' }).click();
  await expect(owed).toContainText('$12.50');
  await button(page, 'Change Mowing').click();
  await page.getByText('Mark kept').click();
  await expect(owed).toContainText('$0.00');
});
