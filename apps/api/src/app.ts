import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import type Joi from 'joi';

import { guardRoutes } from './access/guard';
import type { Context } from './context';
import { replyWithError } from './errorReply';
import { notFound, slowDown } from './errors';
import { FEATURES } from './features';

const JSON_BODY_LIMIT = 64 * 1024;

interface AppOptions extends Omit<Context, 'log'> {
  server?: FastifyServerOptions;
  /** Adds hooks and plugins that must be in place before the first route. */
  beforeRoutes?: (app: FastifyInstance, ctx: Context) => Promise<void> | void;
}

function readJsonWithJoi(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients name JSON on a call that has no body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );
  app.setValidatorCompiler<Joi.Schema>(
    ({ schema }) =>
      (data) =>
        schema.validate(data ?? {}),
  );
}

export async function buildApp({
  server,
  beforeRoutes,
  ...services
}: AppOptions): Promise<{ app: FastifyInstance; ctx: Context }> {
  const app = Fastify({ bodyLimit: JSON_BODY_LIMIT, frameworkErrors: replyWithError, ...server });
  const ctx: Context = { ...services, log: app.log };

  readJsonWithJoi(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));
  guardRoutes(app, ctx);
  await app.register(rateLimit, {
    max: ctx.config.rateLimitPerMinute,
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    errorResponseBuilder: () => slowDown('That was a lot at once. Try again in a minute.'),
  });
  await beforeRoutes?.(app, ctx);

  for (const feature of FEATURES) {
    await app.register(async (scope) => {
      feature.prepare?.(scope);
      for (const makeRoute of feature.routes) scope.route(makeRoute(ctx));
    });
  }
  return { app, ctx };
}
