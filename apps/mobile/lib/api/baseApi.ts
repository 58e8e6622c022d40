import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';
import { callApi, type ApiRequest } from './client';
import type { ApiFailure } from './failure';

const TAGS = [
  'Me',
  'Family',
  'Goal',
  'Goals',
  'History',
  'Lessons',
  'Assignments',
  'Notices',
  'Allowances',
  'Promises',
  'Reports',
  'Plan',
  'GroupPeople',
  'Deletion',
] as const;

export type ApiState = CombinedState<Record<string, never>, (typeof TAGS)[number], 'api'>;

/** Whom a store's calls are made as. It is the extra argument of the store's thunks. */
export interface Credentials {
  userId: string;
  token: string;
  onRefused: () => void;
}

export const cacheRestored = createAction<ApiState>('cache/restored');

const baseQuery: BaseQueryFn<string | ApiRequest, unknown, ApiFailure> = async (
  request,
  { extra, signal, dispatch },
) => {
  const credentials = extra as Credentials | undefined;
  const result = await callApi(credentials?.token, {
    signal,
    ...(typeof request === 'string' ? { url: request } : request),
  });
  if (result.error?.status === 401) credentials?.onRefused();
  if (result.error?.status === 403) dispatch(baseApi.util.invalidateTags(['Me', 'Plan']));
  return result;
};

/** Features add their endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAGS,
  // What was seen once shows at once, offline too, and is refreshed behind the screen.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action: UnknownAction): ApiState | undefined =>
    cacheRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});
