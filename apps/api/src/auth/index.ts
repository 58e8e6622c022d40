import { instantOf } from '@ksg/core';

import type { Feature } from '../feature';
import type { Job } from '../jobs/job';
import { revokeAppleSignIns } from './appleSignIn';
import { signInRoutes } from './routes';

const expiredCodesJob: Job = {
  name: 'expired codes',
  run: ({ db, clock }) =>
    db.write(async (tx) => {
      for (const table of ['email_codes', 'family_codes'] as const) {
        await tx.deleteFrom(table).where('expires_at', '<=', instantOf(clock())).execute();
      }
    }),
};

export const auth: Feature = {
  routes: signInRoutes,
  jobs: [expiredCodesJob, { name: 'Apple revocations', run: revokeAppleSignIns }],
};
