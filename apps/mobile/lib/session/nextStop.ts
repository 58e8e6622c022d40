import type { Href } from 'expo-router';

let stop: Href | null = null;

/** Where to go, in place of their first screen, when the next person opens the app. */
export function setNextStop(href: Href | null): void {
  stop = href;
}

export function takeNextStop(): Href | null {
  const taken = stop;
  stop = null;
  return taken;
}
