export * from './age';
export * from './consent';
export * from './schemas';
export * from './types';
