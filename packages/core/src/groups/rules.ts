import type { Role } from '../accounts/types';
import type { Goal } from '../goals/types';

/** Counts those who wait, and not the owner. */
export const MAX_GROUP_MEMBERS = 50;

/** The owner and the family's parents remove people and change the code. */
export const managesGroup = ({ relation }: Pick<Goal, 'relation'>): boolean =>
  relation !== 'member';

/** A parent of the owner's family decides, or the owner where there is no family. */
export function mayLetIn(goal: Pick<Goal, 'relation' | 'owner_family_id'>, role: Role): boolean {
  return managesGroup(goal) && (role === 'parent' || goal.owner_family_id === null);
}
