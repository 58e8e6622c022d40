import type { Migration } from './columns';

export const createReports: Migration = async () => {};
