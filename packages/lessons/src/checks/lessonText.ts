import type { Card, Choice, Lesson, Question } from '../types';

export function choicesOf(question: Question): Choice[] {
  return [question.right, ...question.wrong];
}

/** What the coach may say in answer to a card. */
function repliesOf(card: Card): string[] {
  switch (card.kind) {
    case 'story':
      return [];
    case 'sort':
      return card.items.map((item) => item.why);
    case 'compare':
      return card.deals.map((deal) => deal.reply);
    case 'choose':
      return card.options.map((option) => option.outcome);
    default:
      return [card.after];
  }
}

function labelsOf(card: Card): string[] {
  switch (card.kind) {
    case 'story':
      return card.caption ? [card.caption] : [];
    case 'sort':
      return [...card.groups, ...card.items.map((item) => item.label)];
    case 'compare':
      return card.deals.flatMap((deal) => [deal.label, deal.detail]);
    case 'choose':
      return card.options.map((option) => option.label);
    default:
      return [];
  }
}

/** The coach's sentences. Labels and choices are left out: as fragments they flatter a grade. */
export function proseOf(lesson: Lesson): string[] {
  return [
    ...lesson.cards.flatMap((card) => [card.say, ...repliesOf(card)]),
    ...lesson.quiz.flatMap((question) => [
      question.ask,
      ...choicesOf(question).map((choice) => choice.why),
    ]),
    lesson.tryIt,
  ];
}

export function allTextOf(lesson: Lesson): string[] {
  return [
    lesson.title,
    ...proseOf(lesson),
    ...lesson.cards.flatMap(labelsOf),
    ...lesson.quiz.flatMap(choicesOf).map((choice) => choice.text),
  ];
}

/** What a kid meets in one go: each card with its replies, and three questions answered right. */
export function playThroughOf(lesson: Lesson): string[] {
  return [
    ...lesson.cards.flatMap((card) => [
      card.say,
      ...labelsOf(card),
      ...repliesOf(card).slice(0, card.kind === 'sort' ? undefined : 1),
    ]),
    ...lesson.quiz
      .slice(0, 3)
      .flatMap((question) => [
        question.ask,
        ...choicesOf(question).map((choice) => choice.text),
        question.right.why,
      ]),
    lesson.tryIt,
  ];
}
