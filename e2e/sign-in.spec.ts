import { addFamily } from '../apps/api/src/testing/records';
import {
  askForCode,
  button,
  field,
  giveBirthYear,
  giveName,
  proveEmail,
  shownCode,
  tab,
} from './support/gettingIn';
import { expect, test } from './support/test';

// The API answers a new address with 422 until it has a name.
test.beforeEach(({ allowErrors }) => allowErrors(/status of 422/));

test('acceptance 2: a nine-year-old waits until a parent approves on another device', async ({
  api,
  device,
}) => {
  const kid = await device();
  await button(kid, "I'm a kid").click();
  await giveBirthYear(kid, 2018);
  await button(kid, 'Use my e-mail instead').click();
  await proveEmail(kid, api, 'cleo@example.test');
  await giveName(kid, 'Cleo');
  const code = await shownCode(kid);
  await kid.goto('/app/home');
  await expect(kid.getByRole('heading', { name: 'Show this to a parent.' })).toBeVisible();

  const parent = await device();
  await button(parent, "I'm a parent").click();
  await proveEmail(parent, api, ' Dana@Example.test ');
  await giveName(parent, 'Dana');
  await tab(parent, 'Settings').click();
  await button(parent, /^Kids and parents/).click();
  await button(parent, 'Link a child').click();
  await field(parent, 'Link code').fill(`${code.slice(0, 3)} - ${code.slice(3)}`.toLowerCase());
  await expect(parent.getByText('Ages 6–9')).toBeVisible();
  await expect(parent.getByText('What we store')).toBeVisible();
  await button(parent, 'Approve').click();

  await expect(button(parent, /^Cleo/)).toBeVisible();
  await expect(kid.getByText('Make your first goal')).toBeVisible();
});

test('a teen gets past a wrong code, stays signed in, and signs out leaving nothing', async ({
  api,
  device,
}) => {
  const page = await device();
  await button(page, "I'm a kid").click();
  await field(page, 'Birth year').fill('2014');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Continue').click();
  const code = await askForCode(page, api, 'theo@example.test');
  await field(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await field(page, '6-digit code').fill(code);
  await giveName(page, 'Theo');

  await tab(page, 'Me').click();
  await page.reload();
  await expect(button(page, /^Theo/)).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect(button(page, "I'm a kid")).toBeVisible();
  await expect.poll(() => api.ctx.db.read.selectFrom('sessions').selectAll().execute()).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Theo|token\./);
});

test('a refused token returns to sign-in', async ({ api, device, allowErrors }) => {
  allowErrors(/status of 401/);
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: '/me' });
  await button(page, /^Ava/).click();
  await kid.post('/auth/sign-out');
  await button(page, 'Save').click();
  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect(button(page, "I'm a kid")).toBeVisible();
});

test('a failed save keeps the value, and Retry finishes it', async ({
  api,
  device,
  allowErrors,
}) => {
  allowErrors(/ERR_INTERNET_DISCONNECTED/);
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: '/me' });
  await button(page, /^Ava/).click();
  await field(page, 'First name').fill('Avery');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(field(page, 'First name')).toHaveValue('Avery');
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expect(button(page, /^Avery/)).toBeVisible();
});

test('a parent’s account is not opened from “I’m a kid”', async ({ api, device, allowErrors }) => {
  allowErrors(/status of 409/);
  const { parent } = await addFamily(api);
  const page = await device();
  await button(page, "I'm a kid").click();
  await giveBirthYear(page, 2012);
  await proveEmail(page, api, parent.email);
  await expect(page.getByText('This is a parent’s account')).toBeVisible();
  await button(page, 'Back to the start').click();
  await expect(button(page, "I'm a parent")).toBeVisible();
});

test('each role reaches only its own screens, and a link survives a reload', async ({
  api,
  device,
}) => {
  const { kid, parent } = await addFamily(api);
  await expect(await device({ as: kid, path: '/family' })).toHaveURL(/\/app\/home$/);
  await expect(await device({ path: '/family' })).toHaveURL(/\/app\/welcome$/);
  await expect(await device({ as: parent, path: '/welcome' })).toHaveURL(/\/app\/portal$/);
  await expect(button(await device({ as: parent, path: '/family' }), /^Ben/)).toBeVisible();
  await expect(
    (await device({ path: '/no-such' })).getByText('There’s nothing here'),
  ).toBeVisible();
});

test('a waiting kid starts with no e-mail, renews the code and deletes the account', async ({
  api,
  device,
  allowErrors,
}) => {
  allowErrors(/status of 401/);
  const page = await device();
  await button(page, "I'm a kid").click();
  await giveBirthYear(page, 2020);
  await giveName(page, 'Eli');
  const first = await shownCode(page);
  await button(page, 'Get a new code').click();
  await expect(page.getByTestId('code')).not.toHaveText(first);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(button(page, "I'm a kid")).toBeVisible();
  expect(await api.ctx.db.read.selectFrom('users').selectAll().execute()).toEqual([]);
});
