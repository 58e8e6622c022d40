export * from './goalProgress';
export * from './types';
