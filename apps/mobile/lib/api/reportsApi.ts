import type { WeeklyReport } from '@ksg/core';
import { baseApi } from './baseApi';

export const { useGetReportsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReports: build.query<{ reports: WeeklyReport[] }, string>({
      query: (kid_id) => ({ url: '/reports', params: { kid_id } }),
      providesTags: ['Reports'],
    }),
  }),
});
