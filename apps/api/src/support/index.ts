import { randomUUID } from 'node:crypto';

import { DAY_MS, instantOf, supportMessageSchema } from '@ksg/core';

import { spendAttempt } from '../access/throttle';
import type { Feature } from '../feature';
import { queueMail, sendQueuedMailSoon } from '../mail/outbox';
import { route } from '../route';

const MESSAGES_PER_DAY = 10;

const contact = route({
  method: 'POST',
  url: '/support',
  summary: 'Write to the operator; a repeated client_id sends nothing more',
  policy: { roles: ['parent'] },
  body: supportMessageSchema,
  status: 204,
  handle: async ({ ctx, caller, body, now }) => {
    await spendAttempt(ctx, [
      { key: `support:${caller.id}`, most: MESSAGES_PER_DAY, windowMs: DAY_MS },
    ]);
    await ctx.db.write(async (tx) => {
      const stored = await tx
        .insertInto('support_messages')
        .values({ ...body, id: randomUUID(), user_id: caller.id, created_at: instantOf(now) })
        .onConflict((clash) => clash.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!stored) return;
      const { email } = await tx
        .selectFrom('users')
        .select('email')
        .where('id', '=', caller.id)
        .executeTakeFirstOrThrow();
      const mail = {
        to: ctx.config.supportEmail,
        replyTo: email ?? undefined,
        subject: `Help request: ${body.subject}`,
        text: `From ${caller.display_name}, account ${caller.id}\n\n${body.message}`,
      };
      await queueMail(tx, caller.id, mail, now);
    });
    sendQueuedMailSoon(ctx);
  },
});

export const support: Feature = { routes: [contact] };
