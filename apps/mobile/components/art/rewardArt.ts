import type { BadgeTier } from '@ksg/core';

import * as c from './palette';
import {
  type Art,
  box,
  dot,
  fade,
  fill,
  line,
  oval,
  pair,
  ring,
  soft,
  sparkle,
  star,
  turn,
} from './shapes';

const RIBBON = 'M19 38 11 58 19 56 23 63 32 42Z';
const TEETH = [0, 30, 60];

function rosette(rim: string, face: string, ribbon: string): Art {
  return [
    pair(32, fill(ribbon, RIBBON)),
    TEETH.map((angle) => turn(angle, 32, 27, box(rim, 12, 7, 40, 40, 6))),
    dot(face, 32, 27, 19),
  ];
}

function medal(shade: string, base: string, tint: string, ribbon: string, emblem: Art): Art {
  return [
    rosette(shade, base, ribbon),
    fade(0.45, fill(tint, 'M18.6 40.4A19 19 0 0 1 45.4 13.6Z')),
    ring(tint, 1.5, 32, 27, 19),
    emblem,
    sparkle(c.white, 46, 12, 5),
  ];
}

// Each tier has its own emblem, so the three differ by more than colour.
export const MEDALS: Record<BadgeTier, Art> = {
  bronze: medal(c.copperShade, c.copper, c.copperTint, c.teal, [
    fill(c.cream, 'M23.5 26H40.5C41 34 37 38 32 40.5C27 38 23 34 23.5 26Z'),
    line(c.brownShade, 2.5, 'M32 19Q32 15 34.5 14'),
    soft(c.brownShade, 1, 'M22 26C22 16 42 16 42 26Z'),
  ]),
  silver: medal(c.steelShade, c.steel, c.steelTint, c.blue, [
    star(c.slate, 32, 29, 13),
    star(c.white, 32, 27.3, 13),
  ]),
  gold: medal(c.yellowShade, c.yellow, c.yellowTint, c.red, [
    soft(c.orangeShade, 1, 'M23 36 20.5 21 27 26 32 17 37 26 43.5 21 41 36Z'),
    soft(c.white, 1, 'M23 34 20.5 19.5 27 24.5 32 15.5 37 24.5 43.5 19.5 41 34Z'),
    dot(c.red, 32, 29, 2.4),
  ]),
};

export const LOCKED_MEDAL: Art = [
  rosette(c.slate, c.steelShade, c.slate),
  line(c.steelTint, 3, 'M27 25V21.5C27 15 37 15 37 21.5V25'),
  box(c.steelTint, 23, 24, 18, 14, 3),
  line(c.slate, 2.6, 'M32 29.5V32.5'),
];

// A star outline with a violet gem: no US coin is either.
export const REWARD_COIN: Art = [
  soft(c.yellowShade, 5, 'M32 10 40 24 56 27 45 39 47 55 32 48 17 55 19 39 8 27 24 24Z'),
  soft(c.yellow, 5, 'M32 7 40 21 56 24 45 36 47 51 32 44 17 51 19 36 8 24 24 21Z'),
  star(c.violet, 32, 31.5, 13),
  line(c.yellowTint, 3, 'M31.5 9 27.5 16.5'),
];

function flame(outer: string, middle: string, core: string): Art {
  return [
    fill(
      outer,
      'M31 2C44 10 54 24 54 39C54 53 44 62 32 62S10 53 10 40C10 31 13 23 18 17Q20 22 23 24C28 18 31 11 31 2Z',
    ),
    fill(
      middle,
      'M35 20C42 27 48 35 48 44C48 54 41 60 32 60S16 54 16 45Q16 39 20 34L25 38Q33 31 35 20Z',
    ),
    fill(core, 'M32 38Q41 46 40 52H24Q23 46 32 38Z'),
    oval(core, 32, 52, 8, 7),
  ];
}

export const LIT_FLAME = flame(c.red, c.orange, c.yellowTint);
export const UNLIT_FLAME = flame(c.slate, c.steelShade, c.steel);
