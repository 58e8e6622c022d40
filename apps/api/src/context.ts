import type { FastifyBaseLogger } from 'fastify';

import type { Config } from './config';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';

/** Everything outside the code that a route or job may touch. */
export interface Context {
  db: Database;
  /** The only source of time, in milliseconds. */
  clock: () => number;
  mailer: Mailer;
  config: Config;
  log: FastifyBaseLogger;
}
