import { expect, test } from 'vitest';

import { checkSafeToServe, readSettings } from './settings';

const MAIL = { SMTP_URL: 'smtps://mail.example.test', SUPPORT_EMAIL: 'help@example.test' };
const serveWith = (env) => () => checkSafeToServe(readSettings(env));

test('with nothing set, or everything blank, it serves on loopback', () => {
  for (const env of [{}, { PORT: '', HOST: ' ', DATABASE_URL: '', SMTP_URL: '', TLS_PROXY: '' }]) {
    expect(readSettings(env)).toMatchObject({
      port: 4000,
      host: '127.0.0.1',
      dataDir: expect.stringMatching(/kids-savings-goal/),
      databaseUrl: undefined,
      config: { rateLimitPerMinute: 600, apple: null },
    });
    expect(serveWith(env)).not.toThrow();
  }
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number from 0 to 65535.'],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE must be a whole number above 0.'],
  [
    { DATABASE_URL: 'mysql://a:secret@db/x' },
    'DATABASE_URL must be like postgres://user:password@host/name.',
  ],
  [{ SMTP_URL: 'secret' }, 'SMTP_URL must be like smtps://user:password@host.'],
  [
    { TLS_PROXY: 'true' },
    'TLS_PROXY must be the IP addresses or ranges of your proxies, like 10.0.0.0/24.',
  ],
  [
    { TLS_PROXY: '0.0.0.0/0' },
    'TLS_PROXY must be the IP addresses or ranges of your proxies, like 10.0.0.0/24.',
  ],
  [
    { TLS_CERT_FILE: import.meta.filename },
    'With TLS_CERT_FILE set, TLS_KEY_FILE must be set too.',
  ],
  [
    { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: 'missing.pem' },
    'TLS_KEY_FILE must be a file that can be read.',
  ],
])('%j is refused by name, without its value', (env, message) => {
  expect(() => readSettings(env)).toThrow(new Error(message));
});

test('off loopback it needs a certificate or a declared proxy', () => {
  const files = { TLS_CERT_FILE: import.meta.filename, TLS_KEY_FILE: import.meta.filename };
  for (const HOST of ['0.0.0.0', '::', '192.0.2.1', '127.example.test']) {
    expect(serveWith({ ...MAIL, HOST })).toThrow(/must be encrypted/);
    expect(serveWith({ ...MAIL, HOST, ...files })).not.toThrow();
    expect(serveWith({ ...MAIL, HOST, TLS_PROXY: '10.0.0.0/24, ::1' })).not.toThrow();
  }
});

test('mail is printed only on loopback with no proxy', () => {
  expect(serveWith({ HOST: '::1' })).not.toThrow();
  expect(serveWith({ HOST: '0.0.0.0' })).toThrow(/Set SMTP_URL/);
  expect(serveWith({ TLS_PROXY: '127.0.0.1' })).toThrow(/Set SMTP_URL/);
});

test('a mail server on another machine must offer TLS, unless the URL says otherwise', () => {
  const used = (SMTP_URL) => readSettings({ SMTP_URL }).smtpUrl;
  expect(used('smtp://mail.example.test')).toMatch(/requireTLS=true/);
  expect(used('smtp://127.0.0.1:2525')).not.toMatch(/requireTLS/);
  expect(used('smtp://relay?requireTLS=false')).toBe('smtp://relay?requireTLS=false');
});
