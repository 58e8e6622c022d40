import type { Feature } from '../feature';
import { route } from '../route';
import { readPlan } from './readPlan';

const read = route({
  method: 'GET',
  url: '/plan',
  summary: 'The family’s plan, with its price',
  policy: { roles: ['parent'] },
  handle: async ({ ctx, caller, now }) => ({ plan: await readPlan(ctx, caller, now) }),
});

const purchase = route({
  method: 'POST',
  url: '/plan/purchase',
  summary: 'Start the Family plan with a test purchase, which charges nothing',
  policy: { roles: ['parent'] },
  handle: async ({ ctx, caller, now }) => {
    await ctx.db.write((tx) =>
      tx
        .updateTable('families')
        .set({ plan_status: 'active' })
        .where('id', '=', caller.family_id)
        .execute(),
    );
    return { plan: await readPlan(ctx, caller, now) };
  },
});

export const plan: Feature = { routes: [read, purchase] };
