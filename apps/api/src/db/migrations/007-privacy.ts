import type { Migration } from './columns';

export const createPrivacy: Migration = async () => {};
