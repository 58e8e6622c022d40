import { dayIn, targetDateProblem, targetProblem, type GoalFields } from '@ksg/core';

import type { OwnedGoal } from '../access/goalAccess';
import type { Person } from '../access/person';
import { conflict, invalid, notFound } from '../errors';

/** The rules that need the owner, the date or the stored goal. */
export function checkFields(
  { type, target_cents, target_date }: Partial<GoalFields>,
  owner: Person,
  now: number,
  edited?: OwnedGoal,
): void {
  if (type === 'personal' && owner.role !== 'kid') {
    throw notFound('Personal goals are for kids. Start a group goal instead.', 'type');
  }
  if (
    edited?.reached_at &&
    ((target_cents ?? edited.target_cents) !== edited.target_cents ||
      (target_date ?? edited.target_date) !== edited.target_date)
  ) {
    throw conflict('goal_reached', 'A reached goal keeps its target and its date.');
  }
  const badTarget = target_cents && targetProblem(target_cents, edited);
  if (badTarget) throw invalid('target_cents', badTarget);
  const badDate =
    target_date && targetDateProblem(target_date, dayIn(now, owner.time_zone), edited);
  if (badDate) throw invalid('target_date', badDate);
}
