import { addDays, dayIn, goalProgress, type Contribution, type Goal } from '@ksg/core';

const ZONE = 'America/New_York';

/** Ava's $100 bike, due in 30 days, with $40 put aside. */
export function sampleGoal(fields: Partial<Goal> = {}): Goal {
  const today = dayIn(Date.now(), ZONE);
  const goal = {
    id: 'bike',
    owner_id: 'ava',
    owner_name: 'Ava',
    owner_family_id: 'family',
    type: 'personal',
    name: 'Bike',
    photo_path: null,
    illustration: 'bike',
    target_cents: 10_000,
    target_date: addDays(today, 30),
    created_at: '2026-01-01T00:00:00.000Z',
    status: 'active',
    reached_at: null,
    invite_code: null,
    own_cents: 4000,
    gift_cents: 0,
    time_zone: ZONE,
    revision: 1,
    queue_marks: {},
    relation: 'owner',
    ...fields,
  } as const;
  return { ...goal, ...goalProgress(goal, today) };
}

/** Ava's saving of $5, just now. */
export function sampleEntry(id: string, fields: Partial<Contribution> = {}): Contribution {
  const now = new Date().toISOString();
  return {
    id,
    client_id: `client-${id}`,
    goal_id: 'bike',
    user_id: 'ava',
    display_name: 'Ava',
    kind: 'saving',
    amount_cents: 500,
    note: null,
    replaces_id: null,
    revision: 1,
    occurred_at: now,
    undone_at: null,
    created_at: now,
    can_change: true,
    ...fields,
  };
}
