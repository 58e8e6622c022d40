import type { Finish, NewEntry, QueuePlace } from '@ksg/core';

type QueuedEntryBody = Omit<Required<NewEntry>, 'queue'> & { kind: 'saving' | 'gift' };

export interface FinishedLesson extends Finish {
  client_id: string;
}

interface EntryJob {
  type: 'entry';
  entry: QueuedEntryBody;
  /** Names the goal even after it is gone. */
  goalName: string;
  cancelled: boolean;
}

export type Job =
  EntryJob | { type: 'lesson'; lesson: FinishedLesson } | { type: 'celebrated'; goalId: string };

export type Queued<J extends Job = Job> = J & { place: QueuePlace };
export type QueuedEntry = Queued<EntryJob>;

/** Why a lane's first job has not gone. `refused` is any answer that sending again will not change. */
export type WaitReason = 'offline' | 'plan' | 'gone' | 'refused';

export interface QueueState {
  /** False until what was left from the last run has been read. */
  ready: boolean;
  jobs: Queued[];
  waits: Partial<Record<string, WaitReason>>;
}

/** Jobs of one lane are sent in order, and no lane waits for another. A goal's lane is its id. */
export function laneOf(job: Job): string {
  if (job.type === 'lesson') return 'lessons';
  return job.type === 'entry' ? job.entry.goal_id : job.goalId;
}

/** A queue holds one job for each key. */
export function keyOf(job: Job): string {
  if (job.type === 'celebrated') return job.goalId;
  return job.type === 'entry' ? job.entry.client_id : job.lesson.client_id;
}

export const entriesIn = (jobs: Queued[], goalId?: string): QueuedEntry[] =>
  jobs.filter(
    (job): job is QueuedEntry => job.type === 'entry' && (!goalId || job.entry.goal_id === goalId),
  );
