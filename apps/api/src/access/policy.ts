import type { Role } from '@ksg/core';

import { conflict, notFound, notSignedIn } from '../errors';
import type { Caller } from './caller';
import { requirePlan } from './person';

/**
 * Who may call a route. Whether they may touch one record is decided by `goalAccess` and
 * `kidAccess`, inside the transaction that touches it.
 */
export type Policy =
  | 'public'
  | {
      roles: readonly Role[];
      /** Open to a kid who still waits for approval. */
      allowPending?: true;
      /** Refused once the caller's own family's plan has expired. */
      needsPlan?: true;
    };

export const ANY_ROLE: readonly Role[] = ['kid', 'parent', 'member'];

export function enforcePolicy(policy: Policy, caller: Caller | null, now: number): void {
  if (policy === 'public') return;
  if (!caller) throw notSignedIn();
  if (caller.status === 'pending_approval' && !policy.allowPending) {
    throw conflict('pending_approval', 'A parent needs to approve this account first.');
  }
  if (!policy.roles.includes(caller.role)) throw notFound();
  if (policy.needsPlan) requirePlan(caller, now);
}
