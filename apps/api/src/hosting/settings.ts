import { readFileSync } from 'node:fs';
import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';

import envPaths from 'env-paths';
import Joi from 'joi';

import type { AppleConfig, Config } from '../config';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  certificate?: { cert: string; key: string };
  /** The addresses of the proxies that end TLS for us. */
  tlsProxies?: string[];
  config: Config;
}

const isLoopback = (host: string): boolean =>
  ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));

const text = Joi.string().trim().empty('');
const whole = Joi.number().integer().empty('');

const fileText = text.custom((path: string) => readFileSync(path, 'utf8'));

const urlOf = (...protocols: string[]): Joi.StringSchema =>
  text.custom((url: string) => {
    if (protocols.includes(new URL(url).protocol)) return url;
    throw new Error('Wrong protocol');
  });

const addressList = text.custom((list: string) =>
  Joi.attempt(
    list.split(/[\s,]+/),
    Joi.array().items(Joi.string().ip().regex(/\/0$/, { invert: true })),
  ),
);

// A message never repeats the value, since URLs hold passwords.
const mustBe = (rule: Joi.Schema, what: string): Joi.Schema =>
  rule.messages({ '*': `{#key} must be ${what}.` });

const variables = Joi.object({
  PORT: mustBe(whole.port().default(4000), 'a number from 0 to 65535'),
  HOST: mustBe(text.hostname().default('127.0.0.1'), 'an IP address or a host name'),
  DATA_DIR: text.default(envPaths('kids-savings-goal', { suffix: '' }).data),
  DATABASE_URL: mustBe(
    urlOf('postgres:', 'postgresql:'),
    'like postgres://user:password@host/name',
  ),
  SMTP_URL: mustBe(urlOf('smtp:', 'smtps:'), 'like smtps://user:password@host'),
  SUPPORT_EMAIL: mustBe(text.email({ tlds: false }), 'an e-mail address'),
  MAIL_FROM: mustBe(text.pattern(/^.+@.+$/), 'an e-mail address, with or without a name'),
  RATE_LIMIT_PER_MINUTE: mustBe(whole.min(1).default(600), 'a whole number above 0'),
  FAMILY_PLAN_PRICE_CENTS: mustBe(whole.min(1).default(499), 'a whole number of cents above 0'),
  TLS_CERT_FILE: mustBe(fileText, 'a file that can be read'),
  TLS_KEY_FILE: mustBe(fileText, 'a file that can be read'),
  TLS_PROXY: mustBe(addressList, 'the IP addresses or ranges of your proxies, like 10.0.0.0/24'),
  APPLE_CLIENT_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_KEY_FILE: mustBe(fileText, 'a file that can be read'),
})
  .and('TLS_CERT_FILE', 'TLS_KEY_FILE')
  .and('APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE')
  .messages({ 'object.and': 'With {#present} set, {#missing} must be set too.' })
  .prefs({ stripUnknown: true, abortEarly: false, errors: { wrap: { array: false } } });

/** Codes travel by mail, so a mail server on another machine must offer TLS. */
function withMailEncryption(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (url.searchParams.has('requireTLS') || url.searchParams.has('ignoreTLS')) return smtpUrl;
  url.searchParams.set(isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  return url.href;
}

/** Throws with one line for each variable that is wrong. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const { value: set, error } = variables.validate({ ...env });
  if (error) throw new Error(error.details.map(({ message }) => message).join('\n'));

  const supportEmail = set.SUPPORT_EMAIL ?? 'support@localhost';
  const apple: AppleConfig = {
    clientId: set.APPLE_CLIENT_ID,
    teamId: set.APPLE_TEAM_ID,
    keyId: set.APPLE_KEY_ID,
    privateKey: set.APPLE_KEY_FILE,
    origin: 'https://appleid.apple.com',
  };
  return {
    port: set.PORT,
    host: set.HOST,
    dataDir: resolve(set.DATA_DIR),
    databaseUrl: set.DATABASE_URL,
    smtpUrl: set.SMTP_URL && withMailEncryption(set.SMTP_URL),
    mailFrom: set.MAIL_FROM ?? `Kids Savings Goal <${supportEmail}>`,
    certificate: set.TLS_CERT_FILE && { cert: set.TLS_CERT_FILE, key: set.TLS_KEY_FILE },
    tlsProxies: set.TLS_PROXY,
    config: {
      rateLimitPerMinute: set.RATE_LIMIT_PER_MINUTE,
      familyPlanPriceCents: set.FAMILY_PLAN_PRICE_CENTS,
      supportEmail,
      apple: apple.clientId ? apple : null,
    },
  };
}

/** What must hold before other machines can reach real records. */
export function checkSafeToServe({
  host,
  certificate,
  tlsProxies,
  smtpUrl,
  config,
}: Settings): void {
  if (isLoopback(host) && !tlsProxies) return;
  const problems = [
    !certificate &&
      !tlsProxies &&
      'Other machines can reach this HOST, so traffic must be encrypted. Set TLS_CERT_FILE and TLS_KEY_FILE, or set TLS_PROXY to the address of a proxy that ends TLS.',
    !smtpUrl && 'Set SMTP_URL. Mail is printed on the terminal only on loopback with no proxy.',
    config.supportEmail.endsWith('@localhost') &&
      'Set SUPPORT_EMAIL to the address that receives parents’ questions.',
  ].filter(Boolean);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
