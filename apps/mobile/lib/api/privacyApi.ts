import type { DeletableAccount, DeletionReply } from '@ksg/core';
import { baseApi } from './baseApi';

export const { useGetAccountsQuery, useRequestDeletionMutation, useCancelDeletionMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getAccounts: build.query<{ accounts: DeletableAccount[] }, void>({
        query: () => '/deletion',
        providesTags: ['Deletion', 'Family'],
      }),
      // Invalidates nothing: after deleting oneself, a refetch would only be refused.
      requestDeletion: build.mutation<DeletionReply, string>({
        query: (user_id) => ({ url: '/deletion', method: 'POST', data: { user_id } }),
      }),
      cancelDeletion: build.mutation<unknown, string>({
        query: (user_id) => ({ url: '/deletion/cancel', method: 'POST', data: { user_id } }),
        invalidatesTags: ['Deletion', 'Notices'],
      }),
    }),
  });
