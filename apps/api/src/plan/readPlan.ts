import { dayIn, daysBetween, planStatusAt, type PlanDetails } from '@ksg/core';

import type { Person } from '../access/person';
import type { Context } from '../context';
import { notFound } from '../errors';

export async function readPlan(ctx: Context, parent: Person, now: number): Promise<PlanDetails> {
  const family = await ctx.db.read
    .selectFrom('families')
    .select(['plan_status', 'trial_ends_at', 'time_zone'])
    .where('id', '=', parent.family_id)
    .executeTakeFirstOrThrow(() => notFound());
  const { trial_ends_at, time_zone } = family;
  const status = planStatusAt(family, now);
  const lastDay = dayIn(Date.parse(trial_ends_at), time_zone);
  return {
    status,
    trial_ends_at,
    trial_days_left: status === 'trial' ? daysBetween(dayIn(now, time_zone), lastDay) : 0,
    price_cents: ctx.config.familyPlanPriceCents,
  };
}
