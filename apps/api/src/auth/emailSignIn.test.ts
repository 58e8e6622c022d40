import { DAY_MS, MINUTE_MS } from '@ksg/core';
import { expect, test } from 'vitest';

import { mailedCode } from '../testing/mailedCode';
import { addFamily, addPerson } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

const email = 'dana@example.test';
const parent = { role: 'parent', display_name: 'Dana', time_zone: 'America/Chicago' };
const other = (code) => (code === '000000' ? '111111' : '000000');
const verify = (api, code, extra = { profile: parent }) =>
  api.nobody.post('/auth/verify', { email, code, ...extra });

test('a new address needs a profile, and the code stays good until it is used', async () => {
  const api = await useTestApi();
  const code = await mailedCode(api, email);
  for (let i = 0; i < 12; i++) {
    expect((await verify(api, code, {})).body.error.code).toBe('profile_required');
  }
  const { status, body } = await verify(api, code);
  expect(status).toBe(200);
  expect((await api.withToken(body.token).get('/me')).body).toEqual({
    user: body.user,
    family: expect.objectContaining({
      plan_status: 'trial',
      time_zone: 'America/Chicago',
      trial_ends_at: '2027-07-02T16:00:00.000Z',
    }),
    stats: null,
    badges: [],
  });
  expect((await verify(api, code)).status).toBe(422);
});

test('addresses and codes are read as people type them', async () => {
  const api = await useTestApi();
  const first = await verify(api, await mailedCode(api, '  Dana @Example.TEST '));
  expect(api.mails[0].to).toBe(email);
  const code = await mailedCode(api, email);
  const again = await api.nobody.post('/auth/verify', {
    email: 'DANA@example.test\n',
    code: ` ${code.slice(0, 3)}-${code.slice(3)} `,
  });
  expect(again.body.user.id).toBe(first.body.user.id);
});

test.each([
  'dana',
  'dana@example',
  'a@example.test,b@example.test',
  'a@example.test\nBcc: b@x.test',
])('%j gets no mail', async (typed) => {
  const api = await useTestApi();
  const { status, body } = await api.nobody.post('/auth/code', { email: typed });
  expect([status, body.error.field, api.mails]).toEqual([422, 'email', []]);
});

test('a code lasts ten minutes', async () => {
  const api = await useTestApi();
  const code = await mailedCode(api, email);
  api.state.now += 10 * MINUTE_MS - 1;
  expect((await verify(api, code, {})).body.error.code).toBe('profile_required');
  api.state.now += 1;
  expect((await verify(api, code)).body.error.code).toBe('wrong_code');
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
  const api = await useTestApi();
  const code = await mailedCode(api, email);
  await Promise.all(Array.from({ length: tries }, () => verify(api, other(code))));
  expect((await verify(api, code)).status).toBe(status);
});

test('one code sent twice at once makes one account and one session', async () => {
  const api = await useTestApi();
  const code = await mailedCode(api, email);
  const replies = await Promise.all([verify(api, code), verify(api, code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(await api.ctx.db.read.selectFrom('families').select('id').execute()).toHaveLength(1);
});

test('neither a code nor a token is stored as it is', async () => {
  const api = await useTestApi();
  const { token } = (await verify(api, await mailedCode(api, email))).body;
  const code = await mailedCode(api, email);
  const { read } = api.ctx.db;
  const stored = JSON.stringify([
    await read.selectFrom('email_codes').selectAll().execute(),
    await read.selectFrom('sessions').selectAll().execute(),
  ]);
  for (const secret of [code, token, email]) expect(stored).not.toContain(secret);
});

test('replies are the same whether or not an address has an account', async () => {
  const api = await useTestApi();
  const known = (await addFamily(api)).parent.email;
  const seen = [];
  for (const address of [known, email]) {
    const unasked = await api.nobody.post('/auth/verify', { email: address, code: '123456' });
    const asked = await api.nobody.post('/auth/code', { email: address });
    const code = other(api.mails.at(-1).subject.slice(0, 6));
    const wrong = await api.nobody.post('/auth/verify', { email: address, code, role: 'kid' });
    seen.push([unasked, asked, wrong].map(({ status, body }) => [status, body]));
  }
  expect(seen[0]).toEqual(seen[1]);
});

test('an account of another role is not opened', async () => {
  const api = await useTestApi();
  await verify(api, await mailedCode(api, email));
  const { status, body } = await verify(api, await mailedCode(api, email), { role: 'kid' });
  expect(status).toBe(409);
  expect(body).toEqual({
    error: { code: 'role_mismatch', message: expect.stringMatching(/parent/) },
  });
});

test('someone whose account awaits erasure starts afresh', async () => {
  const api = await useTestApi();
  const fields = { email, auth_subject: `email:${email}`, status: 'deleted' };
  const gone = await addPerson(api, 'parent', 'Dana', fields);
  const { body } = await verify(api, await mailedCode(api, email));
  expect(body.user.status).toBe('active');
  expect(body.user.id).not.toBe(gone.id);
});

test('signing out ends that token alone', async () => {
  const api = await useTestApi();
  const phone = api.withToken((await verify(api, await mailedCode(api, email))).body.token);
  const tablet = api.withToken((await verify(api, await mailedCode(api, email))).body.token);
  await phone.post('/auth/sign-out');
  expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
});

test('mail that cannot be sent is a 503 that says so', async () => {
  const api = await useTestApi();
  api.state.mailDown = true;
  const { status, body } = await api.nobody.post('/auth/code', { email });
  expect([status, body.error.code]).toEqual([503, 'mail_down']);
});

test('an inbox cannot be flooded, from many addresses or through aliases', async () => {
  const api = await useTestApi();
  const ask = (to, i) =>
    api.nobody.post('/auth/code', { email: to }, { remoteAddress: `10.0.0.${i}` });
  for (let i = 0; i < 5; i++) await ask(email, i);
  expect((await ask(email, 6)).status).toBe(429);
  for (let i = 0; i < 60; i++) await ask(`da.na+${i}@example.test`, i);
  expect(api.mails).toHaveLength(40);
  api.state.now += DAY_MS;
  expect((await ask(email, 1)).status).toBe(202);
});

test('fresh codes do not buy endless guesses', async () => {
  const api = await useTestApi();
  const statuses = [];
  for (let round = 0; round < 3; round++) {
    const code = other(await mailedCode(api, email));
    for (let i = 0; i < 4; i++) statuses.push((await verify(api, code)).status);
  }
  expect(statuses).toEqual([...Array(10).fill(422), 429, 429]);
});

test('a classroom behind one address gets in, with two slips each', async () => {
  const api = await useTestApi({ rateLimitPerMinute: 600 });
  const profile = { ...parent, role: 'kid', birth_year: 2012 };
  for (let seat = 0; seat < 35; seat++) {
    const address = `seat${seat}@school.test`;
    const code = await mailedCode(api, address);
    for (let i = 0; i < 2; i++) await verify(api, other(code), { email: address });
    expect((await verify(api, code, { email: address, profile })).status).toBe(200);
  }
});
