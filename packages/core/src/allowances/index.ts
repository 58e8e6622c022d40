export * from './schedule';
export * from './schemas';
export * from './types';
