import { amountFixSchema, newEntrySchema, type FixReply } from '@ksg/core';

import { ANY_ROLE } from '../access/policy';
import { idParams } from '../params';
import { route } from '../route';
import { listUnseenCelebrations, markCelebrationSeen } from './celebrations';
import { cancelEntry, fixEntry, undoEntry } from './correctEntry';
import { historyQuery, readHistory } from './history';
import { presentEntry, presentOutcome } from './presentEntry';
import { recordEntry } from './recordEntry';

// No `needsPlan`: the plan of the goal's owner governs, and a repeat is answered whatever it says.
const policy = { roles: ANY_ROLE };

const record = route({
  method: 'POST',
  url: '/contributions',
  summary: 'Record a saving, gift or take-out; a repeated client_id returns the stored entry',
  policy,
  body: newEntrySchema,
  status: 201,
  handle: async ({ ctx, caller, body, now, reply }) => {
    const outcome = await recordEntry(ctx.db, caller, body, now);
    if (outcome.repeated) reply.code(200);
    return presentOutcome(outcome, caller, now);
  },
});

const cancel = route({
  method: 'POST',
  url: '/contributions/cancel',
  summary: 'Undo an entry whether or not it has arrived',
  policy,
  body: newEntrySchema,
  handle: async ({ ctx, caller, body, now }) =>
    presentOutcome(await ctx.db.write((tx) => cancelEntry(tx, caller, body, now)), caller, now),
});

const undo = route({
  method: 'POST',
  url: '/contributions/:id/undo',
  summary: 'Undo an entry, which stays in the history',
  policy,
  params: idParams,
  handle: async ({ ctx, caller, params, now }) =>
    presentOutcome(await ctx.db.write((tx) => undoEntry(tx, caller, params.id, now)), caller, now),
});

const fix = route({
  method: 'POST',
  url: '/contributions/:id/fix',
  summary: 'Replace an entry with one of another amount',
  policy,
  params: idParams,
  body: amountFixSchema,
  status: 201,
  handle: async ({ ctx, caller, params, body, now, reply }): Promise<FixReply> => {
    const outcome = await ctx.db.write((tx) => fixEntry(tx, caller, params.id, body, now));
    if (outcome.repeated) reply.code(200);
    return {
      ...presentOutcome(outcome, caller, now),
      replaced: presentEntry(outcome.replaced, outcome.goal, caller),
    };
  },
});

const history = route({
  method: 'GET',
  url: '/goals/:id/contributions',
  summary: 'A page of a goal’s entries, newest first',
  policy,
  params: idParams,
  query: historyQuery,
  handle: ({ ctx, caller, params, query }) => readHistory(ctx.db.read, caller, params.id, query),
});

const unseenCelebrations = route({
  method: 'GET',
  url: '/celebrations',
  summary: 'The reached goals that the kid has not yet celebrated',
  policy: { roles: ['kid'] },
  handle: async ({ ctx, caller }) => ({
    goal_ids: await listUnseenCelebrations(ctx.db.read, caller.id),
  }),
});

const celebrationSeen = route({
  method: 'POST',
  url: '/celebrations/:id/seen',
  summary: 'Note that the kid has seen a goal’s celebration',
  policy: { roles: ['kid'] },
  params: idParams,
  handle: async ({ ctx, caller, params }) => {
    await ctx.db.write((tx) => markCelebrationSeen(tx, caller.id, params.id));
    return { seen: true };
  },
});

export const routes = [record, cancel, undo, fix, history, unseenCelebrations, celebrationSeen];
