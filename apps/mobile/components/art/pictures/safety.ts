import * as c from '../palette';
import { box, dot, fill, line, pair, place, ring, soft, turn } from '../shapes';
import { HEART, smile, tick } from './parts';

export const SAFETY_PICTURES = {
  umbrella: [
    line(c.steelShade, 3.6, 'M32 4V53C32 62 20 62 20 53'),
    fill(c.violet, 'M2 35C4-2 60-2 62 35Q52 28 42 35Q32 28 22 35Q12 28 2 35Z'),
    fill(c.pink, 'M32 7Q42 16 42 35Q32 28 22 35Q22 16 32 7Z'),
  ],
  storm: [
    fill(c.steelShade, 'M15 39C-1 39-1 18 14 18C16 0 42 0 45 15C66 12 68 39 49 39Z'),
    line(c.blue, 3, 'M15 45 11 54M50 45 46 54M56 55 54 60'),
    soft(c.yellow, 1, 'M33 27 23 46H31L27 61 42 40H34L39 27Z'),
  ],
  sun: [
    [0, 45, 90, 135].map((angle) => turn(angle, 32, 32, line(c.orange, 4, 'M32 3V9M32 55V61'))),
    dot(c.yellow, 32, 32, 18),
    smile(32, 29, 6.5),
  ],
  helmet: [
    line(c.steelShade, 2.6, 'M16 38 30 56 42 36M30 56Q35 61 41 58'),
    box(c.yellow, 26, 51, 8, 7, 2),
    fill(c.blue, 'M4 38C0 2 54-2 57 31L62 36Q32 34 8 43Q4 43 4 38Z'),
    line(c.blueShade, 4.5, 'M6 40Q32 32 60 35'),
    line(c.white, 3.6, 'M13 28Q14 21 20 16M26 25Q27 19 32 14M39 25Q40 21 43 18'),
  ],
  shield: [
    soft(c.blue, 2, 'M32 5Q42 12 54 12C56 36 48 52 32 59C16 52 8 36 10 12Q22 12 32 5Z'),
    fill(c.blueShade, 'M32 3Q43 10 56 10C58 37 50 54 32 61Z'),
    tick(c.white, 32, 32, 10),
  ],
  lock: [
    line(c.steelShade, 6, 'M20 28V19C20 2 44 2 44 19V28'),
    box(c.yellowShade, 10, 26, 44, 35, 7),
    box(c.yellow, 10, 26, 44, 30, 7),
    dot(c.ink, 32, 39, 4.6),
    line(c.ink, 4, 'M32 40V48'),
  ],
  key: turn(-42, 32, 32, [
    line(c.yellowShade, 6, 'M57 33V43M47 33V41'),
    line(c.yellow, 7, 'M25 32H60'),
    ring(c.yellow, 8, 14, 32, 10),
    line(c.yellowShade, 3, 'M29 27V37'),
  ]),
  bandage: turn(-40, 32, 32, [
    box(c.tanShade, 0, 20, 64, 24, 12),
    box(c.cream, 21, 22.5, 22, 19, 3),
    place(24.3, 24.5, 0.24, fill(c.red, HEART)),
    pair(32, [
      dot(c.brownShade, 8, 32, 1.3),
      dot(c.brownShade, 14, 27.5, 1.3),
      dot(c.brownShade, 14, 36.5, 1.3),
    ]),
  ]),
  warning: [
    soft(c.yellowShade, 5, 'M32 9 57 53H7Z'),
    soft(c.yellow, 2.5, 'M32 9 57 53H7Z'),
    line(c.ink, 5.5, 'M32 23V37'),
    dot(c.ink, 32, 47, 3.3),
  ],
  hook: [
    line(c.blue, 1.8, 'M42 1V12'),
    ring(c.steelShade, 3, 42, 15, 4),
    line(c.steelShade, 5, 'M42 20V44C42 64 15 64 15 44V38'),
    soft(c.steelShade, 1, 'M13.5 28 23 42 13.5 41Z'),
    line(c.blue, 2, 'M4 9Q10 14 16 9Q22 14 28 9M50 9Q55 14 60 9'),
  ],
  trash: [
    soft(c.steel, 2, 'M15 20H49L46 59H18Z'),
    line(c.steelShade, 3, 'M23 27 24 52M32 27V52M41 27 40 52M25 11V6H39V11'),
    box(c.slate, 8, 11, 48, 8, 4),
  ],
};
