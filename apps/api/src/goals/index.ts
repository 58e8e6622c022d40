import type { Feature } from '../feature';
import { goalRoutes } from './routes';

export const goals: Feature = { routes: goalRoutes };
