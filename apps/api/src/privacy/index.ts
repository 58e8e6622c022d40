import type { Feature } from '../feature';
import { deletionsJob } from './erase';
import { privacyRoutes } from './routes';

export const privacy: Feature = { routes: privacyRoutes, jobs: [deletionsJob] };
