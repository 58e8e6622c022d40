import type { Role } from '@ksg/core';
import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useSession } from '@/hooks/useSession';
import { takeNextStop } from '@/lib/session/nextStop';

const FIRST_SCREENS: Record<Role, Href> = {
  kid: '/home',
  parent: '/portal',
  member: '/my-groups',
};

/** Sends each person to their place. */
export default function Index(): null {
  const { current, people } = useSession();
  const { role, status } = current?.user ?? {};
  const holdsPeople = people.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (status === 'pending_approval') return router.replace('/waiting');
      if (!role) return router.replace(holdsPeople ? '/people' : '/welcome');
      router.replace(FIRST_SCREENS[role]);
      const stop = takeNextStop(role);
      if (stop) router.push(stop);
    }, [role, status, holdsPeople]),
  );
  return null;
}
