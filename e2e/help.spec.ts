import { addFamily } from '../apps/api/src/testing/records';
import { button } from './support/entrySheet';
import { expect, test } from './support/test';

test('a parent reads a guide and writes to support', async ({ api, device }) => {
  const { parent } = await addFamily(api);
  const page = await device({ as: parent, path: '/help' });
  await button(page, 'Link a child').click();
  await expect(page.getByText('A code lasts 48 hours.')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Contact support').click();
  await page.getByLabel('Subject').fill('Codes');
  await page.getByLabel('Message').fill('Where is mine?');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Send').click();
  await expect(page.getByText('We have your message.')).toBeVisible();
  await expect.poll(() => api.mails.at(-1)?.text).toContain('Where is mine?');
});

test('the privacy page needs no sign-in', async ({ device }) => {
  const page = await device({ path: '/privacy' });
  await expect(page.getByRole('heading', { name: 'For how long' })).toBeVisible();
});
