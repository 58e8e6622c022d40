import {
  instantOf,
  momentAt,
  sumTallies,
  tallyGoalWeeks,
  type Day,
  type Instant,
  type WeekTally,
} from '@ksg/core';

import type { Person } from '../access/person';
import type { Reader } from '../db/database';
import { startersFor } from './starters';
import type { ReportTables } from './tables';

export type GoalTallies = Record<string, WeekTally | undefined>;
type Findings = Omit<ReportTables['weekly_reports'], 'id' | 'kid_id' | 'week_start'>;

const startOf = (week: Day, kid: Person): Instant => instantOf(momentAt(week, 0, kid.time_zone));

/** The goals that a kid owns or has joined, and any left since saving on them. */
export async function reportedGoalIds(db: Reader, kid: Person, firstWeek: Day): Promise<string[]> {
  const goals = await db
    .selectFrom('goals')
    .select('id as goal_id')
    .where('owner_id', '=', kid.id)
    .union(db.selectFrom('goal_members').select('goal_id').where('user_id', '=', kid.id))
    .union(
      db
        .selectFrom('contributions')
        .select('goal_id')
        .where('user_id', '=', kid.id)
        .where('occurred_at', '>=', startOf(firstWeek, kid)),
    )
    .execute();
  return goals.map(({ goal_id }) => goal_id);
}

/** What one goal adds to each of a kid's weeks from `firstWeek` on. */
export async function tallyGoal(
  db: Reader,
  kid: Person,
  goalId: string,
  firstWeek: Day,
): Promise<Map<Day, WeekTally>> {
  // One statement, so that the goal's total and its rows agree while others save.
  const rows = await db
    .selectFrom('contributions as entry')
    .innerJoin('goals', 'goals.id', 'entry.goal_id')
    .leftJoin('goal_members as member', (join) =>
      join
        .onRef('member.goal_id', '=', 'goals.id')
        .on('member.user_id', '=', kid.id)
        .on('member.status', '=', 'joined'),
    )
    .select(['entry.kind', 'entry.amount_cents', 'entry.target_cents', 'entry.occurred_at'])
    .select(['entry.user_id', 'member.joined_at'])
    .select(['goals.owner_id', 'goals.own_cents', 'goals.gift_cents'])
    .where('entry.goal_id', '=', goalId)
    .where('entry.occurred_at', '>=', startOf(firstWeek, kid))
    .where('entry.undone_at', 'is', null)
    .orderBy('entry.occurred_at', 'desc')
    .orderBy('entry.revision', 'desc')
    .execute();
  const [goal] = rows;
  if (!goal) return new Map();
  const entries = rows.map((row) => {
    const isByKid = row.user_id === kid.id;
    const hadJoined = row.joined_at !== null && row.joined_at <= row.occurred_at;
    return { ...row, isByKid, isOnKidsGoal: isByKid || hadJoined || row.owner_id === kid.id };
  });
  return tallyGoalWeeks(entries, goal.own_cents + goal.gift_cents, kid.time_zone);
}

export function findingsOf(week: Day, tallies: GoalTallies): Findings {
  const total = sumTallies(Object.values(tallies).filter((tally) => tally !== undefined));
  return {
    ...total,
    starters: JSON.stringify(startersFor(total.furthest_milestone, week)),
    goal_tallies: JSON.stringify(tallies),
  };
}
