import type { SignIn } from '@ksg/core';
import { createContext, use, useSyncExternalStore } from 'react';
import { getSession, watchSession, type Session } from '@/lib/session/session';

export const useSession = (): Session => useSyncExternalStore(watchSession, getSession);

export const SignInContext = createContext<SignIn | null>(null);

/** The token and user of whoever has the app open, for screens behind the sign-in guard. */
export function useSignIn(): SignIn {
  const signIn = use(SignInContext);
  if (!signIn) throw new Error('This screen needs someone who is signed in.');
  return signIn;
}
