import { Cron } from 'croner';

import type { Context } from '../context';
import { FEATURES } from '../features';
import type { Job } from './job';

export const JOBS: Job[] = FEATURES.flatMap((feature) => feature.jobs ?? []);

/** Runs each job now and every minute. The returned function stops them, and waits for any at work. */
export function startJobs(ctx: Context): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();

  // Side by side, so that a slow mail server holds up no report or deletion.
  function startIdleJobs(): void {
    for (const job of JOBS.filter((each) => !running.has(each))) {
      const run = job
        .run(ctx)
        .catch((err: unknown) => ctx.log.error({ err, job: job.name }, 'Job failed'))
        .finally(() => running.delete(job));
      running.set(job, run);
    }
  }

  startIdleJobs();
  const everyMinute = new Cron('* * * * *', startIdleJobs);
  return async () => {
    everyMinute.stop();
    await Promise.all(running.values());
  };
}
