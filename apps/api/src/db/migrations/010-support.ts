import type { Migration } from './columns';

export const createSupport: Migration = async () => {};
