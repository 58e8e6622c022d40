import type { Feature } from '../feature';

export const plan: Feature = { routes: [] };
