import type { FastifyInstance } from 'fastify';

import type { Job } from './jobs/job';
import type { Route } from './route';

export interface Feature {
  routes: Route[];
  jobs?: Job[];
  /** Prepares the feature's own Fastify scope, such as with a body parser. */
  prepare?: (scope: FastifyInstance) => void;
}
