import { instantOf, MOST_NOTICES_LISTED, readNoticesSchema, type ParentNotice } from '@ksg/core';

import type { Feature } from '../feature';
import { route } from '../route';

const list = route({
  method: 'GET',
  url: '/notices',
  summary: 'The caller’s latest notices, newest first',
  policy: { roles: ['parent'] },
  handle: async ({ ctx, caller }): Promise<{ notices: ParentNotice[] }> => ({
    notices: await ctx.db.read
      .selectFrom('notices')
      .select(['id', 'kind', 'text', 'goal_id', 'created_at', 'read_at'])
      .where('parent_id', '=', caller.id)
      .orderBy('created_at', 'desc')
      // Puts "reached" above the "saving" of the same moment, which caused it.
      .orderBy('kind')
      .orderBy('id')
      .limit(MOST_NOTICES_LISTED)
      .execute(),
  }),
});

const markRead = route({
  method: 'POST',
  url: '/notices/read',
  summary: 'Mark some of the caller’s notices as read',
  policy: { roles: ['parent'] },
  body: readNoticesSchema,
  status: 204,
  handle: async ({ ctx, caller, body, now }) => {
    await ctx.db.write((tx) =>
      tx
        .updateTable('notices')
        .set({ read_at: instantOf(now) })
        .where('id', 'in', body.ids)
        .where('parent_id', '=', caller.id)
        .where('read_at', 'is', null)
        .execute(),
    );
  },
});

export const notices: Feature = { routes: [list, markRead] };
