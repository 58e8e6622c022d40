import type { CoachMood } from '@ksg/lessons';

import * as c from '../palette';
import { type Art, box, dot, fill, flip, line, oval, pair, ring, sparkle, star } from '../shapes';
import { EYE_LINE, MIDDLE } from './body';

interface Pose {
  /** Open eyes, which blink. Closed ones belong to the face. */
  eyes: Art;
  face: Art;
  arms: Art;
  /** Marks in the air around Pip. */
  marks: Art;
}

function openEyes(radius: number, lookX = 0, lookY = 0): Art {
  return [37, 63].map((x) => [
    oval(c.white, x, EYE_LINE, 6.2, 7.2),
    oval(c.ink, x + lookX + (x < MIDDLE ? 0.6 : -0.6), EYE_LINE + lookY, radius, radius * 1.18),
    dot(c.white, x + lookX + radius * 0.3, EYE_LINE + lookY - radius * 0.45, radius * 0.36),
  ]);
}

function arm(d: string, pawX: number, pawY: number): Art {
  return [line(c.furShade, 8, d), dot(c.furTint, pawX, pawY, 4.8)];
}

const brow = (d: string): Art => line(c.brownShade, 2, d);
const teeth = (top: number): Art => [
  box(c.tanShade, 46.2, top - 0.3, 7.6, 5.8, 2),
  box(c.white, 46.8, top - 0.3, 6.4, 5.2, 1.5),
  line(c.tanShade, 0.6, `M50 ${top}v4.5`),
];
const SMILE: Art = [
  teeth(63),
  line(c.ink, 1.7, 'M41 61.5Q45 65.5 50 62.5Q55 65.5 59 61.5M50 60V62.5'),
];
const laugh = (depth: number): Art => [
  fill(c.ink, `M40.5 62Q50 64 59.5 62C59 ${depth + 4} 41 ${depth + 4} 40.5 62Z`),
  oval(c.red, MIDDLE, depth - 2.2, 4.4, 2.2),
  box(c.white, 46.8, 62.8, 6.4, 4.2, 1.3),
];
const ON_HIP = arm('M33 84 23 92 30 98', 31, 98);

export const POSES: Record<CoachMood, Pose> = {
  happy: {
    eyes: openEyes(4.6),
    face: [pair(MIDDLE, brow('M32 39Q36 36 41 38')), laugh(73)],
    arms: [arm('M33 85Q20 85 14 75', 13, 73), arm('M67 84Q70 93 61 95', 60, 95)],
    marks: line(c.yellow, 2, 'M4 72Q4 66 9 63'),
  },
  thinking: {
    eyes: openEyes(4, -1.8, -2),
    face: [
      brow('M31 37Q35 33 41 36M59 39.5 68 40'),
      teeth(65),
      line(c.ink, 1.7, 'M44 65.5Q51 65.5 57 63.5'),
    ],
    arms: [arm('M67 85Q68 97 50 96', 48, 96), arm('M32 85Q30 96 38 82', 40, 78)],
    marks: [line(c.blue, 3.2, 'M4 23C4 15 15 15 14 22C13.5 26 9 26 9 30'), dot(c.blue, 9, 36, 2)],
  },
  surprised: {
    eyes: openEyes(2.9),
    face: [
      pair(MIDDLE, brow('M31 37Q35 32 41 35')),
      oval(c.ink, MIDDLE, 68.5, 5, 6.5),
      box(c.white, 47.3, 62.8, 5.4, 3.8, 1.2),
    ],
    arms: pair(MIDDLE, arm('M33 86Q24 88 25 76', 26, 73)),
    marks: line(c.yellow, 3, 'M13 28 8 22M11 37 4 35M50 11V4'),
  },
  cheering: {
    eyes: [],
    face: [pair(MIDDLE, line(c.ink, 2.8, 'M31.5 52Q37 43 42.5 52')), laugh(75.5)],
    arms: pair(MIDDLE, arm('M33 85Q14 80 10 60', 10, 57)),
    marks: [
      star(c.yellow, 9, 36, 6),
      sparkle(c.teal, 10, 16, 4.5),
      sparkle(c.pink, 92, 10, 5.5),
      dot(c.violet, 107, 14, 2.5),
      dot(c.green, 9, 90, 2.5),
    ],
  },
  proud: {
    eyes: [],
    face: [
      oval(c.white, 37, EYE_LINE, 6.2, 7.2),
      oval(c.ink, 37.6, EYE_LINE, 4.6, 5.4),
      dot(c.white, 38.5, 48, 1.7),
      line(c.ink, 2.8, 'M68 47 58.5 51 68 53'),
      brow('M31 38Q36 34 41 37M59 41Q63 38.5 68 40'),
      SMILE,
    ],
    arms: [
      ON_HIP,
      flip(MIDDLE, ON_HIP),
      ring(c.yellowShade, 2, 50, 95, 6),
      dot(c.yellow, 50, 95, 6),
      star(c.white, 50, 95.3, 4.2),
    ],
    marks: [sparkle(c.yellow, 10, 34, 7), sparkle(c.yellow, 8, 76, 4)],
  },
  kind: {
    eyes: openEyes(5.3, 0, 0.5),
    face: [pair(MIDDLE, brow('M31.5 39.5Q35.5 36.5 41 37')), SMILE],
    arms: [
      fill(c.red, 'M50 105C32 94 39 81 47 86L50 89 53 86C61 81 68 94 50 105Z'),
      pair(MIDDLE, arm('M33 84Q30 94 38 97', 39, 97)),
    ],
    marks: fill(c.pink, 'M10 40C-1 33 4 25 10 30C16 25 21 33 10 40Z'),
  },
};
