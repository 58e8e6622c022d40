import * as c from '../palette';
import { box, dot, fill, line, pair, soft, star, turn } from '../shapes';
import { HEART, smile, tick } from './parts';

export const IDEA_PICTURES = {
  heart: [
    fill(c.red, HEART),
    fill(c.redShade, 'M60 18C64 32 54 44 32 58C46 44 58 33 60 18Z'),
    line(c.white, 3.4, 'M11 24Q11 16 18 16'),
  ],
  megaphone: turn(-14, 32, 32, [
    line(c.slate, 6.5, 'M18 40 21 53'),
    soft(c.orange, 1.5, 'M15 25Q32 23 44 12V52Q32 41 15 39Z'),
    box(c.red, 4, 23, 14, 18, 5),
    line(c.red, 5, 'M45 11V53'),
    line(c.yellow, 3, 'M53 23 58 19M54 32H61M53 41 58 45'),
  ]),
  chat: [
    box(c.green, 24, 28, 38, 26, 10),
    soft(c.green, 1, 'M46 52 57 60 55 48Z'),
    box(c.blue, 2, 6, 46, 31, 12),
    soft(c.blue, 1, 'M11 33 8 45 22 35Z'),
    [14, 25, 36].map((x) => dot(c.white, x, 21.5, 3.3)),
    line(c.white, 3, 'M34 44H52'),
  ],
  checklist: [
    box(c.brown, 9, 6, 46, 56, 5),
    box(c.white, 13, 11, 38, 47, 2),
    box(c.steelShade, 22, 2, 20, 11, 4),
    [23, 35, 47].map((y) => [tick(c.greenShade, 21.5, y, 4), line(c.steel, 3, `M31 ${y}H45`)]),
  ],
  magnifier: [
    line(c.orange, 9, 'M42 42 56 56'),
    dot(c.steelShade, 26, 26, 23),
    dot(c.blueTint, 26, 26, 17.5),
    line(c.white, 3.4, 'M15 26Q15 16 25 15'),
  ],
  lightbulb: [
    pair(32, line(c.orange, 3, 'M4 25H8M9 7 13 11')),
    fill(c.yellow, 'M23 47C23 39 14 36 14 24C14 0 50 0 50 24C50 36 41 39 41 47Z'),
    line(c.orangeShade, 2, 'M29 46 26 28 32 32 38 28 35 46'),
    line(c.white, 2.8, 'M20 22Q21 14 28 12'),
    dot(c.slate, 32, 57, 5),
    box(c.steel, 22.5, 46, 19, 11, 3),
    line(c.steelShade, 1.5, 'M23.5 51.5H40.5'),
  ],
  question: [
    dot(c.blue, 32, 32, 29),
    line(c.white, 6, 'M22.5 24C23 11 43 12 42 24C41 31 32 30 32 37'),
    dot(c.white, 32, 48, 3.8),
  ],
  star: [star(c.yellowShade, 32, 36, 30), star(c.yellow, 32, 33, 30), smile(32, 31, 6)],
};
