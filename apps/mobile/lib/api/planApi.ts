import type { PlanDetails } from '@ksg/core';
import { baseApi } from './baseApi';

const transformResponse = ({ plan }: { plan: PlanDetails }): PlanDetails => plan;

export const planApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPlan: build.query<PlanDetails, void>({
      query: () => '/plan',
      transformResponse,
      providesTags: ['Plan'],
    }),
    purchasePlan: build.mutation<PlanDetails, void>({
      query: () => ({ url: '/plan/purchase', method: 'POST' }),
      transformResponse,
      invalidatesTags: ['Plan', 'Me'],
    }),
  }),
});
