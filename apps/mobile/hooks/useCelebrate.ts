import type { NewEntry } from '@ksg/core';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useRecords } from './useRecords';
import { useSignIn } from './useSession';

/** Returns a function that opens a goal's celebration, and notes that a kid has had it. */
export function useCelebrate(): (goalId: string, fromStep?: number, entry?: NewEntry) => void {
  const { queue, celebrated } = useRecords();
  const isKid = useSignIn().user.role === 'kid';
  return useCallback(
    (goalId, fromStep, entry) => {
      celebrated.set(goalId, entry);
      // Queued behind the entry that reaches the goal. At worst the kid celebrates twice.
      if (isKid) queue.add({ type: 'celebrated', goalId }).catch(() => undefined);
      router.push({ pathname: '/celebrate/[id]', params: { id: goalId, from: fromStep } });
    },
    [celebrated, isKid, queue],
  );
}
