import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { recordsApi } from '@/lib/api/recordsApi';
import { useCelebrate } from './useCelebrate';
import { useGoalCache, useQueue, useRecords } from './useRecords';

/** Opens the celebration of a goal that someone else reached, when the kid is next on Home. */
export function useUnseenCelebration(): void {
  const { queue, celebrated } = useRecords();
  const celebrate = useCelebrate();
  const [fetchUnseen] = recordsApi.useFetchUnseenCelebrationsMutation();
  const { ready } = useQueue();
  const onHome = usePathname() === '/home';
  const reachedIds = Object.values(useGoalCache().goals)
    .flatMap((goal) => (goal?.status === 'reached' ? [goal.id] : []))
    .join();

  useEffect(() => {
    if (!onHome || !ready || !reachedIds) return;
    for (const job of queue.get().jobs) {
      if (job.type === 'celebrated') celebrated.set(job.goalId, celebrated.get(job.goalId));
    }
    let left = false;
    void fetchUnseen().then(({ data }) => {
      const unseen = data?.goal_ids.find((id) => reachedIds.includes(id) && !celebrated.has(id));
      if (unseen && !left) celebrate(unseen);
    });
    return () => {
      left = true;
    };
  }, [celebrate, celebrated, fetchUnseen, onHome, queue, reachedIds, ready]);
}
