import type { Day, Instant } from '../calendar';
import { countEntry } from '../ledger/entries';
import type { EntryKind } from '../ledger/types';
import { milestoneCrossed, type Milestone } from '../progress';
import { reportWeekOf } from './reportWeeks';
import type { WeekTally } from './types';

/** An entry that still counts, as one kid's report sees it. */
export interface ReportedEntry {
  kind: EntryKind;
  amount_cents: number;
  /** The target in force when it was recorded. */
  target_cents: number;
  occurred_at: Instant;
  isByKid: boolean;
  /** False on a group goal before the kid joined it. */
  isOnKidsGoal: boolean;
}

export function sumTallies(tallies: WeekTally[]): WeekTally {
  return {
    save_count: tallies.reduce((sum, { save_count }) => sum + save_count, 0),
    furthest_milestone: Math.max(0, ...tallies.map((each) => each.furthest_milestone)) as Milestone,
  };
}

/** One goal's weeks, worked back from its present total through its latest entries. */
export function tallyGoalWeeks(
  newestFirst: ReportedEntry[],
  totalCents: number,
  timeZone: string,
): Map<Day, WeekTally> {
  const weeks = new Map<Day, WeekTally>();
  let after = totalCents;
  for (const entry of newestFirst) {
    const { own_cents, gift_cents } = countEntry({ own_cents: after, gift_cents: 0 }, entry, -1);
    const before = own_cents + gift_cents;
    const tally: WeekTally = {
      save_count: Number(entry.isByKid && entry.kind === 'saving'),
      furthest_milestone: entry.isOnKidsGoal
        ? milestoneCrossed(before, after, entry.target_cents)
        : 0,
    };
    const week = reportWeekOf(Date.parse(entry.occurred_at), timeZone);
    const later = weeks.get(week);
    weeks.set(week, later ? sumTallies([later, tally]) : tally);
    after = before;
  }
  return weeks;
}
