import * as c from '../palette';
import { type Art, fill, line, oval, pair } from '../shapes';

/** Pip is drawn on a square of this size, facing front, with the tail on the right. */
export const GRID = 120;
export const MIDDLE = 50;
export const EYE_LINE = 50;

export const TAIL: Art = [
  fill(
    c.tailShade,
    'M60 112C90 118 109 102 107 80C106 71 102 66 102 60C111 63 118 55 117 43C116 27 103 17 90 21C74 26 71 45 77 61C81 73 76 84 60 88Z',
  ),
  fill(
    c.tail,
    'M66 108C88 110 100 98 98 81C97 72 92 66 93 56C94 50 99 47 103 49C99 52 99 57 102 60C111 63 118 55 117 43C116 27 103 17 90 21C74 26 71 45 77 61C81 73 76 84 66 88Z',
  ),
  line(c.fur, 5, 'M109 43C107 31 96 27 89 33M87 70C91 80 90 90 84 97'),
];

export const TORSO: Art = [
  pair(MIDDLE, oval(c.furShade, 33, 102, 10, 11)),
  fill(c.fur, 'M36 70C29 80 27 92 30 102C33 111 41 113 50 113S67 111 70 102C73 92 71 80 64 70Z'),
  oval(c.cream, MIDDLE, 96, 13, 15),
  fill(c.furShade, 'M36 70 32 78Q50 87 68 78L64 70Z'),
  pair(MIDDLE, [
    oval(c.furTint, 35, 113, 10, 4.5),
    line(c.furShade, 1.1, 'M30 114V116M34 114.5V117'),
  ]),
];

export const HEAD: Art = [
  pair(MIDDLE, [
    fill(c.fur, 'M25 40C19 31 19 20 24 12C35 15 42 23 43 31Z'),
    fill(c.furShade, 'M21.5 18C19 14 19 10 20 6L23 9 24 4C28 7 30 11 30 14.5Z'),
    fill(c.furTint, 'M28 34C25 29 24.5 24 26 19.5C32 22 35 26 36 30Z'),
  ]),
  fill(
    c.fur,
    'M50 25C67 25 77 35 78 49L84 56 80.5 57 83 62C77 73 65 78 50 78S23 73 17 62L19.5 57 16 56 22 49C23 35 33 25 50 25Z',
  ),
  fill(c.fur, 'M43 27Q44 20 50 18L50 22Q54 19 58 20L56 27Z'),
  fill(
    c.cream,
    'M50 55C55 55 57 58 63 58S74 58 76.5 67C71 73.5 62 77 50 77S29 73.5 23.5 67C26 58 31 58 37 58S45 55 50 55Z',
  ),
  pair(MIDDLE, [oval(c.furTint, 37, EYE_LINE, 8, 9), oval(c.pink, 29.5, 63, 4.5, 3)]),
  line(c.furShade, 2.2, 'M50 29V36M45 30V34M55 30V34'),
];

export const NOSE: Art = fill(
  c.ink,
  'M45.8 56.5C46 53.5 54 53.5 54.2 56.5Q53 60 50 60.3Q47 60 45.8 56.5Z',
);
