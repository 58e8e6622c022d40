import type { Band, GymProgress } from '@ksg/core';
import { lessonById, LESSONS, TOPICS, type Lesson, type Topic } from '@ksg/lessons';
import type { GymNotes } from './gymNotes';

const TOPIC_NAMES: Record<Topic, string> = {
  saving: 'Saving',
  earning: 'Earning',
  spending: 'Spending',
  investing: 'Investing',
  credit: 'Borrowing and credit',
  risk: 'Risk and safety',
};

export const topicsOf = (band: Band): { name: string; lessons: Lesson[] }[] =>
  TOPICS.map((topic) => ({
    name: TOPIC_NAMES[topic],
    lessons: LESSONS.filter((lesson) => lesson.band === band && lesson.topic === topic),
  }));

export const assignedLessons = ({ assignments }: GymProgress): Lesson[] =>
  assignments.flatMap((each) => (each.completed_at ? [] : (lessonById(each.lesson_id) ?? [])));

/** An assigned lesson, one that was left, the next new one, or the one played longest ago. */
export function todaysLesson(
  band: Band,
  progress: GymProgress,
  places: GymNotes['places'],
): Lesson {
  const own = LESSONS.filter((lesson) => lesson.band === band);
  const lastDone = ({ id }: Lesson): string => progress.done[id] ?? '';
  return (
    assignedLessons(progress)[0] ??
    own.find(({ id }) => places[id]) ??
    own.reduce((due, lesson) => (lastDone(lesson) < lastDone(due) ? lesson : due))
  );
}
