import { extname } from 'node:path';

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

const SELF = "'self'";

const CONTENT_POLICY = {
  defaultSrc: [SELF],
  // Skia and SQLite are WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web writes its styles at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  // A photo is a blob or a data URL on its way to or from the API.
  imgSrc: [SELF, 'blob:', 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

function setCaching(reply: FastifyReply, path: string): void {
  const isFixed = NAMED_BY_CONTENT.test(path);
  reply.header('cache-control', isFixed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the built web app in `root` at /app/. Its files do not count toward the rate limit. */
export async function webApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: false,
    xFrameOptions: { action: 'deny' },
  });
  await app.register(staticFiles, {
    root,
    serve: false,
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCaching,
  });

  const page = { config: { policy: 'public', rateLimit: false } } as const;
  for (const url of ['/', '/app']) app.get(url, page, (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', page, ({ params: { '*': path } }, reply) =>
    reply.sendFile(extname(path) ? path : 'index.html'),
  );
}
