import { LESSONS } from '@ksg/lessons';
import { todaysLesson } from './lessonPlan';

const own = LESSONS.filter(({ band }) => band === '10-13');
const doneAll = (lessons) =>
  Object.fromEntries(lessons.map(({ id }) => [id, '2027-06-02T00:00:00.000Z']));

test('today’s lesson is the assigned one, then one that was left, then the next new one', () => {
  const done = doneAll(own.slice(0, 2));
  const places = { [own[5].id]: { card: 1 } };
  const assignments = [{ lesson_id: own[9].id, completed_at: null }];
  expect(todaysLesson('10-13', { done, assignments }, places)).toBe(own[9]);
  expect(todaysLesson('10-13', { done, assignments: [] }, places)).toBe(own[5]);
  expect(todaysLesson('10-13', { done, assignments: [] }, {})).toBe(own[2]);
});

test('a finished band offers the lesson played longest ago', () => {
  const done = { ...doneAll(own), [own[7].id]: '2027-05-01T00:00:00.000Z' };
  expect(todaysLesson('10-13', { done, assignments: [] }, {})).toBe(own[7]);
});
