import type { Band, CheerDay, Outfit } from '@ksg/core';

interface Lines {
  right: string[];
  wrong: string[];
  again: string;
  hello: string;
  doneToday: string;
  finished: string;
  voice: { rate: number; pitch: number };
}

/** What Pip says outside the lessons' own texts. He grows up with the band. */
export const COACH_LINES: Record<Band, Lines> = {
  '6-9': {
    right: ['Woo-hoo!', 'You got it!', 'High paw!', 'My tail is wagging!'],
    wrong: ['Good try!', 'Oops, not yet!', 'Hmm, let’s think.'],
    again: 'We will try this one again.',
    hello: 'Hi! I have a story for you. Want to play?',
    doneToday: 'You did it today! I have more stories when you like.',
    finished: 'You did it!',
    voice: { rate: 0.9, pitch: 1.25 },
  },
  '10-13': {
    right: ['Nailed it!', 'Nice thinking!', 'That’s the one!', 'Sharp!'],
    wrong: ['Not quite.', 'Good guess, but no.', 'That one’s tricky.'],
    again: 'This one will come back.',
    hello: 'I found a good one. Let’s figure it out together.',
    doneToday: 'Today’s in the bag. The next one is here when you want it.',
    finished: 'Lesson cracked!',
    voice: { rate: 1, pitch: 1.1 },
  },
  '14-18': {
    right: ['Well spotted.', 'That holds up.', 'Solid.', 'No notes.'],
    wrong: ['Not this time.', 'Easy to miss.', 'Look again.'],
    again: 'You’ll get another shot at it.',
    hello: 'Three minutes, one useful idea. I’ll keep the acorn jokes down.',
    doneToday: 'Done for today. Anything more is extra credit.',
    finished: 'Lesson complete',
    voice: { rate: 1.05, pitch: 1 },
  },
};

export function reaction(band: Band, right: boolean): string | undefined {
  const lines = COACH_LINES[band][right ? 'right' : 'wrong'];
  return lines[Math.floor(Math.random() * lines.length)];
}

export const CHEERS: Record<CheerDay, string> = {
  3: 'Three days in a row!',
  7: 'A whole week in a row!',
  14: 'Two weeks in a row!',
  30: 'Thirty days in a row!',
  100: 'One hundred days in a row!',
};

export const OUTFIT_NAMES: Record<Outfit, string> = {
  none: 'Just Pip',
  cap: 'Cap',
  scarf: 'Scarf',
  glasses: 'Glasses',
  cape: 'Cape',
  crown: 'Crown',
};

export const countOf = (count: number, thing: string): string =>
  `${count} ${thing}${count === 1 ? '' : 's'}`;
