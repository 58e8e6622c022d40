import type { SupportMessage } from '@ksg/core';
import { baseApi } from './baseApi';

export const { useContactSupportMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    contactSupport: build.mutation<unknown, SupportMessage>({
      query: (data) => ({ url: '/support', method: 'POST', data }),
    }),
  }),
});
