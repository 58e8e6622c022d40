import { sql } from 'kysely';

import { expiredSessionsJob } from '../access/sessions';
import { expiredAttemptsJob } from '../access/throttle';
import type { Feature } from '../feature';
import { outboxJob } from '../mail/outbox';
import { route } from '../route';
import { openApi } from './openApi';

const health = route({
  method: 'GET',
  url: '/health',
  summary: 'Whether the API and its database answer',
  policy: 'public',
  handle: async ({ ctx }) => {
    await sql`select 1`.execute(ctx.db.read);
    return { ok: true, demo: ctx.config.isDemo };
  },
});

export const upkeep: Feature = {
  routes: [health, openApi],
  jobs: [expiredSessionsJob, expiredAttemptsJob, outboxJob],
};
