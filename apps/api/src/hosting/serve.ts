import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { startJobs } from '../jobs/runner';
import type { Settings } from './settings';
import { webApp } from './webApp';

const LONGEST_STOP_MS = 10_000;

// The build puts the web app beside the bundled API.
const WEB_ROOT = fileURLToPath(new URL('web', import.meta.url));

async function listen(
  app: FastifyInstance,
  { host, port, certificate }: Settings,
): Promise<string> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop the other program, or set PORT to a free one.`);
  });
  const name = isIPv6(host) ? `[${host}]` : host;
  return `${certificate ? 'https' : 'http'}://${name}:${(app.server.address() as AddressInfo).port}`;
}

/** Serves the API and the web app until SIGINT or SIGTERM, then finishes what it has begun. */
export async function serve(
  app: FastifyInstance,
  ctx: Context,
  settings: Settings,
  notes: string[],
): Promise<void> {
  const stop = new AbortController();
  // Not `once`: under npm, one Ctrl+C arrives twice.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
  const stopAsked = once(stop.signal, 'abort');

  await app.register(webApp, { root: WEB_ROOT });
  const origin = await listen(app, settings);
  const stopJobs = startJobs(ctx);
  console.log([`Kids Savings Goal is at ${origin}/app/`, ...notes].join('\n'));

  await stopAsked;
  // Everything answered is on disk, so a stalled client or mail server need not hold us.
  setTimeout(() => process.exit(), LONGEST_STOP_MS).unref();
  await Promise.all([app.close(), stopJobs()]);
  await ctx.db.close();
}
