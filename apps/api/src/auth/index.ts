import type { Feature } from '../feature';

export const auth: Feature = { routes: [] };
