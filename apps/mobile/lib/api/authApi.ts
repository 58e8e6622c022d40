import type { AppleSignIn, EmailSignIn, KidStart, SignIn } from '@ksg/core';
import { baseApi } from './baseApi';
import type { ApiRequest } from './client';

const post =
  (url: string) =>
  (data: object): ApiRequest => ({ url, method: 'POST', data });

export const {
  useGetSignInOptionsQuery,
  useSendEmailCodeMutation,
  useProveMutation,
  useStartKidMutation,
  useEnterKidCodeMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSignInOptions: build.query<{ apple: boolean }, void>({ query: () => '/auth/options' }),
    sendEmailCode: build.mutation<unknown, { email: string }>({ query: post('/auth/code') }),
    prove: build.mutation<SignIn, EmailSignIn | AppleSignIn>({
      query: (data) => post('email' in data ? '/auth/verify' : '/auth/apple')(data),
    }),
    startKid: build.mutation<SignIn, KidStart>({ query: post('/auth/kid-start') }),
    enterKidCode: build.mutation<SignIn, { code: string }>({ query: post('/auth/kid-code') }),
  }),
});
