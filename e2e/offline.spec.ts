import { DAY_MS } from '@ksg/core';

import { postEntry } from '../apps/api/src/testing/entries';
import { addFamily, addGoal } from '../apps/api/src/testing/records';
import { addSavings, button } from './support/entrySheet';
import { expect, test } from './support/test';

const picture = (page, percent) => page.getByRole('img', { name: `, ${percent}% saved` }).last();
const amounts = async (kid, id) =>
  (await kid.get(`/goals/${id}/contributions`)).body.contributions
    .filter((entry) => !entry.undone_at)
    .map((entry) => entry.amount_cents);

test.beforeEach(({ allowErrors }) => allowErrors(/ERR_INTERNET_DISCONNECTED|ERR_FAILED/));

test('check 9: an amount added offline is stored once on reconnecting', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  const id = await addGoal(api, kid);
  const page = await device({ as: kid, path: `/goal/${id}` });
  await expect(page.getByText('Nothing is recorded yet')).toBeVisible();
  await page.context().setOffline(true);

  await addSavings(page, '9');
  await button(page, 'Undo').click();
  await button(page, 'Add savings').click();
  await button(page, '2').click();
  await button(page, 'Save').dblclick();
  await expect(picture(page, 2)).toBeAttached();
  await expect(page.getByText('Waiting to send')).toHaveCount(1);
  expect(await amounts(kid, id)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  expect(await amounts(kid, id)).toEqual([200]);
  await expect(picture(page, 2)).toBeAttached();
});

test('an entry whose reply is lost counts once, also after a restart', async ({ api, device }) => {
  const { kid, parent } = await addFamily(api);
  const id = await addGoal(api, kid);
  const page = await device({ as: kid });
  await page.route(`${api.origin}/contributions`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await addSavings(page, '20', 'Add savings to Bike');
  await expect(page.getByText('1 entry is waiting')).toBeVisible();
  await postEntry(parent, id, 100, { kind: 'gift' });

  await page.reload();
  await expect(picture(page, 21)).toBeVisible();
  await expect(page.getByText('1 entry is waiting')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText('1 entry is waiting')).toBeHidden();
  await expect(picture(page, 21)).toBeVisible();
  expect(await amounts(kid, id)).toEqual([100, 2000]);
});

test('the app restarts, saves and celebrates with no network', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  const id = await addGoal(api, kid);
  await postEntry(kid, id, 4000, { note: 'Lemonade stand' });
  const first = await device({ as: kid, path: `/goal/${id}`, serviceWorkers: 'allow' });
  await expect(first.getByText('Lemonade stand')).toBeAttached();
  await first.goto('/app/home');
  await expect(picture(first, 40)).toBeVisible();
  await first.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });
  const context = first.context();
  await context.setOffline(true);
  await addSavings(first, '10', 'Add savings to Bike');
  await expect(picture(first, 50)).toBeVisible();
  await first.close();

  const page = await context.newPage();
  await page.goto('/app/');
  await expect(picture(page, 50)).toBeVisible();
  await page.goto(`/app/goal/${id}`);
  await expect(page.getByTestId('entry')).toContainText(['Waiting to send', 'Lemonade stand']);
  await addSavings(page, '50');
  await expect(page.getByText('Any badge comes with it')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Bronze badge' })).toBeVisible();
  expect(await amounts(kid, id)).toEqual([5000, 1000, 4000]);
});

test('an entry whose goal was deleted moves to another goal', async ({
  api,
  device,
  allowErrors,
}) => {
  allowErrors(/status of 404/);
  const { kid } = await addFamily(api);
  const [bike, skates] = [await addGoal(api, kid), await addGoal(api, kid, { name: 'Skates' })];
  const page = await device({ as: kid });
  await page.route(`${api.origin}/contributions`, (route) => route.abort());
  await addSavings(page, '3', 'Add savings to Bike');
  await kid.delete(`/goals/${bike}`);
  await button(page, 'Dismiss').click();
  await page.unrouteAll();

  await page.getByText('The goal is gone').click();
  await button(page, 'Choose another goal').click();
  await page.getByRole('dialog').getByText('Skates').click();
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await amounts(kid, skates)).toEqual([300]);
});

test('entries outlast a 401, and say so where the person signs in', async ({
  api,
  device,
  allowErrors,
}) => {
  allowErrors(/status of 401/);
  const { kid } = await addFamily(api);
  const id = await addGoal(api, kid);
  const page = await device({ as: kid });
  await page.route(`${api.origin}/contributions`, (route) => route.abort());
  await addSavings(page, '3', 'Add savings to Bike');
  const signedIn = await page.evaluate(() => Object.entries(localStorage));

  api.state.now += 91 * DAY_MS;
  await page.unrouteAll();
  await expect(page.getByText('1 entry is waiting on this device')).toBeVisible();

  api.state.now -= 91 * DAY_MS;
  await page.evaluate((items) => items.forEach((item) => localStorage.setItem(...item)), signedIn);
  await page.goto('/app/');
  await expect.poll(() => amounts(kid, id)).toEqual([300]);
});

test('a second tab waits, and takes over when the first closes', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  await addGoal(api, kid);
  const first = await device({ as: kid });
  await expect(picture(first, 0)).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/app/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();

  await first.close();
  await second.route(`${api.origin}/contributions`, (route) => route.abort());
  await addSavings(second, '5', 'Add savings to Bike');
  await expect(picture(second, 5)).toBeVisible();
});
