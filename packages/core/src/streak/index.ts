export * from './gymProgress';
export * from './rewards';
export * from './schemas';
export * from './streak';
export * from './types';
