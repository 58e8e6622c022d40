import { MONEY_PIECES } from '@ksg/core';
import { describe, expect, it } from 'vitest';

import { LESSONS } from '../catalog';
import { evaluate, falseEquationsIn, fewestPieces, numbersIn, sameFigure } from './arithmetic';
import { allTextOf, choicesOf, playThroughOf, proseOf } from './lessonText';
import { readingGrade, wordsIn } from './reading';

// Two to three minutes at the band's pace, with time left for tapping.
const BAND_RULES = {
  '6-9': { coins: 10, grade: 3, words: [180, 360] },
  '10-13': { coins: 15, grade: 6, words: [240, 460] },
  '14-18': { coins: 20, grade: 9, words: [280, 560] },
};

// The app only keeps records, so it avoids words that suggest it holds money.
const AVOIDED_WORDS = /\b(deposit|transfer|balanc|wallet)/i;

function expectBetween(value, least, most, what) {
  expect(value, what).toBeGreaterThanOrEqual(least);
  expect(value, what).toBeLessThanOrEqual(most);
}

function expectDistinct(values, what) {
  expect(values, what).toEqual([...new Set(values)]);
}

function expectCents(amount, least, what) {
  expect(Number.isInteger(amount) && amount >= least, `${what}: ${amount}`).toBe(true);
}

const CARD_CHECKS = {
  story(card) {
    expectBetween(card.pictures.length, 1, 3, 'pictures');
  },
  sort(card) {
    expectBetween(card.items.length, 3, 6, 'items to sort');
    expectDistinct(
      card.items.map((item) => item.label),
      'items to sort',
    );
    expect(new Set(card.items.map((item) => item.group)).size, 'groups in use').toBe(2);
  },
  count(card) {
    expectCents(card.target_cents, 1, 'target');
    expectDistinct(card.pieces, 'pieces');
    const pieces = card.pieces.map((piece) => MONEY_PIECES[piece]);
    expectBetween(fewestPieces(card.target_cents, pieces), 1, 10, 'pieces to reach the target');
  },
  compare(card) {
    expectDistinct(
      card.deals.map((deal) => deal.label),
      'deals',
    );
  },
  choose(card) {
    expectBetween(card.options.length, 2, 3, 'options');
    expectDistinct(
      card.options.map((option) => option.label),
      'options',
    );
  },
  grow(card) {
    expectCents(card.start_cents, 0, 'start');
    expectCents(card.yearly_cents, card.start_cents ? 0 : 1, 'yearly amount');
    expect(Number.isInteger(card.rate_percent), 'a whole rate').toBe(true);
    expectBetween(card.rate_percent, 1, 40, 'rate');
    expectBetween(card.max_years, 2, 50, 'years');
  },
  goal(card) {
    expectBetween(card.amounts_cents.length, 2, 4, 'amounts');
    expectDistinct(card.amounts_cents, 'amounts');
    card.amounts_cents.forEach((amount) => expectCents(amount, 1, 'amount'));
  },
};

/** Every choice is a figure, and the right one is not simply copied from the question. */
function hasComputedAnswer(question) {
  const isFigure = (choice) => /^(about |only |just )?\$?\d/i.test(choice.text);
  return (
    choicesOf(question).every(isFigure) &&
    !numbersIn(question.ask).includes(numbersIn(question.right.text)[0])
  );
}

describe.each(LESSONS.map((lesson) => [lesson.id, lesson]))('%s', (_id, lesson) => {
  const rules = BAND_RULES[lesson.band];

  it("has a slug, its band's coins and no blank text", () => {
    expect(lesson.id).toMatch(/^[a-z0-9]+(-[a-z0-9]+)*$/);
    expect(lesson.coins).toBe(rules.coins);
    expect(allTextOf(lesson).filter((text) => !text || text !== text.trim())).toEqual([]);
  });

  it('has three to six sound cards, at least one to play with', () => {
    expectBetween(lesson.cards.length, 3, 6, 'cards');
    expect(lesson.cards.some((card) => card.kind !== 'story')).toBe(true);
    lesson.cards.forEach((card) => CARD_CHECKS[card.kind](card));
  });

  it('has five or more questions, each with three explained choices', () => {
    expect(lesson.quiz.length).toBeGreaterThanOrEqual(5);
    for (const question of lesson.quiz) {
      const choices = choicesOf(question);
      expect(choices, question.ask).toHaveLength(3);
      expectDistinct(
        choices.map((choice) => choice.text),
        question.ask,
      );
      expectDistinct(
        choices.map((choice) => choice.why),
        question.ask,
      );
      if (lesson.band === '6-9') {
        const pictures = new Set(choices.flatMap((choice) => choice.picture ?? []));
        expect(pictures.size, `different pictures for "${question.ask}"`).toBe(3);
      }
    }
  });

  it('gets its arithmetic right', () => {
    for (const question of lesson.quiz) {
      if (hasComputedAnswer(question)) expect(question.sum, question.ask).toBeDefined();
      if (!question.sum) continue;
      const result = evaluate(question.sum);
      const matching = choicesOf(question).filter((choice) =>
        sameFigure(numbersIn(choice.text)[0], result),
      );
      expect(matching, `"${question.ask}" comes to ${result}`).toEqual([question.right]);
    }
    expect(allTextOf(lesson).flatMap(falseEquationsIn)).toEqual([]);
  });

  it(`reads at grade ${rules.grade} or below`, () => {
    expect(readingGrade(proseOf(lesson))).toBeLessThanOrEqual(rules.grade);
  });

  it('takes two to three minutes', () => {
    expectBetween(playThroughOf(lesson).flatMap(wordsIn).length, ...rules.words, 'words');
  });

  it('avoids words that suggest the app holds money', () => {
    expect(allTextOf(lesson).filter((text) => AVOIDED_WORDS.test(text))).toEqual([]);
  });
});
