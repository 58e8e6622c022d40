import type { Migration } from './columns';

export const createSignIn: Migration = async () => {};
