import type { Goal } from '@ksg/core';
import { useEffect, useMemo, useRef } from 'react';
import { recordsApi } from '@/lib/api/recordsApi';
import { mergeEntries, showHistory, type ShownEntry } from '@/lib/offline/history';
import { entriesIn } from '@/lib/offline/queued';
import { useGoalCache, useQueue, useRecords } from './useRecords';
import { useSignIn } from './useSession';

export interface History {
  entries: ShownEntry[];
  /** What lies past the last entry. */
  rest: 'nothing' | 'more' | 'loading' | 'unreachable';
  loadMore: () => void;
}

/** The entries kept on the device, the pages fetched so far and the queued ones, newest first. */
export function useGoalHistory({ id, revision }: Pick<Goal, 'id' | 'revision'>): History {
  const { user } = useSignIn();
  const { cache } = useRecords();
  const kept = useGoalCache().histories[id];
  const { jobs } = useQueue();
  const { currentData, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    recordsApi.useGetHistoryInfiniteQuery(id);

  useEffect(() => void cache.keepEntries(id, []), [cache, id]);

  // The rows follow the total. A fetch already under way may be older, so this waits for it to end.
  const fetchedFor = useRef(revision);
  useEffect(() => {
    if (isFetching || fetchedFor.current === revision) return;
    fetchedFor.current = revision;
    void refetch();
  }, [isFetching, refetch, revision]);

  const entries = useMemo(() => {
    const paged = currentData?.pages.flatMap((page) => page.contributions) ?? [];
    return showHistory(mergeEntries(kept ?? [], paged), entriesIn(jobs, id), user);
  }, [currentData, id, jobs, kept, user]);

  const unfinished = isFetching ? 'loading' : isError ? 'unreachable' : 'more';
  return {
    entries,
    rest: currentData && !hasNextPage ? 'nothing' : unfinished,
    loadMore: () => void (currentData ? fetchNextPage() : refetch()),
  };
}
