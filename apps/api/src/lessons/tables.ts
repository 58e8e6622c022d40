import type { Day, Instant, LessonAssignment } from '@ksg/core';

export interface LessonTables {
  /** Every time that a lesson was finished. Coins and streak in `kid_stats` follow from these. */
  lesson_completions: {
    kid_id: string;
    client_id: string;
    lesson_id: string;
    coins_earned: number;
    /** In the zone of the time, so that a later change of zone rewrites no streak. */
    day: Day;
    occurred_at: Instant;
  };
  /** One row for each lesson that a kid has finished, with the latest time. */
  lesson_progress: { kid_id: string; lesson_id: string; completed_at: Instant };
  lesson_assignments: LessonAssignment;
}
