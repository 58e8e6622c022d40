import type { Me } from '@ksg/core';
import { useMemo } from 'react';
import { meApi } from '@/lib/api/meApi';
import { useSignIn } from './useSession';

/** Never waits. Just after a first sign-in it holds only the user, until the API has answered. */
export function useMe(): Me {
  const { user } = useSignIn();
  const { me } = meApi.endpoints.getMe.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ me: data }),
  });
  return useMemo(() => me ?? { user, family: null, stats: null, badges: [] }, [me, user]);
}
