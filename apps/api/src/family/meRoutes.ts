import { meChangesSchema } from '@ksg/core';

import { ANY_ROLE } from '../access/policy';
import { conflict } from '../errors';
import { route } from '../route';
import { deletePendingKid } from './linking';
import { changeMe, readMe } from './me';

const read = route({
  method: 'GET',
  url: '/me',
  summary: 'The caller, with their family, stats and badges',
  policy: { roles: ANY_ROLE, allowPending: true },
  handle: ({ ctx, caller, now }) => readMe(ctx.db.read, caller.id, now),
});

const change = route({
  method: 'PATCH',
  url: '/me',
  summary: 'Change the display name or the time zone',
  policy: { roles: ANY_ROLE },
  body: meChangesSchema,
  handle: ({ ctx, caller, body, now }) =>
    ctx.db.write(async (tx) => {
      await changeMe(tx, caller, body);
      return readMe(tx, caller.id, now);
    }),
});

const withdraw = route({
  method: 'DELETE',
  url: '/me',
  summary: 'Delete, at once, an account that still waits for approval',
  policy: { roles: ['kid'], allowPending: true },
  status: 204,
  handle: async ({ ctx, caller }) => {
    if (await ctx.db.write((tx) => deletePendingKid(tx, caller.id))) return;
    throw conflict('approved', 'This account is approved. Delete it from Account & Deletion.');
  },
});

export const meRoutes = [read, change, withdraw];
