import type { Me, MeChanges } from '@ksg/core';
import { baseApi } from './baseApi';

export const meApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<Me, void>({ query: () => '/me', providesTags: ['Me'] }),
    updateMe: build.mutation<Me, MeChanges>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => undefined);
        if (reply) dispatch(meApi.util.updateQueryData('getMe', undefined, () => reply.data));
      },
      invalidatesTags: ['Family', 'Goals', 'Goal', 'History', 'GroupPeople'],
    }),
  }),
});
