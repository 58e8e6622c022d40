import type { Disk } from './disk';
import { observable, type Observable } from './observable';
import {
  entriesIn,
  keyOf,
  type Job,
  type Queued,
  type QueuedEntry,
  type QueueState,
  type WaitReason,
} from './queued';
import { takingTurns } from './turns';

export interface Queue extends Observable<QueueState> {
  /**
   * Resolves once the job is on disk. An entry or lesson that was added before is left alone.
   * `onAdded` runs in step with the change, so that a screen draws both at once.
   */
  add: (job: Job, onAdded?: () => void) => Promise<void>;
  /** Resolves to false if the entry has already left the queue. */
  setCancelled: (clientId: string, cancelled: boolean) => Promise<boolean>;
  /** Sends an entry to another goal instead. */
  move: (job: QueuedEntry, goal: { id: string; name: string }) => Promise<void>;
  /** Leaves the job in place if it was cancelled or moved since the caller got it. */
  remove: (job: Queued) => Promise<void>;
  setWait: (lane: string, reason: WaitReason | undefined) => void;
}

/** Each change reaches the disk before the screen, so nothing shows that a restart could lose. */
export function openQueue(disk: Disk, newId: string): Queue {
  const [state, set] = observable<QueueState>({ ready: false, jobs: [], waits: {} });
  const inTurn = takingTurns();
  const added = new Set<string>();

  const stored = inTurn(() => disk.readQueue(newId));
  const loaded = stored.then(
    ({ jobs }) => {
      for (const job of jobs) added.add(keyOf(job));
      set({ ready: true, jobs });
    },
    () => set({ ready: true }),
  );
  const change = <Result>(task: (jobs: Queued[]) => Promise<Result>): Promise<Result> =>
    inTurn(() => loaded.then(() => task(state.get().jobs)));

  async function append(jobs: Queued[], job: Job, onAdded?: () => void): Promise<void> {
    const place = { id: (await stored).id, position: await disk.appendJob(job) };
    added.add(keyOf(job));
    set({ jobs: [...jobs.filter((other) => keyOf(other) !== keyOf(job)), { ...job, place }] });
    onAdded?.();
  }

  return {
    ...state,
    add: (job, onAdded) =>
      change(async (jobs) => {
        if (job.type === 'celebrated' || !added.has(keyOf(job))) await append(jobs, job, onAdded);
      }),
    setCancelled: (clientId, cancelled) =>
      change(async (jobs) => {
        const job = entriesIn(jobs).find(({ entry }) => entry.client_id === clientId);
        if (!job) return false;
        const changed = { ...job, cancelled };
        await disk.rewriteJob(changed);
        set({ jobs: jobs.map((other) => (other === job ? changed : other)) });
        return true;
      }),
    move: (job, goal) =>
      change(async (jobs) => {
        if (!jobs.includes(job)) return;
        const entry = { ...job.entry, goal_id: goal.id };
        await append(jobs, { type: 'entry', entry, goalName: goal.name, cancelled: false });
      }),
    remove: (job) =>
      change(async (jobs) => {
        if (!jobs.includes(job)) return;
        await disk.removeJob(job);
        set({ jobs: jobs.filter((other) => other !== job) });
      }),
    setWait(lane, reason) {
      const { waits } = state.get();
      if (waits[lane] !== reason) set({ waits: { ...waits, [lane]: reason } });
    },
  };
}
