import { expect, test } from 'vitest';

import { mailedCode } from '../testing/mailedCode';
import { useTestApi } from '../testing/useTestApi';

const basics = { display_name: ' Sam ', time_zone: 'America/Denver' };

async function signUp(api, profile) {
  const email = 'sam@example.test';
  const code = await mailedCode(api, email);
  return api.nobody.post('/auth/verify', { email, code, profile: { ...basics, ...profile } });
}

// The API's year is 2027.
test.each([
  ['kid', 2021, undefined, 'pending_approval'],
  ['kid', 2015, true, 'pending_approval'],
  ['kid', 2014, undefined, 'pending_approval'],
  ['kid', 2014, false, 'pending_approval'],
  ['kid', 2014, true, 'active'],
  ['kid', 2013, undefined, 'active'],
  ['kid', 2008, undefined, 'active'],
  ['member', 2008, undefined, 'active'],
])('a %s born in %i (birthday: %s) is %s', async (role, birth_year, had_birthday, status) => {
  const api = await useTestApi();
  const { user } = (await signUp(api, { role, birth_year, had_birthday })).body;
  expect(user).toMatchObject({ role, status, display_name: 'Sam', family_id: null });
  expect(user.birth_year).toBe(role === 'kid' ? birth_year : null);
  expect(user.link_code !== null).toBe(status === 'pending_approval');
});

test.each([
  ['kid', undefined],
  ['kid', 2022],
  ['kid', 2007],
  ['kid', 2030],
  ['member', undefined],
  ['member', 2009],
  ['member', 1066],
  ['parent', 2018],
])('a %s born in %s is refused', async (role, birth_year) => {
  const api = await useTestApi();
  const { status, body } = await signUp(api, { role, birth_year });
  expect([status, body.error.field]).toEqual([422, 'birth_year']);
  expect(await api.ctx.db.read.selectFrom('users').select('id').execute()).toEqual([]);
});

test('a birthday claimed at 12 does not count in the year of turning 13', async () => {
  const api = await useTestApi();
  await signUp(api, { role: 'kid', birth_year: 2015, had_birthday: true });
  const row = await api.ctx.db.read.selectFrom('users').select('had_birthday').executeTakeFirst();
  expect(row.had_birthday).toBe(0);
});

test('only a kid under 13 starts with no e-mail', async () => {
  const api = await useTestApi();
  const start = (birth_year) => api.nobody.post('/auth/kid-start', { ...basics, birth_year });
  const { body } = await start(2021);
  const me = (await api.withToken(body.token).get('/me')).body;
  expect(me.user).toMatchObject({ status: 'pending_approval', link_code: body.user.link_code });
  expect(me.stats).toMatchObject({ coins: 0, streak_days: 0 });
  expect((await start(2012)).status).toBe(422);
});
