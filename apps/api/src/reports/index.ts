import { requireKid } from '../access/kidAccess';
import type { Feature } from '../feature';
import { kidQuery } from '../params';
import { route } from '../route';
import { makeDueReports } from './makeReports';
import { listReports } from './queries';

export const reports: Feature = {
  routes: [
    route({
      method: 'GET',
      url: '/reports',
      summary: 'A child’s weekly reports, newest first',
      policy: { roles: ['parent'] },
      query: kidQuery,
      handle: async ({ ctx, caller, query }) => {
        const kid = await requireKid(ctx.db.read, caller, query.kid_id);
        return { reports: await listReports(ctx.db.read, kid.id) };
      },
    }),
  ],
  jobs: [{ name: 'weekly reports', run: makeDueReports }],
};
