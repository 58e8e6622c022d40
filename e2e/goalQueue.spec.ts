import { addFamily, addGoal } from '../apps/api/src/testing/records';
import { expect, test } from './support/test';

const goalOf = async (kid, id) => (await kid.get(`/goals/${id}`)).body.goal;

async function queueTwoDollarsForBike(device, kid) {
  const page = await device({ as: kid });
  await page.getByRole('button', { name: 'Add savings to Bike' }).click();
  await page.getByLabel('Amount').fill('2');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Bike, \$2\.00 \// })).toBeVisible();
  return page;
}

test.beforeEach(({ allowErrors }) => allowErrors(/ERR_INTERNET_DISCONNECTED/, /status of 404/));

test('a queued entry reaches a goal that was archived on another device', async ({
  api,
  device,
}) => {
  const { kid } = await addFamily(api);
  const bike = await addGoal(api, kid);
  const page = await queueTwoDollarsForBike(device, kid);
  await kid.patch(`/goals/${bike}`, { status: 'archived' });
  await page.context().setOffline(false);

  await expect.poll(() => goalOf(kid, bike)).toMatchObject({ status: 'archived', own_cents: 200 });
  await page.goto('/app/shelf');
  await expect(page.getByRole('button', { name: /^Bike, \$2\.00 \/ .*Archived/ })).toBeVisible();
});

test('a queued entry outlives its deleted goal, and moves to another', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  const tent = await addGoal(api, kid, { name: 'Tent' });
  const bike = await addGoal(api, kid);
  const page = await queueTwoDollarsForBike(device, kid);
  await kid.delete(`/goals/${bike}`);
  await page.context().setOffline(false);

  await page.goto('/app/waiting-entries');
  await expect(page.getByText('Put aside for Bike')).toBeVisible();
  await page.getByRole('button', { name: 'Choose another goal' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /Tent/ }).click();
  await expect.poll(() => goalOf(kid, tent)).toMatchObject({ own_cents: 200 });
});
