import { planStatusAt } from '@ksg/core';
import { meApi } from '@/lib/api/meApi';
import { showPlanExpired } from '@/lib/api/showPlanExpired';
import { useAppDispatch } from './useAppDispatch';
import { useMe } from './useMe';

/** How long a tap waits to learn that the plan was bought a moment ago. */
const PATIENCE_MS = 1500;

/** Returns a function that runs `write` unless the family's plan has expired. */
export function useWriteGuard(): (write: () => void) => void {
  const { family } = useMe();
  const dispatch = useAppDispatch();

  async function askAgain(write: () => void): Promise<void> {
    const fresh = await Promise.race([
      dispatch(meApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true })),
      new Promise<undefined>((giveUp) => setTimeout(giveUp, PATIENCE_MS)),
    ]);
    if (fresh?.isSuccess && fresh.data.family?.plan_status !== 'expired') write();
    else showPlanExpired();
  }

  return (write) => {
    if (family && planStatusAt(family, Date.now()) === 'expired') void askAgain(write);
    else write();
  };
}
