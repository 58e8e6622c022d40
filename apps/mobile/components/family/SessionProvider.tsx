import { MINUTE_MS, type User } from '@ksg/core';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { SignInContext, useSession } from '@/hooks/useSession';
import { meApi } from '@/lib/api/meApi';
import { noteUser, saveCacheNow } from '@/lib/session/session';
import { watchFocusAndNetwork } from '@/lib/store/refreshTriggers';

const WAITING_POLL_MS = 2000;

/** Gives the screens the open person and that person's store. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const { current, store } = useSession();

  useEffect(() => watchFocusAndNetwork(store.dispatch), [store]);
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => void saveCacheNow());
    return () => leaving.remove();
  }, []);

  return (
    <Provider store={store}>
      <SignInContext value={current}>
        {current && <FreshMe key={current.token} user={current.user} />}
        {children}
      </SignInContext>
    </Provider>
  );
}

/** The one subscription behind `useMe`. It is also how a waiting kid learns of the approval. */
function FreshMe({ user }: { user: User }): null {
  const { data } = meApi.useGetMeQuery(undefined, {
    pollingInterval: user.status === 'pending_approval' ? WAITING_POLL_MS : MINUTE_MS,
    skipPollingIfUnfocused: true,
  });
  useEffect(() => {
    if (data) void noteUser(data.user);
  }, [data]);
  return null;
}
