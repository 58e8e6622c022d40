import type { Feature } from '../feature';

export const goals: Feature = { routes: [] };
