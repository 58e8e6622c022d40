import { firstName, FORMER_MEMBER, type Contribution, type EntryReply } from '@ksg/core';

import { isInOwnersFamily, type OwnedGoal } from '../access/goalAccess';
import type { Person } from '../access/person';
import { presentGoal } from '../goals/presentGoal';
import type { AuthoredEntry } from './queries';
import type { SettledGoal } from './settleGoal';

/** The author, or a parent of the author. */
export function mayChange(entry: AuthoredEntry, caller: Person): boolean {
  return (
    entry.user_id === caller.id ||
    (caller.role === 'parent' &&
      entry.author_role === 'kid' &&
      caller.family_id !== null &&
      entry.author_family_id === caller.family_id)
  );
}

export function presentEntry(entry: AuthoredEntry, goal: OwnedGoal, caller: Person): Contribution {
  const { author_name: name } = entry;
  const seesAll = entry.user_id === caller.id || isInOwnersFamily(goal, caller);
  return {
    id: entry.id,
    client_id: entry.client_id,
    goal_id: entry.goal_id,
    user_id: name === null ? null : entry.user_id,
    display_name: name === null ? FORMER_MEMBER : seesAll ? name : firstName(name),
    kind: entry.kind,
    amount_cents: entry.amount_cents,
    note: seesAll && name !== null ? entry.note : null,
    replaces_id: entry.replaces_id,
    revision: entry.revision,
    occurred_at: entry.occurred_at,
    undone_at: entry.undone_at,
    created_at: entry.created_at,
    can_change: entry.undone_at === null && mayChange(entry, caller),
  };
}

export interface Outcome extends SettledGoal {
  entry: AuthoredEntry;
  /** The call had been made before, and changed nothing this time. */
  repeated?: true;
}

export function presentOutcome(
  { entry, goal, badge }: Outcome,
  caller: Person,
  now: number,
): EntryReply {
  return {
    contribution: presentEntry(entry, goal, caller),
    goal: presentGoal(goal, now),
    badge: isInOwnersFamily(goal, caller) ? badge : null,
  };
}
