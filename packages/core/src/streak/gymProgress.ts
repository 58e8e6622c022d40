import { dayIn, type Instant } from '../calendar';
import { extendStreak } from './streak';
import type { GymProgress, LessonAssignment } from './types';

export const RECENT_DAYS = 7;

export interface Finish {
  lesson_id: string;
  occurred_at: Instant;
  /** What the lesson earns the first time. */
  coins: number;
}

/** A lesson completes an assignment that was made before it was finished. */
export const completes = (finish: Finish, assignment: LessonAssignment): boolean =>
  assignment.lesson_id === finish.lesson_id &&
  assignment.assigned_at <= finish.occurred_at &&
  (!assignment.completed_at || finish.occurred_at < assignment.completed_at);

export const coinsFor = (finish: Finish, { done }: GymProgress): number =>
  done[finish.lesson_id] ? 0 : finish.coins;

/** Counts a finished lesson. Counting it again changes nothing. */
export function countFinish(progress: GymProgress, finish: Finish, timeZone: string): GymProgress {
  const { lesson_id, occurred_at } = finish;
  const day = dayIn(Date.parse(occurred_at), timeZone);
  const lastDone = progress.done[lesson_id] ?? occurred_at;
  return {
    coins: progress.coins + coinsFor(finish, progress),
    streak: extendStreak(progress.streak, day),
    recent_days: [...new Set([...progress.recent_days, day])].sort().slice(-RECENT_DAYS),
    done: { ...progress.done, [lesson_id]: lastDone > occurred_at ? lastDone : occurred_at },
    assignments: progress.assignments.map((assignment) =>
      completes(finish, assignment) ? { ...assignment, completed_at: occurred_at } : assignment,
    ),
  };
}
