import { expect, test } from './support/test';

test('the bare address opens the app', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveURL(/\/app\/./);
  await expect(page.getByRole('button').first()).toBeVisible();
});
