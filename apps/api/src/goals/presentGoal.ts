import { dayIn, firstName, goalProgress, type Day, type Goal } from '@ksg/core';

import type { VisibleGoal } from '../access/goalAccess';
import { photoPath } from '../photos/queries';

export function presentGoal(
  goal: VisibleGoal,
  now: number,
  today: Day = dayIn(now, goal.time_zone),
): Goal {
  return {
    id: goal.id,
    owner_id: goal.owner_id,
    owner_name: goal.relation === 'member' ? firstName(goal.owner_name) : goal.owner_name,
    owner_family_id: goal.owner_family_id,
    type: goal.type,
    name: goal.name,
    photo_path: goal.photo_id && photoPath(goal.photo_id),
    illustration: goal.illustration,
    target_cents: goal.target_cents,
    target_date: goal.target_date,
    created_at: goal.created_at,
    status: goal.status,
    reached_at: goal.reached_at,
    invite_code: goal.relation === 'member' ? null : goal.invite_code,
    own_cents: goal.own_cents,
    gift_cents: goal.gift_cents,
    time_zone: goal.time_zone,
    revision: goal.revision,
    queue_marks: JSON.parse(goal.queue_marks) as Goal['queue_marks'],
    relation: goal.relation,
    ...goalProgress(goal, today),
  };
}
