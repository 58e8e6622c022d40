import type { Feature } from '../feature';
import { codeRoutes } from './codeRoutes';
import { familyRoutes } from './familyRoutes';
import { unapprovedKidsJob } from './linking';
import { meRoutes } from './meRoutes';

export const family: Feature = {
  routes: [...meRoutes, ...codeRoutes, ...familyRoutes],
  jobs: [unapprovedKidsJob],
};
