import type { QueuePlace } from './types';

/**
 * How far each device's queue has got into a goal's totals. A queue sends a goal's entries in
 * order, so one number tells which of them any copy of the goal already counts, even when the
 * reply to one was lost.
 */
export type QueueMarks = Record<string, number>;

const MOST_MARKS = 32;

const storedMark = ({ position }: QueuePlace): number => position * 2;
const cancelledMark = (place: QueuePlace): number => storedMark(place) + 1;

/** The marks once an entry is stored or cancelled. The queues longest silent are forgotten. */
export function advanceMark(marks: QueueMarks, place: QueuePlace, cancelled: boolean): QueueMarks {
  const { [place.id]: before = 0, ...others } = marks;
  const mark = Math.max(before, cancelled ? cancelledMark(place) : storedMark(place));
  return Object.fromEntries([...Object.entries(others), [place.id, mark]].slice(-MOST_MARKS));
}

/** How many times to add a queued entry to totals with these marks: 1, 0 or, to take it back, -1. */
export function timesToCount(marks: QueueMarks, place: QueuePlace, cancelled: boolean): number {
  const mark = marks[place.id] ?? 0;
  if (cancelled) return mark === storedMark(place) ? -1 : 0;
  return mark < storedMark(place) ? 1 : 0;
}
