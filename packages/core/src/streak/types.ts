import type { Day } from '../calendar';

export interface KidStats {
  kid_id: string;
  coins: number;
  streak_days: number;
  best_streak: number;
  last_lesson_date: Day | null;
  completed_goals: number;
}
