import { useMemo, useSyncExternalStore } from 'react';
import { recordsOf } from '@/lib/offline/activeRecords';
import type { CacheState } from '@/lib/offline/goalCache';
import type { FinishedLesson, QueueState } from '@/lib/offline/queued';
import type { Records } from '@/lib/offline/records';
import { useAppDispatch } from './useAppDispatch';

export function useRecords(): Records {
  const dispatch = useAppDispatch();
  return useMemo(() => recordsOf(dispatch((_dispatch, _getState, extra) => extra)), [dispatch]);
}

export function useQueue(): QueueState {
  const { queue } = useRecords();
  return useSyncExternalStore(queue.subscribe, queue.get);
}

export function useGoalCache(): CacheState {
  const { cache } = useRecords();
  return useSyncExternalStore(cache.subscribe, cache.get);
}

/** The finished lessons that the API does not have yet, oldest first. */
export function useQueuedLessons(): FinishedLesson[] {
  const { jobs } = useQueue();
  return useMemo(() => jobs.flatMap((job) => (job.type === 'lesson' ? [job.lesson] : [])), [jobs]);
}
