import type { FamilyPeople, IssuedCode, LinkPreview, User } from '@ksg/core';
import { baseApi } from './baseApi';
import type { ApiRequest } from './client';

const sendCode =
  (url: string) =>
  (code: string): ApiRequest => ({ url, method: 'POST', data: { code } });

export const {
  useGetFamilyQuery,
  useNewLinkCodeMutation,
  usePreviewKidMutation,
  useApproveKidMutation,
  useDeclineKidMutation,
  useDeletePendingMeMutation,
  useNewParentCodeMutation,
  useJoinFamilyMutation,
  useNewSignInCodeMutation,
  useSignKidOutMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getFamily: build.query<FamilyPeople, void>({
      query: () => '/family',
      providesTags: ['Family'],
    }),
    newLinkCode: build.mutation<IssuedCode, void>({
      query: () => ({ url: '/link/code', method: 'POST' }),
      invalidatesTags: ['Me'],
    }),
    previewKid: build.mutation<{ kid: LinkPreview }, string>({ query: sendCode('/link/preview') }),
    approveKid: build.mutation<{ kid: User }, string>({
      query: sendCode('/link/approve'),
      invalidatesTags: ['Family', 'Goal', 'Goals'],
    }),
    declineKid: build.mutation<unknown, string>({ query: sendCode('/link/decline') }),
    deletePendingMe: build.mutation<unknown, void>({
      query: () => ({ url: '/me', method: 'DELETE' }),
    }),
    newParentCode: build.mutation<IssuedCode, void>({
      query: () => ({ url: '/family/parent-code', method: 'POST' }),
    }),
    joinFamily: build.mutation<FamilyPeople, string>({
      query: sendCode('/family/join'),
      invalidatesTags: ['Me', 'Family', 'Goal', 'Goals', 'Plan', 'Allowances', 'Promises'],
    }),
    newSignInCode: build.mutation<IssuedCode, string>({
      query: (kidId) => ({ url: `/family/kids/${kidId}/sign-in-code`, method: 'POST' }),
    }),
    signKidOut: build.mutation<unknown, string>({
      query: (kidId) => ({ url: `/family/kids/${kidId}/sign-out`, method: 'POST' }),
    }),
  }),
});
