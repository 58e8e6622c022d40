export * from './goalProgress';
export * from './goalRules';
export * from './pace';
export * from './photoLimits';
export * from './schemas';
export * from './types';
