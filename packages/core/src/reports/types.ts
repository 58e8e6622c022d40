import type { Day } from '../calendar';
import type { Milestone } from '../progress';

export interface WeekTally {
  save_count: number;
  furthest_milestone: Milestone;
}

export interface WeeklyReport extends WeekTally {
  id: string;
  kid_id: string;
  week_start: Day;
  starters: string[];
}
