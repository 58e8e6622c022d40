import type { ParentNotice } from '@ksg/core';
import { baseApi } from './baseApi';

export const noticesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotices: build.query<ParentNotice[], void>({
      query: () => '/notices',
      transformResponse: ({ notices }: { notices: ParentNotice[] }) => notices,
      providesTags: ['Notices'],
    }),
    markNoticesRead: build.mutation<unknown, string[]>({
      query: (ids) => ({ url: '/notices/read', method: 'POST', data: { ids } }),
      async onQueryStarted(ids, { dispatch, queryFulfilled }) {
        const read_at = new Date().toISOString();
        const { undo } = dispatch(
          noticesApi.util.updateQueryData('getNotices', undefined, (notices) => {
            for (const notice of notices) if (ids.includes(notice.id)) notice.read_at = read_at;
          }),
        );
        await queryFulfilled.catch(undo);
      },
      invalidatesTags: ['Notices'],
    }),
  }),
});
