import type { Queue } from './queue';
import { laneOf, type Queued, type WaitReason } from './queued';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Tries one job, and resolves to why it must wait, if it must. */
export type Deliver = (job: Queued) => Promise<WaitReason | undefined>;

export interface Sender {
  /** Tries every lane now, and resolves when each has emptied or must wait again. */
  wake: () => Promise<void>;
  stop: () => void;
}

interface Pause {
  /** The lane resumes early if another job takes this one's place. */
  job: Queued;
  timer: ReturnType<typeof setTimeout> | undefined;
}

/** Doubles with each failure, and is spread so that phones do not all return at once. */
function retryDelayMs(failures: number): number {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (1 - Math.random() / 4);
}

/** Sends the queue's jobs as they come, one at a time in each lane. */
export function startSender(queue: Queue, deliver: Deliver): Sender {
  const running = new Map<string, Promise<void>>();
  const pauses = new Map<string, Pause>();
  const failures = new Map<string, number>();
  let stopped = false;

  const firstIn = (lane: string): Queued | undefined =>
    queue.get().jobs.find((job) => laneOf(job) === lane);

  function pause(lane: string, job: Queued, reason: WaitReason): void {
    const failed = failures.get(lane) ?? 0;
    failures.set(lane, failed + 1);
    const passes = reason === 'offline' || reason === 'plan';
    const timer = passes ? setTimeout(() => void run(lane), retryDelayMs(failed)) : undefined;
    pauses.set(lane, { job, timer });
    queue.setWait(lane, reason);
  }

  async function drain(lane: string): Promise<void> {
    for (let job = firstIn(lane); job && !stopped; job = firstIn(lane)) {
      // Only the device's own disk throws. The job is still queued, and sending it again is safe.
      const reason = await deliver(job).catch(() => 'offline' as const);
      if (stopped) return;
      if (reason && firstIn(lane) === job) return pause(lane, job, reason);
      failures.delete(lane);
      queue.setWait(lane, undefined);
    }
    queue.setWait(lane, undefined);
  }

  function run(lane: string): Promise<void> {
    clearTimeout(pauses.get(lane)?.timer);
    pauses.delete(lane);
    let draining = running.get(lane);
    if (!draining) {
      draining = Promise.resolve()
        .then(() => drain(lane))
        .then(() => {
          running.delete(lane);
          runReadyLanes();
        });
      running.set(lane, draining);
    }
    return draining;
  }

  const lanes = (): string[] => [...new Set([...queue.get().jobs.map(laneOf), ...pauses.keys()])];

  function runReadyLanes(): void {
    if (stopped) return;
    for (const lane of lanes()) {
      if (!running.has(lane) && pauses.get(lane)?.job !== firstIn(lane)) void run(lane);
    }
  }

  const unsubscribe = queue.subscribe(runReadyLanes);
  runReadyLanes();

  return {
    async wake() {
      // A try that began before the connection returned may be about to fail.
      await Promise.all(
        lanes().map(async (lane) => {
          await running.get(lane);
          failures.delete(lane);
          await run(lane);
        }),
      );
    },
    stop() {
      stopped = true;
      unsubscribe();
      for (const { timer } of pauses.values()) clearTimeout(timer);
    },
  };
}
