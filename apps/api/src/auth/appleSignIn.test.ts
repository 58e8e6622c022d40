import { generateKeyPair } from 'jose';
import { expect, test } from 'vitest';

import { useAppleStandIn } from '../testing/appleStandIn';
import { addFamily } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';

const profile = { role: 'parent', display_name: 'Dana', time_zone: 'America/Chicago' };

async function setUp() {
  const apple = await useAppleStandIn();
  const api = await useTestApi({ apple: apple.config });
  const authorize = (claims, key) => apple.authorize(api.state.now, claims, key);
  const send = (proof, extra = { profile }) =>
    api.nobody.post('/auth/apple', { ...proof, ...extra });
  return { apple, api, authorize, send };
}

test('the app is told whether Apple sign-in is set up', async () => {
  const { api } = await setUp();
  expect((await api.nobody.get('/auth/options')).body).toEqual({ apple: true });
  expect((await (await useTestApi()).nobody.get('/auth/options')).body).toEqual({ apple: false });
});

test('someone new is asked for a name once, with the same code, and never again', async () => {
  const { authorize, send } = await setUp();
  const proof = await authorize();
  expect((await send(proof, {})).body.error.code).toBe('profile_required');
  const first = await send(proof);
  expect(first.body.user).toMatchObject({ role: 'parent', display_name: 'Dana' });
  expect((await send(await authorize(), {})).body.user).toEqual(first.body.user);
  expect((await send(await authorize(), { role: 'kid' })).body.error.code).toBe('role_mismatch');
});

test.each([
  ['issuer', { iss: 'https://elsewhere.test' }],
  ['audience', { aud: 'another.app' }],
  ['expiry', { exp: 1_700_000_000 }],
  ['missing expiry', { exp: undefined }],
  ['nonce', { nonce: 'another' }],
  ['missing nonce', { nonce: undefined }],
])('a token is refused for its %s', async (_, claims) => {
  const { authorize, send } = await setUp();
  expect((await send(await authorize(claims))).body.error.code).toBe('apple_refused');
});

test('a foreign signature, garbage, a replay and another person’s code are refused', async () => {
  const { authorize, send } = await setUp();
  const proof = await authorize();
  await send(proof);
  const { authorization_code } = await authorize({ sub: 'someone else' });
  for (const bad of [
    await authorize({}, (await generateKeyPair('RS256')).privateKey),
    { ...(await authorize()), identity_token: 'garbage' },
    proof,
    { ...proof, authorization_code },
  ]) {
    expect((await send(bad)).body.error.code).toBe('apple_refused');
  }
});

test('only an address that Apple verified opens the account that has it', async () => {
  const { api, authorize, send } = await setUp();
  const { id, email } = (await addFamily(api)).parent;
  const unverified = await send(await authorize({ email, email_verified: 'false' }), {});
  expect(unverified.body.error.code).toBe('profile_required');
  expect((await send(await authorize({ email, email_verified: 'true' }), {})).body.user.id).toBe(
    id,
  );
});

test('Apple being down is a 503', async () => {
  const { apple, authorize, send } = await setUp();
  apple.state.down = true;
  expect((await send(await authorize())).status).toBe(503);
});

test('erasing an account revokes its token, when Apple is next there to hear it', async () => {
  const { apple, api, authorize, send } = await setUp();
  const kid = { ...profile, role: 'kid', birth_year: 2018 };
  const { token } = (await send(await authorize(), { profile: kid })).body;
  await api.runJobs();
  await api.withToken(token).delete('/me');
  apple.state.down = true;
  await api.runJobs();
  expect(apple.liveTokens.size).toBe(1);
  apple.state.down = false;
  await api.runJobs();
  expect(apple.liveTokens.size).toBe(0);
  expect(await api.ctx.db.read.selectFrom('apple_sign_ins').selectAll().execute()).toEqual([]);
});
