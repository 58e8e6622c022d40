import { daysBetween, type Day } from '../calendar';
import { savingPlan } from '../plan';
import { percentSaved, revealStep } from '../progress';
import type { Goal, GoalProgress } from './types';

export function goalProgress(
  goal: Pick<Goal, 'own_cents' | 'gift_cents' | 'target_cents' | 'target_date'>,
  today: Day,
): GoalProgress {
  const total = goal.own_cents + goal.gift_cents;
  return {
    total_cents: total,
    percent: percentSaved(total, goal.target_cents),
    reveal_step: revealStep(total, goal.target_cents),
    plan: savingPlan(goal.target_cents - total, daysBetween(today, goal.target_date)),
  };
}
