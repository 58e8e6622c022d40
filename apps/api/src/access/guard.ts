import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { identifyCaller, type Caller } from './caller';
import { enforcePolicy, type Policy } from './policy';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    policy?: Policy;
    /** The status of a success. */
    status?: number;
  }
}

/** Puts every route behind its policy. A route that declares none stops the API from starting. */
export function guardRoutes(app: FastifyInstance, ctx: Context): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.policy) throw new Error(`${String(method)} ${url} declares no policy`);
  });

  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.policy === 'public') return;
    request.caller = await identifyCaller(ctx, request.headers.authorization);
  });

  // After the rate limit has counted the call, and before any body is read.
  app.addHook('preParsing', async (request) => {
    if (request.is404) return;
    enforcePolicy(request.routeOptions.config.policy as Policy, request.caller, ctx.clock());
  });
}
