export * from './catalog';
export * from './growth';
export * from './pictures';
export * from './types';
