import type { Day, Instant } from '../calendar';

export interface Streak {
  /** The length of the run of days that ends on `last_lesson_date`. */
  streak_days: number;
  best_streak: number;
  last_lesson_date: Day | null;
}

/** As the API returns it, with `streak_days` 0 once a day has been missed. */
export interface KidStats extends Streak {
  kid_id: string;
  coins: number;
  completed_goals: number;
}

export interface LessonAssignment {
  id: string;
  lesson_id: string;
  kid_id: string;
  parent_id: string | null;
  assigned_at: Instant;
  completed_at: Instant | null;
}

/** All that the Gym shows of one kid. */
export interface GymProgress {
  coins: number;
  streak: Streak;
  /** The latest days with a lesson, oldest first: enough to fill a week. */
  recent_days: Day[];
  /** When each finished lesson was last finished, by its id. */
  done: Record<string, Instant>;
  assignments: LessonAssignment[];
}

export interface NewCompletion {
  client_id: string;
  occurred_at?: Instant;
}

export interface CompletionReply {
  coins_earned: number;
  stats: KidStats;
  progress: GymProgress;
}

export interface NewAssignments {
  kid_id: string;
  lesson_ids: string[];
}
