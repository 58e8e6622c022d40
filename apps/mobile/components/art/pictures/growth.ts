import * as c from '../palette';
import { box, dot, fill, line, place, soft, turn } from '../shapes';
import { paper, tick } from './parts';

const SOIL = fill(c.brownShade, 'M6 60C10 40 54 40 58 60Z');
const SEED = [
  fill(c.tan, 'M0-16C6-9 9-2 9 5C9 18-9 18-9 5C-9-2-6-9 0-16Z'),
  line(c.brownShade, 1.6, 'M0-7V10M-4.5 0V7M4.5 0V7'),
];

export const GROWTH_PICTURES = {
  seed: [
    SOIL,
    turn(-24, 20, 27, place(20, 27, 1, SEED)),
    turn(28, 45, 20, place(45, 20, 0.9, SEED)),
    turn(75, 39, 46, place(39, 46, 0.75, SEED)),
  ],
  sprout: [
    line(c.greenShade, 4, 'M32 48Q30 34 34 24'),
    fill(c.green, 'M33 27C30 10 42 4 58 6C58 22 48 30 33 27Z'),
    fill(c.greenShade, 'M31 35C16 38 7 30 7 17C22 15 32 22 31 35Z'),
    line(c.greenTint, 1.6, 'M38 22 50 12'),
    SOIL,
  ],
  tree: [
    soft(c.brown, 1, 'M28 36H36L38 60H26Z'),
    [dot(c.greenShade, 18, 31, 13), dot(c.greenShade, 46, 31, 13), dot(c.greenShade, 32, 32, 12)],
    [dot(c.green, 32, 17, 15), dot(c.green, 18, 26, 11), dot(c.green, 45, 25, 11)],
    [dot(c.red, 20, 29, 3), dot(c.red, 34, 14, 3), dot(c.red, 44, 31, 3)],
  ],
  snowball: [
    soft(c.blueTint, 1.5, 'M3 34 61 56V60H3Z'),
    [dot(c.blue, 11, 28, 7), dot(c.white, 11, 28, 5.6)],
    dot(c.blue, 41, 29, 20),
    dot(c.blueTint, 41, 29, 18.5),
    dot(c.white, 39, 27, 15.6),
    line(c.blueTint, 2, 'M38 28C43 30 45 22 39 20S29 27 33 33'),
    line(c.blue, 2, 'M8 12 18 15M15 6 23 9'),
  ],
  calendar: [
    paper(8, 12, 48, 46),
    fill(c.red, 'M6.5 24V15Q6.5 10 12 10H52Q57.5 10 57.5 15V24Z'),
    line(c.steelShade, 4, 'M20 5V14M44 5V14'),
    [29, 38, 47].map((y) => [13, 23.5, 34, 44.5].map((x) => box(c.steel, x, y, 6.5, 6, 1.5))),
    dot(c.green, 37.2, 41, 6),
    tick(c.white, 37.2, 41.2, 2.8),
  ],
  clock: [
    dot(c.blue, 32, 32, 29),
    dot(c.white, 32, 32, 23.5),
    [0, 30, 60, 90, 120, 150].map((angle) =>
      turn(angle, 32, 32, line(c.steelShade, 1.8, 'M32 11.5V14M32 50V52.5')),
    ),
    line(c.ink, 3.4, 'M32 18V32L41 38'),
    dot(c.red, 32, 32, 3),
  ],
  hourglass: [
    fill(
      c.blueTint,
      'M15 8H49C49 24 40 28 36 32C40 36 49 40 49 56H15C15 40 24 36 28 32C24 28 15 24 15 8Z',
    ),
    fill(c.yellowShade, 'M21 18H43Q40 26 32 31Q24 26 21 18ZM18 56Q22 47 32 43Q42 47 46 56Z'),
    line(c.yellowShade, 1.6, 'M32 30V44'),
    line(c.brown, 6, 'M13 6H51M13 58H51'),
  ],
  flag: [
    turn(6, 18, 8, [
      box(c.slate, 17, 7, 42, 29, 2),
      [0, 1, 2].map((row) =>
        [0, 2].map((column) =>
          box(c.white, 19 + (column + (row % 2)) * 9.5, 8.75 + row * 8.5, 9.5, 8.5),
        ),
      ),
    ]),
    line(c.steelShade, 4, 'M17 6V55'),
    dot(c.yellow, 17, 5, 3.6),
    fill(c.green, 'M3 62C6 48 30 48 35 62Z'),
  ],
};
