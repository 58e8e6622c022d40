import type { Role } from '@ksg/core';
import type { Href } from 'expo-router';

let next: { role: Role; href: Href } | null = null;

/** A screen to open over the first one, if the next person to open the app has this role. */
export function setNextStop(role: Role, href: Href): void {
  next = { role, href };
}

export function takeNextStop(role: Role): Href | null {
  const taken = next;
  next = null;
  return taken?.role === role ? taken.href : null;
}
