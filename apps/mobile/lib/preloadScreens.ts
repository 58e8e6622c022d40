import type { Role } from '@ksg/core';

/** A phone's bundle already holds every screen. */
export function preloadScreens(_role: Role): () => void {
  return () => undefined;
}
