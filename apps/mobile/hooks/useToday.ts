import { dayIn, MINUTE_MS, type Day } from '@ksg/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useMe } from './useMe';

/** Timers stop while a phone sleeps, so this looks at the clock each minute and on waking. */
function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    onTick();
  }
  tick();
  const waking = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

/** Today in the family's time zone, wherever the phone is. It changes at their midnight. */
export function useToday(): Day {
  const { time_zone } = useMe().user;
  return useSyncExternalStore(watchClock, () => dayIn(Date.now(), time_zone));
}
