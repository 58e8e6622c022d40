import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { useFolder } from '../testing/apiProcess';
import { useTestApi } from '../testing/useTestApi';
import { webApp } from './webApp';

const SCRIPT = `entry-${'a'.repeat(32)}.js`;

async function serveWebApp() {
  const root = useFolder();
  writeFileSync(join(root, 'index.html'), '<p>The app');
  writeFileSync(join(root, SCRIPT), 'start()');
  writeFileSync(join(root, `${SCRIPT}.gz`), gzipSync('start()'));
  const api = await useTestApi({ rateLimitPerMinute: 1 });
  await api.app.register(webApp, { root });
  return api.nobody.get;
}

test('every screen’s address gives the page, which is checked on each visit', async () => {
  const get = await serveWebApp();
  expect((await get('/')).headers.location).toBe('/app/');
  for (const path of ['/app/', '/app/goal/new?type=group']) {
    const { status, bytes, headers } = await get(path);
    expect([status, String(bytes), headers['cache-control']]).toEqual([
      200,
      '<p>The app',
      'no-cache',
    ]);
  }
});

test('a script is sent compressed and kept for good, and a missing one is a 404', async () => {
  const get = await serveWebApp();
  const { headers } = await get(`/app/${SCRIPT}`, undefined, {
    headers: { 'accept-encoding': 'br, gzip' },
  });
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  for (const path of ['/app/old.js', '/app/..%2Fmain.js', '/app/.hidden.js']) {
    expect((await get(path)).status, path).toBe(404);
  }
});

test('pages and API replies may load nothing from another origin', async () => {
  const get = await serveWebApp();
  const page = (await get('/app/')).headers;
  expect(page['content-security-policy']).toMatch(/^default-src 'self';/);
  expect(page['content-security-policy']).not.toMatch(/https?:|\*|'unsafe-eval'/);
  for (const path of ['/health', '/missing']) {
    expect((await get(path)).headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  }
});
