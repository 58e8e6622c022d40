import * as c from '../palette';
import { box, dot, fill, line, oval, pair, soft, turn } from '../shapes';

export const FOOD_PICTURES = {
  apple: [
    line(c.brown, 3.5, 'M32 20Q32 11 28 6'),
    fill(c.green, 'M33 14Q35 2 49 4Q47 16 33 14Z'),
    fill(c.red, 'M32 19C48 10 60 22 57 38C54 54 44 63 32 58C20 63 10 54 7 38C4 22 16 10 32 19Z'),
    fill(c.redShade, 'M56 26C61 44 48 65 32 58C46 56 55 42 56 26Z'),
    line(c.white, 3, 'M14 34Q13 26 20 24'),
  ],
  bread: [
    fill(c.brown, 'M20 12H46C64 12 66 30 57 33V50Q57 54 53 54H20Z'),
    soft(c.tanShade, 3, 'M10 51V31C1 26 6 15 22 15S43 26 34 31V51Z'),
    fill(c.cream, 'M10 51V31C1 26 6 15 22 15S43 26 34 31V51Z'),
    line(c.tan, 2.4, 'M41 16Q46 19 46 24M49 16Q54 19 54 24'),
    [dot(c.tan, 17, 27, 1.5), dot(c.tan, 27, 35, 1.5), dot(c.tan, 18, 43, 1.5)],
  ],
  pizza: [
    soft(c.yellow, 2, 'M10 15Q32 5 54 15L32 59Z'),
    line(c.red, 4, 'M11 17Q32 8 53 17'),
    line(c.tanShade, 8, 'M9 12Q32 2 55 12'),
    [dot(c.red, 24, 25, 5), dot(c.red, 39, 28, 4.5), dot(c.red, 31, 42, 4.2)],
    line(c.greenShade, 2, 'M33 19 36 20M26 33 28 35'),
  ],
  'ice-cream': [
    soft(c.tan, 1.5, 'M20 34H44L32 61Z'),
    line(c.brown, 1.3, 'M23 40 37 49M27 49 41 40M30 37 39 43M34 37 25 44'),
    dot(c.pink, 32, 23, 15),
    [20, 28, 36, 44].map((x) => dot(c.pink, x, 33, 5.2)),
    line(c.white, 2, 'M23 20 25 17M37 18 40 20M30 26 33 25M40 28 41 30M22 29 24 30'),
    dot(c.red, 32, 7, 4.5),
  ],
  cookie: [
    dot(c.tanShade, 32, 32, 27),
    dot(c.tan, 30.5, 30.5, 24.5),
    [
      [22, 18],
      [39, 17],
      [14, 33],
      [31, 31],
      [46, 33],
      [23, 45],
      [38, 46],
    ].map(([x = 0, y = 0]) => turn(x * 7, x, y, box(c.brownShade, x - 3.5, y - 3, 7, 6, 2.4))),
  ],
  candy: turn(-28, 32, 32, [
    pair(32, soft(c.violet, 1.5, 'M19 32 3 21 6 32 3 43Z')),
    oval(c.pinkShade, 32, 32, 17, 14),
    line(c.white, 3.2, 'M27 21Q21 30 25 42M38 22Q32 31 36 43'),
  ]),
  water: [
    fill(c.blue, 'M32 3C42 17 53 28 53 41C53 68 11 68 11 41C11 28 22 17 32 3Z'),
    fill(c.blueShade, 'M51 32C60 58 34 68 18 56C38 60 52 50 51 32Z'),
    line(c.white, 3.4, 'M19 42Q18 34 23 28'),
  ],
  eggs: [
    [
      [32, 23],
      [19, 30],
      [45, 30],
    ].map(([x = 0, y = 0]) => {
      const shell = `M${x} ${y - 15}c7 0 11 11 11 17c0 14-22 14-22 0c0-6 4-17 11-17Z`;
      return [soft(c.tanShade, 0.8, shell), fill(c.cream, shell)];
    }),
    fill(c.brown, 'M6 40H58Q56 58 44 58H20Q8 58 6 40Z'),
    line(c.brownShade, 1.6, 'M10 49H54M20 43 22 56M32 43V56M44 43 42 56'),
    box(c.tanShade, 3, 37, 58, 6, 3),
  ],
};
