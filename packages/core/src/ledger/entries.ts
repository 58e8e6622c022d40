import type { Role } from '../accounts/types';
import type { Goal, GoalStatus } from '../goals/types';
import { formatCents } from '../money';
import type { EntryKind } from './types';

/** An amount above this is more often a slip than meant, so the form asks once. */
export const LARGE_ENTRY_CENTS = 10_000;

export const FORMER_MEMBER = 'Former member';

/** All of a name that someone outside the family sees. */
export const firstName = (displayName: string): string => displayName.replace(/\s.*/su, '');

export type Totals = Pick<Goal, 'own_cents' | 'gift_cents'>;

/** The totals with an entry counted, or with `times` -1, taken back. */
export function countEntry(
  { own_cents, gift_cents }: Totals,
  { kind, amount_cents }: { kind: EntryKind; amount_cents: number },
  times: number = 1,
): Totals {
  const change = (kind === 'take_out' ? -amount_cents : amount_cents) * times;
  return kind === 'gift'
    ? { own_cents, gift_cents: gift_cents + change }
    : { own_cents: own_cents + change, gift_cents };
}

/** An archived goal keeps its status, and is judged again when it is restored. */
export function statusByTotals(goal: Totals & Pick<Goal, 'status' | 'target_cents'>): GoalStatus {
  if (goal.status === 'archived') return 'archived';
  return goal.own_cents + goal.gift_cents >= goal.target_cents ? 'reached' : 'active';
}

/** What someone who can see a goal may record on it. The first is their usual kind. */
export function entryKindsFor(goal: Pick<Goal, 'type' | 'relation'>, role: Role): EntryKind[] {
  if (goal.type === 'group') return ['saving'];
  if (goal.relation === 'parent') return ['gift'];
  return goal.relation === 'owner' && role === 'kid' ? ['saving', 'take_out'] : [];
}

/** Why more than the kid's own savings cannot come out. */
export const takeOutLimitMessage = (ownCents: number): string =>
  `You can take out up to ${formatCents(ownCents)}, which is what you put aside yourself.`;
