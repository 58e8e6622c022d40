import type { Day, Milestone } from '@ksg/core';

export interface ReportTables {
  weekly_reports: {
    id: string;
    kid_id: string;
    week_start: Day;
    save_count: number;
    furthest_milestone: Milestone;
    /** JSON: three sentences. */
    starters: string;
    /** JSON: each goal's share by its id, so that a deleted goal's share outlasts a refresh. */
    goal_tallies: string;
  };
}
