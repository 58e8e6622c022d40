import type { Card, Lesson } from '@ksg/lessons';
import type { Page } from '@playwright/test';

/** Makes the device remember that the kid left a lesson at this card. Past the last is the quiz. */
export async function openAtCard(
  page: Page,
  kidId: string,
  lesson: Lesson,
  card: Card | 'quiz',
): Promise<void> {
  const at = card === 'quiz' ? lesson.cards.length : lesson.cards.indexOf(card);
  const notes = { places: { [lesson.id]: { card: at, questions: [0, 1, 2], answers: 0 } } };
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), [
    `person.${kidId}.gym`,
    JSON.stringify(notes),
  ] as const);
  await page.goto(`/app/lesson/${lesson.id}`);
}
