import type { Migration } from './columns';

export const createAllowances: Migration = async () => {};
