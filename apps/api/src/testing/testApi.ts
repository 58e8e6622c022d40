import type { FastifyInstance, InjectOptions } from 'fastify';

import { buildApp } from '../app';
import type { Config } from '../config';
import type { Context } from '../context';
import { migrate } from '../db/migrate';
import { JOBS } from '../jobs/runner';
import type { Mail } from '../mail/mailer';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export interface TestReply {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read any shape of reply
  body: any;
  bytes: Buffer;
  headers: Record<string, unknown>;
}

type Send = (url: string, payload?: object, options?: InjectOptions) => Promise<TestReply>;
export type TestClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Send>;

export interface TestApi {
  app: FastifyInstance;
  ctx: Context;
  database: TestDatabase;
  /** Move `now` to travel in time; set `mailDown` to make sending fail. */
  state: { now: number; mailDown: boolean };
  mails: Mail[];
  /** Every route, as `GET /goals/:id`. */
  routes: string[];
  nobody: TestClient;
  withToken: (token: string) => TestClient;
  runJobs: () => Promise<void>;
  stop: () => Promise<void>;
}

const TEST_CONFIG: Config = {
  rateLimitPerMinute: 100_000,
  familyPlanPriceCents: 499,
  supportEmail: 'support@example.test',
  apple: null,
};

function clientFor(app: FastifyInstance, token?: string): TestClient {
  const sender =
    (method: InjectOptions['method']): Send =>
    async (url, payload, options) => {
      const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options?.headers };
      const reply = await app.inject({ method, url, payload, ...options, headers });
      const isJson = String(reply.headers['content-type']).includes('json');
      return {
        status: reply.statusCode,
        body: isJson ? reply.json() : undefined,
        bytes: reply.rawPayload,
        headers: reply.headers,
      };
    };
  return {
    get: sender('GET'),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
  };
}

/** The real API on a real, empty database. Its clock stands at noon on a Wednesday in New York. */
export async function startTestApi(config: Partial<Config> = {}): Promise<TestApi> {
  const database = await createTestDatabase();
  const db = database.open();
  await migrate(db);

  const state = { now: Date.parse('2027-06-02T16:00:00Z'), mailDown: false };
  const mails: Mail[] = [];
  const routes: string[] = [];
  const { app, ctx } = await buildApp({
    db,
    clock: () => state.now,
    config: { ...TEST_CONFIG, ...config },
    server: { logger: { level: 'error' } },
    mailer: async (mail) => {
      if (state.mailDown) throw new Error('The mail server is down');
      mails.push(mail);
    },
    beforeRoutes: (server) => {
      server.addHook('onRoute', ({ method, url }) => {
        if (method !== 'HEAD') routes.push(`${String(method)} ${url}`);
      });
    },
  });

  return {
    app,
    ctx,
    database,
    state,
    mails,
    routes,
    nobody: clientFor(app),
    withToken: (token) => clientFor(app, token),
    runJobs: async () => {
      for (const job of JOBS) await job.run(ctx);
    },
    stop: async () => {
      await app.close();
      await db.close();
      await database.drop();
    },
  };
}
