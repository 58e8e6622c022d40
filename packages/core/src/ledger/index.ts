export * from './badges';
export * from './entries';
export * from './queueMarks';
export * from './schemas';
export * from './types';
