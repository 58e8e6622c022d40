import type { Lesson } from '@ksg/lessons';

export const QUESTIONS_ASKED = 3;

/** How far a lesson has been played. */
export interface Place {
  /** The card on screen. Past the last card, the quiz is on. */
  card: number;
  /** The questions still to get right, as places in the bank. The first is on screen. */
  questions: number[];
  answers: number;
}

export function shuffled<Item>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, order: Math.random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);
}

/** Where the lesson was left, unless an update has changed it too much for that. */
export function startingPlace({ cards, quiz }: Lesson, left?: Place): Place {
  if (left && left.card <= cards.length && left.questions.every((at) => quiz[at])) return left;
  return { card: 0, questions: shuffled([...quiz.keys()]).slice(0, QUESTIONS_ASKED), answers: 0 };
}

/** A missed question goes to the back of the line. */
export function afterAnswer({ card, questions, answers }: Place, right: boolean): Place {
  const again = right ? [] : questions.slice(0, 1);
  return { card, questions: [...questions.slice(1), ...again], answers: answers + 1 };
}

export function percentPlayed({ cards }: Lesson, { card, questions }: Place): number {
  const steps = card + QUESTIONS_ASKED - questions.length;
  return Math.round((100 * steps) / (cards.length + QUESTIONS_ASKED));
}
