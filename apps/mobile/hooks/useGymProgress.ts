import { countFinish, MINUTE_MS, NO_STREAK, type GymProgress } from '@ksg/core';
import { useMemo } from 'react';
import { lessonsApi } from '@/lib/api/lessonsApi';
import { useMe } from './useMe';
import { useQueuedLessons } from './useRecords';

/** The one subscription behind `useGymProgress`. It is also how a new assignment arrives. */
export function useFreshGymProgress(): void {
  lessonsApi.useGetGymProgressQuery(useMe().user.id, {
    pollingInterval: MINUTE_MS,
    skipPollingIfUnfocused: true,
  });
}

/** What the API last said of the kid, with queued lessons counted. It never waits. */
export function useGymProgress(): GymProgress {
  const { user, stats } = useMe();
  const queued = useQueuedLessons();
  const { known } = lessonsApi.endpoints.getGymProgress.useQueryState(user.id, {
    selectFromResult: ({ data }) => ({ known: data }),
  });
  return useMemo(
    () =>
      queued.reduce<GymProgress>(
        (progress, finish) => countFinish(progress, finish, user.time_zone),
        known ?? {
          coins: stats?.coins ?? 0,
          streak: stats ?? NO_STREAK,
          recent_days: [],
          done: {},
          assignments: [],
        },
      ),
    [known, queued, stats, user.time_zone],
  );
}
