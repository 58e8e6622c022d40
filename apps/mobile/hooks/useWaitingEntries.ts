import { entriesIn, type QueuedEntry, type WaitReason } from '@/lib/offline/queued';
import { useQueue } from './useRecords';

export interface WaitingEntry {
  job: QueuedEntry;
  reason: WaitReason;
}

/** The entries that could not be sent, oldest first. One that is simply on its way is left out. */
export function useWaitingEntries(): WaitingEntry[] {
  const { jobs, waits } = useQueue();
  return entriesIn(jobs).flatMap((job) => {
    const reason = waits[job.entry.goal_id];
    return reason && !job.cancelled ? [{ job, reason }] : [];
  });
}
