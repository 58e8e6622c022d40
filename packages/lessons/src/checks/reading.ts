import { syllable } from 'syllable';

const SYLLABLES_IN_A_FIGURE = 2;
const RUN_LENGTH = 5;

export function wordsIn(text: string): string[] {
  return text.toLowerCase().match(/\d+(?:[.,]\d+)*|[a-z]+(?:['’][a-z]+)?/g) ?? [];
}

/** The Flesch-Kincaid grade level of some passages, taken together. */
export function readingGrade(passages: string[]): number {
  const sentences = passages.flatMap((passage) => passage.split(/(?<=[.!?]["”]?)\s+/));
  const words = passages.flatMap(wordsIn);
  const syllables = words.reduce(
    (total, word) => total + (/\d/.test(word) ? SYLLABLES_IN_A_FIGURE : syllable(word)),
    0,
  );
  return 0.39 * (words.length / sentences.length) + 11.8 * (syllables / words.length) - 15.59;
}

export function fiveWordRuns(passages: string[]): Set<string> {
  return new Set(
    passages
      .map(wordsIn)
      .flatMap((words) =>
        words
          .slice(RUN_LENGTH - 1)
          .map((_, start) => words.slice(start, start + RUN_LENGTH).join(' ')),
      ),
  );
}

/** The share of the smaller set that is also in the other. */
export function overlap(a: Set<string>, b: Set<string>): number {
  return [...a].filter((run) => b.has(run)).length / Math.min(a.size, b.size);
}
