import { goalChangesSchema, newGoalSchema } from '@ksg/core';

import { requireGoal } from '../access/goalAccess';
import { ANY_ROLE } from '../access/policy';
import { idParams, kidQuery } from '../params';
import { route } from '../route';
import { changeGoal, deleteGoal } from './changeGoal';
import { createGoal } from './createGoal';
import { listGoals } from './listGoals';
import { presentGoal } from './presentGoal';
import { goalTrend } from './trend';

export const goalRoutes = [
  route({
    method: 'GET',
    url: '/goals',
    summary: 'The caller’s goals, or a child’s',
    policy: { roles: ANY_ROLE },
    query: kidQuery,
    handle: async ({ ctx, caller, query, now }) => ({
      goals: await listGoals(ctx.db.read, caller, query.kid_id, now),
    }),
  }),
  route({
    method: 'POST',
    url: '/goals',
    summary: 'Make a goal; a repeated client_id returns the stored one',
    policy: { roles: ['kid', 'parent'] },
    body: newGoalSchema,
    status: 201,
    handle: async ({ ctx, caller, body, now, reply }) => {
      const { goal, repeated } = await ctx.db.write((tx) => createGoal(tx, caller, body, now));
      if (repeated) reply.code(200);
      return { goal: presentGoal(goal, now) };
    },
  }),
  route({
    method: 'GET',
    url: '/goals/:id',
    summary: 'One goal',
    policy: { roles: ANY_ROLE },
    params: idParams,
    handle: async ({ ctx, caller, params, now }) => ({
      goal: presentGoal(await requireGoal(ctx.db.read, caller, params.id), now),
    }),
  }),
  route({
    method: 'GET',
    url: '/goals/:id/trend',
    summary: 'A goal’s total at the end of up to 32 days, from its first day to today',
    policy: { roles: ANY_ROLE },
    params: idParams,
    handle: async ({ ctx, caller, params, now }) => ({
      points: await goalTrend(ctx.db.read, await requireGoal(ctx.db.read, caller, params.id), now),
    }),
  }),
  route({
    method: 'PATCH',
    url: '/goals/:id',
    summary: 'Edit, archive or restore a goal',
    policy: { roles: ANY_ROLE },
    params: idParams,
    body: goalChangesSchema,
    handle: async ({ ctx, caller, params, body, now }) => {
      const goal = await ctx.db.write((tx) => changeGoal(tx, caller, params.id, body, now));
      return { goal: presentGoal(goal, now) };
    },
  }),
  route({
    method: 'DELETE',
    url: '/goals/:id',
    summary: 'Delete a goal with its entries and photo',
    policy: { roles: ANY_ROLE },
    params: idParams,
    status: 204,
    handle: ({ ctx, caller, params, now }) =>
      ctx.db.write((tx) => deleteGoal(tx, caller, params.id, now)),
  }),
];
