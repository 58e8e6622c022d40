import { codeSchema } from '@ksg/core';

import type { Person } from '../access/person';
import { limitWrongGuesses } from '../access/throttle';
import { wrongCodeLimits } from '../auth/limits';
import { issueLinkCode } from '../auth/linkCodes';
import type { Tx } from '../db/database';
import { sendQueuedMailSoon } from '../mail/outbox';
import { route, type Route } from '../route';
import { joinFamily, listFamily } from './household';
import { approveKid, declineKid, previewKid } from './linking';

const newLinkCode = route({
  method: 'POST',
  url: '/link/code',
  summary: 'A new 48-hour link code for a kid who has no family',
  policy: { roles: ['kid'], allowPending: true },
  handle: ({ ctx, caller, now }) => ctx.db.write((tx) => issueLinkCode(tx, caller.id, now)),
});

/** A call in which a parent gives a code. They all share one allowance of wrong guesses. */
function parentEnters(
  url: string,
  summary: string,
  work: (tx: Tx, parent: Person, code: string, now: number) => Promise<object>,
): Route {
  return route({
    method: 'POST',
    url,
    summary,
    policy: { roles: ['parent'] },
    body: codeSchema,
    handle: async ({ ctx, caller, body, now, request }) => {
      const limits = wrongCodeLimits('link code', request.ip, caller.id);
      const reply = await limitWrongGuesses(ctx, limits, () =>
        ctx.db.write((tx) => work(tx, caller, body.code, now)),
      );
      sendQueuedMailSoon(ctx);
      return reply;
    },
  });
}

export const codeRoutes = [
  newLinkCode,
  parentEnters('/link/preview', 'The name and age band behind a link code', async (...call) => ({
    kid: await previewKid(...call),
  })),
  parentEnters('/link/approve', 'Approve a kid and add them to the family', async (...call) => ({
    kid: await approveKid(...call),
  })),
  parentEnters(
    '/link/decline',
    'Decline a kid, deleting them if pending',
    async (tx, _, code, now) => {
      await declineKid(tx, code, now);
      return {};
    },
  ),
  parentEnters('/family/join', 'Join a family as another parent', async (tx, parent, code, now) => {
    const family_id = await joinFamily(tx, parent, code, now);
    return listFamily(tx, { ...parent, family_id }, now);
  }),
];
