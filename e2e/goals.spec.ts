import { HOUR_MS } from '@ksg/core';

import { addFamily, addGoal } from '../apps/api/src/testing/records';
import { postEntry } from '../apps/api/src/testing/entries';
import { fillGoal, GOAL_SCREEN, saveGoal } from './support/goalForm';
import { expect, test } from './support/test';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const goalsOf = async (person) => (await person.get('/goals')).body.goals;

async function chooseFromMenu(page, action) {
  await button(page, 'More').click();
  await button(page, action).click();
}

test('acceptance 1: a $120 bike in 30 days shows at 0% with its plan', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  const page = await device({ as: kid });
  await button(page, 'Make your first goal').click();
  await fillGoal(page, 'Bike', '120');
  await page.getByLabel('Target date').fill('2027-07-02');
  for (const amount of ['$4.00/day', '$24.00/week', '$120.00/month']) {
    await expect(shown(page, amount)).toBeVisible();
  }
  await saveGoal(page);

  await expect(page).toHaveURL(GOAL_SCREEN);
  for (const [name, amount] of [
    ['Week', '$24.00/week'],
    ['Month', '$120.00/month'],
    ['Day', '$4.00/day'],
  ]) {
    await page.getByRole('radio', { name, exact: true }).click();
    await expect(shown(page, amount)).toBeVisible();
  }

  await button(page, 'Back').click();
  const card = page.getByRole('button', { name: /^Bike, / });
  await expect(card).toHaveCount(1);
  await expect(card.getByText('0%', { exact: true })).toBeVisible();
  await page.reload();
  await expect(card).toContainText('$4.00/day');
});

test('a starter idea is a goal in two taps', async ({ api, device }) => {
  const { sibling } = await addFamily(api);
  const page = await device({ as: sibling });
  await page.getByRole('button', { name: /Toy robot/ }).click();
  await saveGoal(page);
  await expect(shown(page, '$1.50 more to see the next piece')).toBeVisible();
  expect(await goalsOf(sibling)).toMatchObject([{ name: 'Toy robot', illustration: 'toy' }]);
});

test('"I can save $5 a week" picks the date, and a double tap makes one goal', async ({
  api,
  device,
}) => {
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: '/goal/new' });
  await fillGoal(page, 'Bike', '$120');
  await button(page, 'Start from what I can save').click();
  await page.getByLabel('I can save').fill('5');
  await expect(page.getByLabel('Target date')).toHaveValue('2027-11-17');
  await button(page, 'Save goal').dblclick();
  await expect(page).toHaveURL(GOAL_SCREEN);
  expect(await goalsOf(kid)).toMatchObject([{ plan: { week_cents: 500 } }]);
});

test('after a lost reply and a restart, the draft changes the goal that was stored', async ({
  api,
  device,
  allowErrors,
}) => {
  allowErrors(/ERR_FAILED/);
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: '/goal/new' });
  await fillGoal(page, 'Bike', '120');
  await page.route('**/goals', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await saveGoal(page);
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await goalsOf(kid)).toHaveLength(1);

  await page.reload();
  await expect(page.getByLabel('Goal name')).toHaveValue('Bike');
  await fillGoal(page, 'Red bike', '150');
  await page.getByRole('radio', { name: 'Group goal' }).click();
  await saveGoal(page);
  await expect(page).toHaveURL(GOAL_SCREEN);
  expect(await goalsOf(kid)).toMatchObject([
    { name: 'Red bike', target_cents: 15_000, type: 'group' },
  ]);

  await page.goto('/app/goal/new');
  await expect(page.getByLabel('Goal name')).toHaveValue('');
});

test('the plan turns at midnight, and a passed date leads to the picker', async ({
  api,
  device,
  travel,
}) => {
  const { kid } = await addFamily(api);
  const id = await addGoal(api, kid, { target_date: '2027-06-04' });
  // A minute before midnight.
  await travel(12 * HOUR_MS - 60_000);
  const page = await device({ as: kid, path: `/goal/${id}` });
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(shown(page, '$50.00/day')).toBeVisible();
  await page.context().route('**/goals/**', () => undefined);
  await page.clock.fastForward(60_000);
  await expect(shown(page, '$100.00/day')).toBeVisible();
  await page.context().unrouteAll();

  await travel(49 * HOUR_MS);
  await page.clock.fastForward(60_000);
  await button(page, 'Date passed — pick a new date').click();
  await expect(page.getByLabel('Target date')).toBeFocused();
  await page.getByLabel('Target date').fill('2027-06-15');
  await saveGoal(page);
  await expect(shown(page, '$10.00/day')).toBeVisible();
});

test('a goal is edited, archived, restored from the shelf and deleted', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  await postEntry(kid, await addGoal(api, kid), 4000);
  const page = await device({ as: kid });
  await page.getByRole('button', { name: /^Bike, / }).click();

  await chooseFromMenu(page, 'Edit goal');
  await fillGoal(page, 'BMX', '40');
  await saveGoal(page);
  await expect(page.getByRole('alert')).toHaveText(/above the \$40\.00 saved/);
  await page.getByLabel('Target amount').fill('80');
  await saveGoal(page);
  await expect(page.getByRole('img', { name: /BMX, step 5 of 10, 50%/ })).toBeVisible();

  await chooseFromMenu(page, 'Archive');
  await button(page, 'Archive goal').click();
  await expect(button(page, 'Restore goal')).toBeVisible();
  await page.goto('/app/shelf');
  await page.getByRole('button', { name: /^BMX, .*Archived/ }).click();
  await button(page, 'Restore goal').click();
  await expect(button(page, 'Add savings')).toBeVisible();

  await chooseFromMenu(page, 'Delete');
  await expect(page.getByText(/its history of \$40\.00 will be gone for good/)).toBeVisible();
  await button(page, 'Delete goal').click();
  await expect(page.getByText('Room for your first win')).toBeVisible();
  expect(await goalsOf(kid)).toEqual([]);
});

test('a parent sees a child’s goal, and can only add a gift', async ({ api, device }) => {
  const { kid, parent } = await addFamily(api);
  const page = await device({ as: parent, path: `/goal/${await addGoal(api, kid)}/edit` });
  await expect(shown(page, 'Saved by Ava')).toBeVisible();
  await expect(button(page, 'Record a gift')).toBeVisible();
  await expect(button(page, 'More')).toHaveCount(0);
});
