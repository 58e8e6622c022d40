import { CADENCES, type Cadence } from '@ksg/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useSyncExternalStore } from 'react';
import { personKey } from '@/lib/store/personStorage';
import { useSignIn } from './useSession';

// Shared, so that a goal's card follows the toggle on its detail screen.
const chosen = new Map<string, Cadence>();
const listeners = new Set<() => void>();

function watch(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function choose(key: string, cadence: Cadence): void {
  chosen.set(key, cadence);
  for (const listener of listeners) listener();
}

/** Whether a goal's plan shows by day, week or month. Each goal remembers its own. */
export function useCadence(goalId: string): [Cadence, (cadence: Cadence) => void] {
  const key = personKey(useSignIn().user.id, `cadence.${goalId}`);
  useEffect(() => {
    void AsyncStorage.getItem(key).then((stored) => {
      const cadence = CADENCES.find((each) => each === stored);
      if (cadence && !chosen.has(key)) choose(key, cadence);
    });
  }, [key]);

  return [
    useSyncExternalStore(watch, () => chosen.get(key) ?? 'week'),
    (cadence) => {
      choose(key, cadence);
      void AsyncStorage.setItem(key, cadence);
    },
  ];
}
