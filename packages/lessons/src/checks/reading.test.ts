import { expect, it } from 'vitest';

import { fiveWordRuns, overlap, readingGrade, wordsIn } from './reading';

it('keeps a figure or a contraction as one word', () => {
  expect(wordsIn("It's $1,250.50, Pip.")).toEqual(["it's", '1,250.50', 'pip']);
});

it('grades by words per sentence and syllables per word', () => {
  // 10 words, 2 sentences and 12 syllables.
  expect(readingGrade(['The cat sat on the mat. A rabbit ran away!'])).toBeCloseTo(0.52);
});

it('measures shared five-word runs against the shorter text', () => {
  const short = fiveWordRuns(['One two three four five six.']);
  const long = fiveWordRuns(['Two, three, four, five, six, seven, eight!', 'Too short']);
  expect(overlap(short, long)).toBe(0.5);
});
