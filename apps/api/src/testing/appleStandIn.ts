import { createHash, randomUUID } from 'node:crypto';

import Fastify from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';

import type { AppleConfig } from '../config';

interface AppleStandIn {
  config: AppleConfig;
  state: { down: boolean };
  /** The refresh tokens that it has given out and that are not revoked. */
  liveTokens: Set<string>;
  /** What the app would send after Apple's sheet, at the time `now`. */
  authorize: (now: number, claims?: JWTPayload, key?: CryptoKey) => Promise<object>;
}

type Form = { Body: Record<string, string> };

/** Apple's keys, token and revoke endpoints on loopback, for the current test. */
export async function useAppleStandIn(): Promise<AppleStandIn> {
  const apple = await generateKeyPair('RS256');
  const team = await generateKeyPair('ES256', { extractable: true });
  const [clientId, teamId, keyId] = ['app.kidssavingsgoal', 'TEAM123456', 'KEY1234567'];
  const state = { down: false };
  const liveTokens = new Set<string>();
  const unspent = new Map<string, string>();
  const server = Fastify();

  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_, text, done) => done(null, Object.fromEntries(new URLSearchParams(text))),
  );
  server.addHook<Form>('preHandler', async ({ method, body }, reply) => {
    if (state.down) return reply.code(503).send('Service Unavailable');
    if (method === 'GET') return;
    await jwtVerify(body.client_secret ?? '', team.publicKey, {
      issuer: teamId,
      subject: body.client_id,
      audience: server.listeningOrigin,
      // The API's clock is the test's to move.
      currentDate: new Date(0),
    }).catch(() => reply.code(400).send({ error: 'invalid_client' }));
  });
  server.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(apple.publicKey)), kid: 'apple', alg: 'RS256', use: 'sig' }],
  }));
  server.post<Form>('/auth/token', async ({ body: { code = '' } }, reply) => {
    const id_token = unspent.get(code);
    if (!unspent.delete(code)) return reply.code(400).send({ error: 'invalid_grant' });
    const refresh_token = randomUUID();
    liveTokens.add(refresh_token);
    return { id_token, refresh_token };
  });
  server.post<Form>('/auth/revoke', async ({ body: { token = '' } }) => {
    liveTokens.delete(token);
    return '';
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  return {
    config: { clientId, teamId, keyId, origin, privateKey: await exportPKCS8(team.privateKey) },
    state,
    liveTokens,
    async authorize(now, claims, key = apple.privateKey) {
      const [nonce, authorization_code] = [randomUUID(), randomUUID()];
      const identity_token = await new SignJWT({
        iss: origin,
        aud: clientId,
        sub: '001234.dana',
        exp: Math.floor(now / 1000) + 600,
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'apple' })
        .sign(key);
      unspent.set(authorization_code, identity_token);
      return { identity_token, authorization_code, nonce };
    },
  };
}
