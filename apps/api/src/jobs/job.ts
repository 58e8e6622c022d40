import type { Context } from '../context';

/** Does whatever is due, however late. It must be safe to run twice, or in two processes at once. */
export interface Job {
  name: string;
  run: (ctx: Context) => Promise<unknown>;
}
