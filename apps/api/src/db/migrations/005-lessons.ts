import type { Migration } from './columns';

export const createLessons: Migration = async () => {};
