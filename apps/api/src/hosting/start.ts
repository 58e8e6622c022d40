import type { FastifyInstance } from 'fastify';

import { buildApp } from '../app';
import { ApiError } from '../errors';
import { smtpMailer, terminalMailer } from '../mail/mailer';
import { LOGGER } from './logging';
import { serve } from './serve';
import { checkSafeToServe, type Settings } from './settings';
import { openStorage, sqliteFileIn } from './storage';

/** Behind a proxy, only the proxy can vouch that a request came over https. */
function insistOnHttps(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
    else if (request.routeOptions.url !== '/health') {
      throw new ApiError(426, 'https_required', 'This server answers only over https.');
    }
  });
}

export async function start(settings: Settings): Promise<void> {
  checkSafeToServe(settings);
  const { certificate, tlsProxies, smtpUrl, mailFrom, databaseUrl, dataDir, config } = settings;
  const { app, ctx } = await buildApp({
    db: await openStorage(settings),
    clock: Date.now,
    mailer: smtpUrl ? smtpMailer(smtpUrl, mailFrom) : terminalMailer,
    config,
    server: { logger: LOGGER, trustProxy: tlsProxies, ...(certificate && { https: certificate }) },
    beforeRoutes: certificate || tlsProxies ? insistOnHttps : undefined,
  });
  await serve(app, ctx, settings, [
    `Records are kept in ${databaseUrl ? 'PostgreSQL' : sqliteFileIn(dataDir)}.`,
    smtpUrl ? 'Mail is sent through SMTP_URL.' : 'Mail, with its sign-in codes, is printed here.',
  ]);
}
