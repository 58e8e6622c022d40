export * from './reportWeeks';
export * from './tally';
export * from './types';
