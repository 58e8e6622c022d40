import {
  RECENT_DAYS,
  streakOn,
  type Day,
  type GymProgress,
  type KidStats,
  type LessonAssignment,
} from '@ksg/core';

import type { Reader, Tx } from '../db/database';
import { notFound } from '../errors';

/** One kid's lessons and assignments are written in turn, behind this row. */
export async function lockStats(tx: Tx, kidId: string): Promise<KidStats> {
  return tx
    .updateTable('kid_stats')
    .set((eb) => ({ coins: eb.ref('coins') }))
    .where('kid_id', '=', kidId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound());
}

export const readStats = (db: Reader, kidId: string): Promise<KidStats | undefined> =>
  db.selectFrom('kid_stats').selectAll().where('kid_id', '=', kidId).executeTakeFirst();

export const presentStats = (stats: KidStats, today: Day): KidStats => ({
  ...stats,
  streak_days: streakOn(stats, today),
});

/** The days with a lesson, oldest first: all of them, or only the latest few. */
export async function listLessonDays(db: Reader, kidId: string, most?: number): Promise<Day[]> {
  const days = db
    .selectFrom('lesson_completions')
    .select('day')
    .distinct()
    .where('kid_id', '=', kidId)
    .orderBy('day', 'desc');
  const rows = await (most ? days.limit(most) : days).execute();
  return rows.map(({ day }) => day).reverse();
}

export const listAssignments = (db: Reader, kidId: string): Promise<LessonAssignment[]> =>
  db
    .selectFrom('lesson_assignments')
    .selectAll()
    .where('kid_id', '=', kidId)
    .orderBy('assigned_at')
    .orderBy('lesson_id')
    .execute();

export async function readProgress(db: Reader, kidId: string): Promise<GymProgress> {
  // One statement, so that the coins are those of exactly these lessons.
  const rows = await db
    .selectFrom('kid_stats')
    .leftJoin('lesson_progress', 'lesson_progress.kid_id', 'kid_stats.kid_id')
    .select(['coins', 'streak_days', 'best_streak', 'last_lesson_date'])
    .select(['lesson_id', 'completed_at'])
    .where('kid_stats.kid_id', '=', kidId)
    .execute();
  if (!rows[0]) throw notFound();
  const { coins, streak_days, best_streak, last_lesson_date } = rows[0];
  return {
    coins,
    streak: { streak_days, best_streak, last_lesson_date },
    recent_days: await listLessonDays(db, kidId, RECENT_DAYS),
    done: Object.fromEntries(
      rows.flatMap((row) =>
        row.lesson_id && row.completed_at ? [[row.lesson_id, row.completed_at]] : [],
      ),
    ),
    assignments: await listAssignments(db, kidId),
  };
}
