import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ksg/core';
import { expect, test, vi } from 'vitest';

import { addFamily, addPerson } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

async function setUp() {
  const api = await useTestApi();
  const family = await addFamily(api);
  const start = { display_name: 'Cleo', birth_year: 2018, time_zone: 'America/Denver' };
  const { token, user } = (await api.nobody.post('/auth/kid-start', start)).body;
  const cleo = { id: user.id, ...api.withToken(token) };
  return { api, family, parent: family.parent, cleo, code: user.link_code };
}

test('a parent sees the name and band, approves, and gets the consent by mail', async () => {
  const { api, family, parent, cleo, code } = await setUp();
  expect((await parent.post('/link/preview', { code })).body).toEqual({
    kid: { display_name: 'Cleo', band: '6-9', status: 'pending_approval' },
  });

  const typed = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();
  const { kid } = (await parent.post('/link/approve', { code: typed })).body;
  expect(kid).toMatchObject({ status: 'active', family_id: family.id, link_code: null });
  expect((await cleo.get('/me')).body.user).toEqual({ ...kid, time_zone: 'America/New_York' });
  expect(await api.ctx.db.read.selectFrom('consents').selectAll().execute()).toEqual([
    expect.objectContaining({ kid_id: cleo.id, parent_id: parent.id }),
  ]);
  await vi.waitFor(() => expect(api.mails).toHaveLength(1));
  expect(api.mails[0]).toMatchObject({
    to: parent.email,
    text: expect.stringMatching(/Cleo[^]*withdraw your consent/),
  });
});

test('approval works while mail is down and the plan has expired', async () => {
  const { api, cleo } = await setUp();
  const { parent } = await addFamily(api, { plan_status: 'expired' });
  api.state.mailDown = true;
  const { code } = (await cleo.post('/link/code')).body;
  expect((await parent.post('/link/approve', { code })).status).toBe(200);
  api.state.mailDown = false;
  await vi.waitFor(async () => {
    api.state.now += HOUR_MS;
    await api.runJobs();
    expect(api.mails.map(({ to }) => to)).toEqual([parent.email]);
  });
});

test('of two parents with one code only one gets the kid, who cannot then be moved', async () => {
  const { api, parent, cleo, code } = await setUp();
  const rivals = [parent, (await addFamily(api)).parent];
  const replies = await Promise.all(rivals.map((one) => one.post('/link/approve', { code })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  expect((await cleo.post('/link/code')).status).toBe(409);
});

test('a code lasts 48 hours, and a new one replaces it', async () => {
  const { api, parent, cleo, code } = await setUp();
  const preview = async (code) => (await parent.post('/link/preview', { code })).status;
  api.state.now += 48 * HOUR_MS - 1;
  expect(await preview(code)).toBe(200);
  api.state.now += 1;
  expect(await preview(code)).toBe(404);
  expect((await cleo.get('/me')).body.user.link_code).toBeNull();

  const second = (await cleo.post('/link/code')).body.code;
  const third = (await cleo.post('/link/code')).body.code;
  expect([await preview(second), await preview(third)]).toEqual([404, 200]);
});

test('declining deletes a pending kid', async () => {
  const { api, parent, cleo, code } = await setUp();
  await parent.post('/link/decline', { code });
  expect((await cleo.get('/me')).status).toBe(401);
  const names = await api.ctx.db.read.selectFrom('users').select('display_name').execute();
  expect(names).not.toContainEqual({ display_name: 'Cleo' });
});

test('a teen links later, and declining only ends their code', async () => {
  const { api, family, parent } = await setUp();
  const teen = await addPerson(api, 'kid', 'Theo');
  const { code } = (await teen.post('/link/code')).body;
  await parent.post('/link/decline', { code });
  expect((await teen.get('/me')).body.user).toMatchObject({ status: 'active', link_code: null });
  expect((await parent.post('/link/approve', { code })).status).toBe(404);

  await parent.post('/link/approve', { code: (await teen.post('/link/code')).body.code });
  expect((await teen.get('/me')).body.family.id).toBe(family.id);
});

test('an account that nobody approves is purged after seven days', async () => {
  const { api, family, cleo } = await setUp();
  api.state.now += 7 * DAY_MS - 1;
  await api.runJobs();
  expect((await cleo.get('/me')).status).toBe(200);
  api.state.now += 1;
  await api.runJobs();
  expect((await cleo.get('/me')).status).toBe(401);
  expect((await family.sibling.get('/me')).status).toBe(200);
});

test('wrong guesses are limited by account, across routes and addresses', async () => {
  const { api, parent, code } = await setUp();
  for (let i = 0; i < 10; i++) {
    const url = ['/link/preview', '/link/approve', '/link/decline'][i % 3];
    const reply = await parent.post(url, { code: 'AAAAAA' }, { remoteAddress: `10.0.0.${i}` });
    expect(reply.status).toBe(404);
  }
  expect((await parent.post('/link/approve', { code })).status).toBe(429);
  api.state.now += 15 * MINUTE_MS;
  expect((await parent.post('/link/approve', { code })).status).toBe(200);
});
