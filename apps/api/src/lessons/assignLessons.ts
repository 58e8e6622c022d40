import { randomUUID } from 'node:crypto';

import { instantOf, type LessonAssignment, type NewAssignments } from '@ksg/core';
import { lessonById } from '@ksg/lessons';

import { requireKid } from '../access/kidAccess';
import type { Person } from '../access/person';
import type { Tx } from '../db/database';
import { invalid, notFound } from '../errors';
import { listAssignments, lockStats } from './queries';

/** An open assignment stays as it is, and a completed one opens again. Returns all of the kid's. */
export async function assignLessons(
  tx: Tx,
  parent: Person,
  { kid_id, lesson_ids }: NewAssignments,
  now: number,
): Promise<LessonAssignment[]> {
  await requireKid(tx, parent, kid_id);
  if (!lesson_ids.every(lessonById)) {
    throw invalid('lesson_ids', 'One of those lessons doesn’t exist.');
  }
  await lockStats(tx, kid_id);
  const opened = { parent_id: parent.id, assigned_at: instantOf(now), completed_at: null };
  await tx
    .insertInto('lesson_assignments')
    .values(
      [...new Set(lesson_ids)].map((lesson_id) => ({
        id: randomUUID(),
        kid_id,
        lesson_id,
        ...opened,
      })),
    )
    .onConflict((row) =>
      row
        .columns(['kid_id', 'lesson_id'])
        .doUpdateSet(opened)
        .where('lesson_assignments.completed_at', 'is not', null),
    )
    .execute();
  return listAssignments(tx, kid_id);
}

export async function unassignLesson(tx: Tx, parent: Person, id: string): Promise<void> {
  const { kid_id } = await tx
    .selectFrom('lesson_assignments')
    .select('kid_id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound());
  await requireKid(tx, parent, kid_id);
  await tx.deleteFrom('lesson_assignments').where('id', '=', id).execute();
}
