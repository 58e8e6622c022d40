import type { Outfit as CoachOutfit } from '@ksg/core';

import * as c from '../palette';
import { type Art, box, dot, fill, line, pair, ring, soft, star } from '../shapes';
import { EYE_LINE, MIDDLE } from './body';

export type { CoachOutfit };

interface Outfit {
  back?: Art;
  neck?: Art;
  head?: Art;
}

export const OUTFITS: Record<CoachOutfit, Outfit> = {
  none: {},
  cap: {
    head: [
      dot(c.blueShade, MIDDLE, 13, 2.5),
      fill(c.blue, 'M28 34C28 6 72 6 72 34Z'),
      fill(c.blueShade, 'M18 37C24 27 58 26 73 32V36C56 31 36 35 22 39.5Q17 40 18 37Z'),
      star(c.white, MIDDLE, 22, 5),
    ],
  },
  scarf: {
    neck: [
      fill(c.tealShade, 'M56 80H66L69 103 59 104Z'),
      line(c.cream, 2, 'M59.2 94 66.6 93.2M59.8 99 67.3 98.2'),
      line(c.teal, 9, 'M33 76Q50 86 67 76'),
    ],
  },
  glasses: {
    head: [
      pair(MIDDLE, [
        ring(c.violetShade, 2.6, 37, EYE_LINE, 9.5),
        line(c.violetShade, 2.6, 'M27 48 23 46'),
      ]),
      line(c.violetShade, 2.6, 'M46.5 48Q50 45.5 53.5 48'),
    ],
  },
  cape: {
    back: [
      fill(c.violet, 'M33 74C20 82 12 96 8 110Q20 106 27 112H73Q80 106 92 110C88 96 80 82 67 74Z'),
      fill(c.violetShade, 'M36 76Q22 92 19 108.5L27 112H73L81 108.5Q78 92 64 76Z'),
    ],
    neck: [line(c.violet, 5, 'M33 76Q50 87 67 76'), dot(c.yellow, MIDDLE, 82, 3.6)],
  },
  crown: {
    head: [
      soft(c.yellow, 1, 'M37 28 34 12 43 19 50 8 57 19 66 12 63 28Z'),
      box(c.yellowShade, 35.5, 25.5, 29, 5, 2),
      pair(MIDDLE, dot(c.teal, 34, 11, 2.3)),
      dot(c.teal, MIDDLE, 7, 2.5),
      dot(c.red, MIDDLE, 20.5, 2.8),
    ],
  },
};
