import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';

import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';

import { bearer, runMain, useApiProcess, useFolder } from '../testing/apiProcess';
import { addFamily, addGoal } from '../testing/records';
import { useTestApi } from '../testing/useTestApi';
import { entryBody } from '../testing/entries';

const email = 'dana@example.test';
const profile = { role: 'parent', display_name: 'Dana', time_zone: 'America/Chicago' };
const codeIn = (text) => /Subject: (\d{6})/.exec(text)[1];

async function useMailServer() {
  const inbox = { mails: [], isDown: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_, done) => done(inbox.isDown ? new Error('Down for repairs') : null),
    onData: async (stream, _, done) => {
      inbox.mails.push((await stream.toArray()).join(''));
      done();
    },
  });
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((closed) => server.close(closed)));
  const SMTP_URL = `smtp://127.0.0.1:${server.server.address().port}`;
  return Object.assign(inbox, { env: { SMTP_URL, SUPPORT_EMAIL: 'help@example.test' } });
}

test('records outlive a restart, in a private folder, and both signals stop it cleanly', async () => {
  const DATA_DIR = useFolder();
  chmodSync(DATA_DIR, 0o755);
  const first = await useApiProcess({ DATA_DIR });
  await first.call('/auth/code', { email });
  const code = await vi.waitFor(() => codeIn(first.output()));
  const { body } = await first.call('/auth/verify', { email, code, profile });
  const modes = ['', ...readdirSync(DATA_DIR)].map(
    (name) => statSync(join(DATA_DIR, name)).mode & 0o777,
  );
  expect(modes).toEqual([0o700, 0o600, 0o600, 0o600]);
  expect(await first.stop('SIGINT')).toBe(0);

  const second = await useApiProcess({ DATA_DIR });
  expect((await second.call('/me', undefined, bearer(body))).body.user.display_name).toBe('Dana');
  expect((await second.call('/demo/people')).status).toBe(404);
  expect(await runMain([], { PORT: new URL(second.origin).port })).toMatchObject({
    status: 1,
    output: expect.stringMatching(/^Port \d+ is in use/),
  });
  expect(await second.stop('SIGTERM')).toBe(0);
  expect(readdirSync(DATA_DIR)).toEqual(['kids-savings-goal.sqlite']);
});

test('it refuses to start unencrypted off loopback, or on a newer database', async () => {
  expect(await runMain([], { HOST: '0.0.0.0' })).toMatchObject({
    status: 1,
    output: expect.stringMatching(/must be encrypted/),
  });
  const api = await useTestApi();
  await sql`insert into kysely_migration values ('999-next', '2099-01-01')`.execute(
    api.ctx.db.read,
  );
  expect(await runMain([], api.database.env)).toMatchObject({
    status: 1,
    output: expect.stringMatching(/written by a newer version/),
  });
});

test('a code goes by SMTP; a mail server that is down gives a 503, and it recovers', async () => {
  const inbox = await useMailServer();
  const server = await useApiProcess(inbox.env);
  inbox.isDown = true;
  expect(await server.call('/auth/code', { email })).toMatchObject({
    status: 503,
    body: { error: { code: 'mail_down' } },
  });
  inbox.isDown = false;
  expect(await server.call('/auth/code', { email })).toEqual({ status: 202, body: {} });
  expect(inbox.mails).toEqual([expect.stringContaining(`To: ${email}`)]);
  const code = codeIn(inbox.mails[0]);
  expect((await server.call('/auth/verify', { email, code, profile })).status).toBe(200);
  await server.stop();
  expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b|dana`, 'i'));
});

test('with a certificate it serves https', async () => {
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) =>
    join(useFolder(), name),
  );
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], {
    stdio: 'pipe',
  });
  const { origin } = await useApiProcess({ TLS_CERT_FILE, TLS_KEY_FILE });
  const [reply] = await once(
    get(`${origin}/health`, { ca: readFileSync(TLS_CERT_FILE) }),
    'response',
  );
  expect(reply.resume().statusCode).toBe(200);
  expect(reply.headers['strict-transport-security']).toMatch(/max-age/);
});

test('behind a proxy, only the proxy says who called, and whether over https', async () => {
  const { env } = await useMailServer();
  const statusesFrom = async (server, ...chains) => {
    const statuses = [];
    for (const chain of chains) {
      const headers = { 'x-forwarded-proto': 'https', 'x-forwarded-for': chain };
      statuses.push((await server.call('/auth/options', undefined, headers)).status);
    }
    return statuses;
  };
  const proxied = await useApiProcess({
    ...env,
    TLS_PROXY: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: '1',
  });
  expect(await statusesFrom(proxied, '192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1')).toEqual([
    200, 200, 429,
  ]);
  expect((await proxied.call('/auth/options')).status).toBe(426);
  expect((await proxied.call('/health')).status).toBe(200);

  const bypassed = await useApiProcess({ ...env, TLS_PROXY: '192.0.2.50' });
  expect(await statusesFrom(bypassed, '192.0.2.1')).toEqual([426]);
  const direct = await useApiProcess({ RATE_LIMIT_PER_MINUTE: '1' });
  expect(await statusesFrom(direct, '192.0.2.1', '192.0.2.2')).toEqual([200, 429]);
});

test('the log of a failure holds no token, name or note, even when the database quotes one', async () => {
  const api = await useTestApi();
  api.state.now = Date.now();
  const { kid } = await addFamily(api);
  const goalId = await addGoal(api, kid);
  const server = await useApiProcess(api.database.env);
  // Each engine's error repeats the note, and PostgreSQL's the whole row.
  const fault = {
    sqlite: `create trigger fault before insert on contributions begin select raise(abort, 'Tooth fairy'); end`,
    postgres: `alter table contributions add check (note is null)`,
  };
  await sql.raw(fault[api.ctx.db.engine]).execute(api.ctx.db.read);

  const reply = await server.call(
    '/contributions',
    entryBody(goalId, 500, { note: 'Tooth fairy' }),
    bearer(kid),
  );
  expect(reply).toMatchObject({ status: 500, body: { error: { code: 'server_error' } } });
  await server.stop();
  expect(server.output()).toMatch(/"route":"\/contributions"/);
  for (const secret of ['Tooth', 'Ava', kid.token, kid.email]) {
    expect(server.output() + JSON.stringify(reply.body)).not.toContain(secret);
  }
});
