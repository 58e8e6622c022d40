import { accountSchema } from '@ksg/core';

import { ANY_ROLE } from '../access/policy';
import { route } from '../route';
import { listAccounts, requireAccount } from './accounts';
import { exportAccount } from './exportAccount';
import { cancelDeletion, requestDeletion } from './requestDeletion';

const preview = route({
  method: 'GET',
  url: '/deletion',
  summary: 'The accounts that the caller may delete, and who would go with each',
  policy: { roles: ANY_ROLE },
  handle: async ({ ctx, caller, now }) => ({
    accounts: await listAccounts(ctx.db.read, caller, now),
  }),
});

const request = route({
  method: 'POST',
  url: '/deletion',
  summary: 'Delete the caller’s account or a child’s',
  policy: { roles: ANY_ROLE, allowPending: true },
  body: accountSchema,
  status: 202,
  handle: ({ ctx, caller, body, now }) =>
    ctx.db.write((tx) => requestDeletion(tx, caller, body.user_id, now)),
});

const cancel = route({
  method: 'POST',
  url: '/deletion/cancel',
  summary: 'Cancel the waiting request of a child under 13',
  policy: { roles: ['kid', 'parent'] },
  body: accountSchema,
  status: 204,
  handle: ({ ctx, caller, body, now }) =>
    ctx.db.write((tx) => cancelDeletion(tx, caller, body.user_id, now)),
});

const download = route({
  method: 'GET',
  url: '/export',
  summary: 'Everything stored about the caller or a child, as one JSON file',
  policy: { roles: ANY_ROLE },
  query: accountSchema,
  handle: async ({ ctx: { db }, caller, query, now }) =>
    exportAccount(db.read, await requireAccount(db.read, caller, query.user_id), now),
});

export const privacyRoutes = [preview, request, cancel, download];
