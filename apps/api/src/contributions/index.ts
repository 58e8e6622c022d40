import type { Feature } from '../feature';

export const contributions: Feature = { routes: [] };
