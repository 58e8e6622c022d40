import { useState } from 'react';
import { isApiFailure } from '@/lib/api/failure';
import { recordsApi } from '@/lib/api/recordsApi';
import { OWN_LIST } from '@/lib/offline/goalCache';
import { steadyGoals, type ShownGoal } from '@/lib/offline/shownGoal';
import { useGoalCache, useQueue } from './useRecords';
import { useToday } from './useToday';

export type { ShownGoal };

/** How other people's entries reach a screen that stays open. */
const POLLING = { pollingInterval: 10_000, skipPollingIfUnfocused: true };

interface Refresh {
  error?: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface GoalQuery<Data> extends Refresh {
  data: Data | undefined;
  isLoading: boolean;
  isError: boolean;
}

/** `ids` is undefined while it is not known which goals there are. */
function useShownGoals(ids: string[] | undefined): ShownGoal[] | undefined {
  const { goals } = useGoalCache();
  const queue = useQueue();
  const [show] = useState(steadyGoals);
  // Renders again at midnight, when the plans change.
  useToday();
  return ids && queue.ready
    ? show(
        ids.flatMap((id) => goals[id] ?? []),
        queue,
      )
    : undefined;
}

function useGoalQuery<Data>(data: Data | undefined, refresh: Refresh): GoalQuery<Data> {
  const ready = [useGoalCache(), useQueue()].every((state) => state.ready);
  // Offline, the call fails before the device's copy has been read.
  const error = ready ? refresh.error : undefined;
  return {
    data,
    error,
    isError: !!error,
    isLoading: !data && !error,
    // A poll behind goals that are on screen is nothing to show.
    isFetching: !data && refresh.isFetching,
    refetch: refresh.refetch,
  };
}

/** The person's goals of every status, or a child's, with queued entries counted. */
export function useGoals(kidId?: string): GoalQuery<ShownGoal[]> {
  const refresh = recordsApi.useRefreshGoalsQuery(kidId, POLLING);
  return useGoalQuery(useShownGoals(useGoalCache().lists[kidId ?? OWN_LIST]), refresh);
}

export function useGoal(id: string): GoalQuery<ShownGoal> & { isGone: boolean } {
  const refresh = recordsApi.useRefreshGoalQuery(id, POLLING);
  const query = useGoalQuery(useShownGoals([id])?.[0], refresh);
  return { ...query, isGone: isApiFailure(query.error) && query.error.status === 404 };
}
