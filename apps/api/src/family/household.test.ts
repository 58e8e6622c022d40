import { DAY_MS, HOUR_MS } from '@ksg/core';
import { expect, test, vi } from 'vitest';

import { mailedCode } from '../testing/mailedCode';
import { addFamily, addPerson } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

async function newParent(api, display_name = 'Lee') {
  const email = `${display_name}@example.test`;
  const profile = { role: 'parent', display_name, time_zone: 'America/Denver' };
  const code = await mailedCode(api, email);
  const { token, user } = (await api.nobody.post('/auth/verify', { email, code, profile })).body;
  return { ...user, ...api.withToken(token) };
}

const invite = async (parent) => ({ code: (await parent.post('/family/parent-code')).body.code });
const signInCode = async (parent, kid) => ({
  code: (await parent.post(`/family/kids/${kid.id}/sign-in-code`)).body.code,
});

test('the family lists its active parents and kids', async () => {
  const api = await useTestApi();
  const { id, parent, kid, sibling } = await addFamily(api);
  await addPerson(api, 'kid', 'Gone', { family_id: id, status: 'deleted' });
  expect((await parent.get('/family')).body).toEqual({
    parents: [{ id: parent.id, display_name: 'Dana' }],
    kids: [
      { id: kid.id, display_name: 'Ava', birth_year: 2013, band: '14-18', under_13: false },
      { id: sibling.id, display_name: 'Ben', birth_year: 2018, band: '6-9', under_13: true },
    ],
  });
});

test('a second parent joins once with a code, has equal rights, and the first is told', async () => {
  const api = await useTestApi();
  const { id, parent, kid } = await addFamily(api);
  const [lee, late] = [await newParent(api), await newParent(api, 'Late')];
  const code = await invite(parent);
  expect((await lee.post('/family/join', code)).body.parents).toHaveLength(2);
  expect((await lee.get('/me')).body.family.id).toBe(id);
  expect((await lee.post(`/family/kids/${kid.id}/sign-in-code`)).status).toBe(200);
  expect((await late.post('/family/join', code)).status).toBe(404);
  await vi.waitFor(() => expect(api.mails.at(-1).to).toBe(parent.email));
  const families = await api.ctx.db.read.selectFrom('families').select('id').execute();
  expect(families).not.toContainEqual({ id: lee.family_id });
});

test('a parent code lasts 48 hours, and its maker cannot use it up', async () => {
  const api = await useTestApi();
  const [dana, lee] = [await newParent(api, 'Dana'), await newParent(api)];
  const old = await invite(dana);
  api.state.now += 48 * HOUR_MS;
  expect((await lee.post('/family/join', old)).status).toBe(404);
  const code = await invite(dana);
  expect((await dana.post('/family/join', code)).body.error.code).toBe('own_code');
  expect((await lee.post('/family/join', code)).status).toBe(200);
});

test('a joining parent brings a bought plan, and not their old invite or free month', async () => {
  const api = await useTestApi();
  const { parent } = await addFamily(api, { plan_status: 'expired' });
  const [lee, payer, guest] = [
    await newParent(api),
    await newParent(api, 'Pat'),
    await newParent(api, 'Gus'),
  ];
  const oldInvite = await invite(lee);
  await lee.post('/family/join', await invite(parent));
  expect((await parent.get('/me')).body.family.plan_status).toBe('expired');
  expect((await guest.post('/family/join', oldInvite)).status).toBe(404);

  await api.ctx.db.write((tx) =>
    tx
      .updateTable('families')
      .set({ plan_status: 'active' })
      .where('id', '=', payer.family_id)
      .execute(),
  );
  await payer.post('/family/join', await invite(parent));
  expect((await parent.get('/me')).body.family.plan_status).toBe('active');
});

test('a sign-in code works once, for an hour, and no other code signs anyone in', async () => {
  const api = await useTestApi();
  const { parent, sibling } = await addFamily(api);
  const enter = (code) => api.nobody.post('/auth/kid-code', code);
  const code = await signInCode(parent, sibling);
  const { token } = (await enter(code)).body;
  expect((await api.withToken(token).get('/me')).body.user.id).toBe(sibling.id);
  expect((await enter(code)).status).toBe(422);
  expect((await enter(await invite(parent))).status).toBe(422);

  const stale = await signInCode(parent, sibling);
  api.state.now += HOUR_MS;
  expect((await enter(stale)).status).toBe(422);
});

test('guessing sign-in codes is limited by address', async () => {
  const api = await useTestApi();
  const guess = (remoteAddress) =>
    api.nobody.post('/auth/kid-code', { code: 'AAAAAA' }, { remoteAddress });
  for (let i = 0; i < 100; i++) await guess('10.0.0.1');
  expect([(await guess('10.0.0.1')).status, (await guess('10.0.0.2')).status]).toEqual([429, 422]);
});

test('a parent signs one child out of a lost device, and ends their unused code', async () => {
  const api = await useTestApi();
  const { parent, kid, sibling } = await addFamily(api);
  const code = await signInCode(parent, sibling);
  await parent.post(`/family/kids/${sibling.id}/sign-out`);
  expect([(await sibling.get('/me')).status, (await kid.get('/me')).status]).toEqual([401, 200]);
  expect((await api.nobody.post('/auth/kid-code', code)).status).toBe(422);
});

test('a parent sets the family’s time zone, and a relative their own', async () => {
  const api = await useTestApi();
  const { parent, kid } = await addFamily(api);
  const grandma = await addPerson(api, 'member', 'Grandma');
  expect((await kid.patch('/me', { time_zone: 'Asia/Tokyo' })).status).toBe(409);
  expect((await parent.patch('/me', { time_zone: 'Mars/Olympus' })).status).toBe(422);
  await parent.patch('/me', { time_zone: 'America/Phoenix' });
  await grandma.patch('/me', { time_zone: 'Pacific/Honolulu' });
  expect((await kid.get('/me')).body.user.time_zone).toBe('America/Phoenix');
  expect((await grandma.get('/me')).body.user.time_zone).toBe('Pacific/Honolulu');
});

test('a name can be changed, also after the free month, and nothing else can', async () => {
  const api = await useTestApi();
  const { kid } = await addFamily(api);
  api.state.now += 31 * DAY_MS;
  const { body } = await kid.patch('/me', { display_name: ' Ava 🚲 ' });
  expect([body.user.display_name, body.family.plan_status]).toEqual(['Ava 🚲', 'expired']);
  for (const change of [
    { display_name: ' ' },
    { display_name: 'a'.repeat(31) },
    { role: 'parent' },
  ]) {
    expect((await kid.patch('/me', change)).status).toBe(422);
  }
  expect((await kid.patch('/me', {})).status).toBe(200);
});
