import type { Feature } from '../feature';

export const privacy: Feature = { routes: [] };
