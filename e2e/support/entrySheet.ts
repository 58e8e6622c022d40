import type { Locator, Page } from '@playwright/test';

/** The button with exactly this name on the screen in front. */
export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true }).last();

/** Opens the sheet with the button named `opener`, types an amount and saves it. */
export async function addSavings(
  page: Page,
  amount: string,
  opener: string = 'Add savings',
): Promise<void> {
  await button(page, opener).click();
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await button(page, 'Save').click();
}
