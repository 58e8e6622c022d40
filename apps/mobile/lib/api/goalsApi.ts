import { MINUTE_MS, type Goal, type GoalChanges, type NewGoal, type TrendPoint } from '@ksg/core';
import { forgetGoal, keepGoal } from '@/lib/offline/activeRecords';
import type { Jpeg } from '@/lib/photos/photoFiles';
import { baseApi } from './baseApi';

interface Upload {
  jpeg: Jpeg;
  onProgress: (percent: number) => void;
}

async function keepReply({ goal }: { goal: Goal }): Promise<Goal> {
  await keepGoal(goal);
  return goal;
}

export const goalsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<{ photo_path: string }, Upload>({
      query: ({ jpeg, onProgress }) => ({
        url: '/photos',
        method: 'POST',
        data: jpeg.slice().buffer,
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: MINUTE_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(Math.floor(progress * 100)),
      }),
    }),
    createGoal: build.mutation<Goal, NewGoal>({
      query: (data) => ({ url: '/goals', method: 'POST', data }),
      transformResponse: keepReply,
      invalidatesTags: ['Goal'],
    }),
    changeGoal: build.mutation<Goal, GoalChanges & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/goals/${id}`, method: 'PATCH', data }),
      transformResponse: keepReply,
      // A restore can complete a goal, and so earn a badge.
      invalidatesTags: ['Goal', 'Me'],
    }),
    deleteGoal: build.mutation<null, string>({
      query: (id) => ({ url: `/goals/${id}`, method: 'DELETE' }),
      async transformResponse(_reply, _meta, id) {
        await forgetGoal(id);
        return null;
      },
    }),
    /** `revision` only asks again when the goal has changed; each goal has one cache entry. */
    getGoalTrend: build.query<TrendPoint[], { id: string; revision: number }>({
      query: ({ id }) => `/goals/${id}/trend`,
      transformResponse: ({ points }: { points: TrendPoint[] }) => points,
      serializeQueryArgs: ({ queryArgs }) => ({ id: queryArgs.id }),
      forceRefetch: ({ currentArg, previousArg }) => currentArg?.revision !== previousArg?.revision,
    }),
  }),
});
