import type { AmountFix, EntryReply, FixReply, Goal, HistoryPage, NewEntry } from '@ksg/core';
import { recordsOf } from '@/lib/offline/activeRecords';
import { OWN_LIST } from '@/lib/offline/goalCache';
import { baseApi } from './baseApi';

export type EntryChange =
  | { url: '/contributions' | '/contributions/cancel'; data: NewEntry }
  | { url: `/contributions/${string}/undo`; data?: undefined }
  | { url: `/contributions/${string}/fix`; data: AmountFix };

/** Goals and recent entries go to the device's records, where screens read them with the queue. */
export const recordsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    refreshGoals: build.query<null, string | undefined>({
      async queryFn(kid_id, { extra }, _options, call) {
        const keep = recordsOf(extra).cache.expectList(kid_id ?? OWN_LIST);
        const { data, error } = await call({ url: '/goals', params: { kid_id } });
        if (error?.status === 404) await keep([]);
        if (error) return { error };
        await keep((data as { goals: Goal[] }).goals);
        return { data: null };
      },
      providesTags: ['Goal', 'Goals'],
    }),

    refreshGoal: build.query<null, string>({
      async queryFn(id, { extra }, _options, call) {
        const { cache } = recordsOf(extra);
        const { data, error } = await call(`/goals/${encodeURIComponent(id)}`);
        if (error?.status === 404) await cache.forgetGoal(id);
        if (error) return { error };
        await cache.keepGoal((data as { goal: Goal }).goal);
        return { data: null };
      },
      providesTags: ['Goal'],
      keepUnusedDataFor: 0,
    }),

    getHistory: build.infiniteQuery<HistoryPage, string, string>({
      async queryFn({ queryArg: id, pageParam: cursor }, { extra }, _options, call) {
        const { data, error } = await call({
          url: `/goals/${id}/contributions`,
          params: { cursor: cursor || undefined },
        });
        if (error) return { error };
        const page = data as HistoryPage;
        if (!cursor) void recordsOf(extra).cache.keepEntries(id, page.contributions);
        return { data: page };
      },
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: ({ next_cursor }) => next_cursor,
      },
      providesTags: ['History'],
      // Otherwise every page that was ever scrolled to is fetched again at the next visit.
      keepUnusedDataFor: 0,
    }),

    /** The changes that need a connection. */
    changeEntry: build.mutation<EntryReply | FixReply, EntryChange>({
      async queryFn(change, { extra }, _options, call) {
        const { data, error } = await call({ ...change, method: 'POST' });
        if (error) return { error };
        await recordsOf(extra).keepReply(data as EntryReply);
        return { data: data as EntryReply };
      },
      invalidatesTags: (reply) => (reply ? ['Me', 'GroupPeople'] : ['Goal']),
    }),

    // Not a query, since an answer kept from the last run would celebrate again.
    fetchUnseenCelebrations: build.mutation<{ goal_ids: string[] }, void>({
      query: () => '/celebrations',
    }),
  }),
});
