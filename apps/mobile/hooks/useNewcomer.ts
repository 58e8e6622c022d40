import type { Profile, Role, SignIn } from '@ksg/core';
import { useLocalSearchParams } from 'expo-router';
import { setNextStop } from '@/lib/session/nextStop';
import { signInWith } from '@/lib/session/session';
import { deviceTimeZone } from '@/lib/timeZones';

/** What the screens before sign-in pass along. */
export type NewcomerParams = { role?: Role; born?: string; birthday?: 'yes'; invited?: 'yes' };

interface Newcomer {
  params: NewcomerParams;
  role: Role;
  /** All of a profile but its role and name. */
  details: Omit<Profile, 'role' | 'display_name'>;
  enter: (signIn: SignIn) => Promise<void>;
}

export function useNewcomer(): Newcomer {
  const params = useLocalSearchParams<NewcomerParams>();
  return {
    params,
    role: params.role ?? 'parent',
    details: {
      time_zone: deviceTimeZone(),
      ...(params.born && { birth_year: Number(params.born), had_birthday: !!params.birthday }),
    },
    enter(signIn) {
      if (params.invited) setNextStop(signIn.user.role, '/join');
      return signInWith(signIn);
    },
  };
}
