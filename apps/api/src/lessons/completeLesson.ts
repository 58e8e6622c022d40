import {
  coinsFor,
  completes,
  countFinish,
  dayIn,
  heldBetween,
  streakOf,
  type CompletionReply,
  type Finish,
  type GymProgress,
  type NewCompletion,
} from '@ksg/core';
import { lessonById } from '@ksg/lessons';

import type { Person } from '../access/person';
import type { Tx } from '../db/database';
import { conflict, notFound } from '../errors';
import { listLessonDays, lockStats, presentStats, readProgress } from './queries';

async function storeFinish(
  tx: Tx,
  { id: kid_id, time_zone }: Person,
  client_id: string,
  finish: Finish,
  before: GymProgress,
): Promise<GymProgress> {
  const { lesson_id, occurred_at } = finish;
  const day = dayIn(Date.parse(occurred_at), time_zone);
  const coins_earned = coinsFor(finish, before);
  await tx
    .insertInto('lesson_completions')
    .values({ kid_id, client_id, lesson_id, coins_earned, day, occurred_at })
    .execute();

  const after = countFinish(before, finish, time_zone);
  // A day that arrives late may join two runs.
  const isLate = day < (before.streak.last_lesson_date ?? day);
  const streak = isLate ? streakOf(await listLessonDays(tx, kid_id)) : after.streak;
  await tx
    .updateTable('kid_stats')
    .set({ coins: after.coins, ...streak })
    .where('kid_id', '=', kid_id)
    .execute();

  const completed_at = after.done[lesson_id] ?? occurred_at;
  await tx
    .insertInto('lesson_progress')
    .values({ kid_id, lesson_id, completed_at })
    .onConflict((row) => row.columns(['kid_id', 'lesson_id']).doUpdateSet({ completed_at }))
    .execute();

  const assignment = before.assignments.find((each) => completes(finish, each));
  if (assignment) {
    await tx
      .updateTable('lesson_assignments')
      .set({ completed_at: occurred_at })
      .where('id', '=', assignment.id)
      .execute();
  }
  return { ...after, streak };
}

/** Counts a lesson once, however often it is sent. A repeat is told what the first call earned. */
export async function completeLesson(
  tx: Tx,
  kid: Person,
  lessonId: string,
  { client_id, occurred_at }: NewCompletion,
  now: number,
): Promise<CompletionReply> {
  const lesson = lessonById(lessonId);
  if (!lesson) throw notFound('We couldn’t find that lesson.');

  const stats = await lockStats(tx, kid.id);
  const stored = await tx
    .selectFrom('lesson_completions')
    .select(['lesson_id', 'coins_earned'])
    .where('kid_id', '=', kid.id)
    .where('client_id', '=', client_id)
    .executeTakeFirst();
  if (stored && stored.lesson_id !== lesson.id) {
    throw conflict('client_id_taken', 'That client_id was used for another lesson.', 'client_id');
  }

  const before = await readProgress(tx, kid.id);
  const finish = {
    lesson_id: lesson.id,
    coins: lesson.coins,
    occurred_at: heldBetween(occurred_at, kid.created_at, now),
  };
  const progress = stored ? before : await storeFinish(tx, kid, client_id, finish, before);
  const { coins, streak } = progress;
  return {
    coins_earned: stored?.coins_earned ?? coinsFor(finish, before),
    stats: presentStats({ ...stats, coins, ...streak }, dayIn(now, kid.time_zone)),
    progress,
  };
}
