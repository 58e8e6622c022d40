import { CREDIT_LESSONS } from './content/credit';
import { EARNING_LESSONS } from './content/earning';
import { INVESTING_LESSONS } from './content/investing';
import { RISK_LESSONS } from './content/risk';
import { SAVING_LESSONS } from './content/saving';
import { SPENDING_LESSONS } from './content/spending';
import type { Lesson } from './types';

/** Every lesson, topic by topic. Within a topic and band they are in teaching order. */
export const LESSONS: readonly Lesson[] = [
  ...SAVING_LESSONS,
  ...EARNING_LESSONS,
  ...SPENDING_LESSONS,
  ...INVESTING_LESSONS,
  ...CREDIT_LESSONS,
  ...RISK_LESSONS,
];

const BY_ID = new Map(LESSONS.map((lesson) => [lesson.id, lesson]));

export function lessonById(id: string): Lesson | undefined {
  return BY_ID.get(id);
}
