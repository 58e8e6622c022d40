import { createHash } from 'node:crypto';

import { createRemoteJWKSet, decodeJwt, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';

import type { AppleConfig } from '../config';
import { ApiError, invalid } from '../errors';

const TIMEOUT_MS = 8000;

export interface AppleIdentity {
  subject: string;
  /** Only an address that Apple has verified. */
  email: string | null;
}

const keySets = new WeakMap<AppleConfig, ReturnType<typeof createRemoteJWKSet>>();

const refused = (): ApiError =>
  invalid(undefined, 'Apple didn’t confirm that sign-in. Please try again.', 'apple_refused');

const unreachable = (): ApiError =>
  new ApiError(503, 'apple_down', 'Apple isn’t answering right now. Try again, or use e-mail.');

async function keyFor(
  apple: AppleConfig,
  ...token: Parameters<ReturnType<typeof createRemoteJWKSet>>
): Promise<CryptoKey> {
  const keys = keySets.get(apple) ?? createRemoteJWKSet(new URL('/auth/keys', apple.origin));
  keySets.set(apple, keys);
  return keys(...token).catch((error: unknown) => {
    throw error instanceof errors.JWKSNoMatchingKey ? refused() : unreachable();
  });
}

export async function verifyIdentityToken(
  apple: AppleConfig,
  token: string,
  nonce: string,
  now: number,
): Promise<AppleIdentity> {
  const { payload } = await jwtVerify(token, (header, jws) => keyFor(apple, header, jws), {
    algorithms: ['RS256'],
    issuer: apple.origin,
    audience: apple.clientId,
    requiredClaims: ['exp'],
    currentDate: new Date(now),
  }).catch((error: unknown) => {
    throw error instanceof ApiError ? error : refused();
  });
  const { sub, email, email_verified } = payload;
  if (!sub || payload.nonce !== createHash('sha256').update(nonce).digest('hex')) throw refused();
  // Apple writes this flag as a boolean or as text.
  const verified = typeof email === 'string' && String(email_verified) === 'true';
  return { subject: sub, email: verified ? email.toLowerCase() : null };
}

/** Resolves to Apple's answer, whose `error` is set if it refused. */
async function post(
  apple: AppleConfig,
  path: string,
  fields: Record<string, string>,
  now: number,
): Promise<Record<string, string | undefined>> {
  const issuedAt = Math.floor(now / 1000);
  const client_secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(apple.clientId)
    .setAudience(apple.origin)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + 300)
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
  try {
    const reply = await fetch(new URL(path, apple.origin), {
      method: 'POST',
      body: new URLSearchParams({ client_id: apple.clientId, client_secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = JSON.parse((await reply.text()) || '{}') as Record<string, string>;
    return reply.ok ? answer : { error: answer.error ?? `HTTP ${reply.status}` };
  } catch {
    return { error: 'no answer' };
  }
}

/** Apple takes each code once, so this also stops a token from being replayed. */
export async function exchangeCode(
  apple: AppleConfig,
  code: string,
  subject: string,
  now: number,
): Promise<string> {
  const grant = { grant_type: 'authorization_code', code };
  const { error, refresh_token, id_token } = await post(apple, '/auth/token', grant, now);
  if (error === 'invalid_grant') throw refused();
  if (!refresh_token || !id_token) throw unreachable();
  if (decodeJwt(id_token).sub !== subject) throw refused();
  return refresh_token;
}

/** Resolves to why the token still stands, or to nothing once it is revoked. */
export async function revokeToken(
  apple: AppleConfig,
  token: string,
  now: number,
): Promise<string | undefined> {
  const { error } = await post(
    apple,
    '/auth/revoke',
    { token, token_type_hint: 'refresh_token' },
    now,
  );
  return error === 'invalid_grant' ? undefined : error;
}
