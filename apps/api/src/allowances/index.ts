import type { Feature } from '../feature';

export const allowances: Feature = { routes: [] };
