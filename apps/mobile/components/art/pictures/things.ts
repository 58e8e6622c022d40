import * as c from '../palette';
import { type Art, box, dot, fill, line, oval, pair, place, ring, soft } from '../shapes';

const wheel = (x: number, y: number): Art => [dot(c.slate, x, y, 7.5), dot(c.steelTint, x, y, 3.4)];

function sneaker(color: string): Art {
  return [
    fill(color, 'M4 48 5 26Q6 23 9 25Q17 30 23 23C29 35 38 36 47 38Q56 40 56 48Z'),
    line(c.white, 2.2, 'M27 30 23 33M32 34 28 37M38 37 35 40'),
    box(c.steel, 2, 46, 56, 8, 4),
    box(c.white, 3, 46, 54, 5, 2.5),
  ];
}

export const THING_PICTURES = {
  coat: [
    oval(c.orangeShade, 32, 13, 13, 10),
    pair(32, line(c.orangeShade, 10, 'M20 22Q10 27 8 48')),
    box(c.orange, 16, 16, 32, 44, 7),
    line(c.orangeShade, 1.6, 'M17 30H47M17 40H47M17 50H47'),
    oval(c.cream, 32, 14, 8, 6),
    line(c.cream, 2.4, 'M32 20V59'),
  ],
  shoes: [place(9, -12, 0.92, sneaker(c.blueShade)), place(0, 5, 1, sneaker(c.blue))],
  backpack: [
    line(c.tealShade, 3.5, 'M25 11C25 2 39 2 39 11'),
    box(c.tealShade, 5, 34, 54, 21, 5),
    fill(c.teal, 'M12 28C12 2 52 2 52 28V55Q52 61 46 61H18Q12 61 12 55Z'),
    box(c.yellow, 19, 36, 26, 19, 4),
    line(c.orangeShade, 2, 'M20 42H44M39 42V47'),
    line(c.white, 2, 'M20 27C22 14 42 14 44 27'),
  ],
  bike: [
    [14, 50].map((x) => ring(c.steelShade, 3.6, x, 42, 11)),
    line(c.red, 3.4, 'M14 42 24 26H45L31 42H14M22 20 31 42M43 18 50 42'),
    line(c.steelShade, 3.4, 'M17 19H26M43 18 42 13H36'),
    dot(c.yellow, 31, 42, 4),
  ],
  car: [
    fill(
      c.red,
      'M2 44V36Q2 30 10 29L16 18Q18 14 23 14H37Q41 14 44 18L51 28Q62 30 62 38V44Q62 47 59 47H5Q2 47 2 44Z',
    ),
    soft(c.blueTint, 1, 'M16 28 21 19H28V28ZM33 19H39L45 28H33Z'),
    box(c.yellow, 56, 34, 6, 5, 2),
    [wheel(16, 46), wheel(48, 46)],
  ],
  bus: [
    fill(c.yellow, 'M7 13H47Q52 13 52 18V30H58Q62 30 62 35V47H2V18Q2 13 7 13Z'),
    [6, 17, 28, 39].map((x) => box(c.blueShade, x, 19, 9, 11, 2)),
    line(c.ink, 1.6, 'M3 35H52'),
    box(c.red, 58, 34, 4, 5, 1.5),
    [wheel(15, 47), wheel(49, 47)],
  ],
  house: [
    box(c.redShade, 43, 8, 8, 16, 1),
    fill(c.tan, 'M10 30 32 11 54 30V59H10Z'),
    line(c.red, 7, 'M6 31 32 8 58 31'),
    box(c.tealShade, 16, 38, 13, 21, 2),
    box(c.blue, 35, 37, 13, 13, 2),
    line(c.white, 1.5, 'M41.5 37.5V49.5M35.5 43.5H47.5'),
    dot(c.yellow, 26, 49, 1.3),
    box(c.green, 4, 57, 56, 4.5, 2.2),
  ],
  phone: [
    box(c.slate, 15, 2, 34, 60, 8),
    box(c.blueTint, 18, 5, 28, 54, 5.5),
    line(c.slate, 3, 'M29 9H35M28 55H36'),
    [c.red, c.yellow, c.green, c.violet, c.blue, c.orange].map((color, index) =>
      box(color, 21.5 + (index % 2) * 11.5, 15 + Math.floor(index / 2) * 12, 9.5, 9.5, 3),
    ),
  ],
  headphones: [
    line(c.violetShade, 5.5, 'M9 40V32C9 0 55 0 55 32V40'),
    pair(32, [box(c.violet, 3, 34, 14, 22, 7), box(c.pink, 13, 31, 9, 28, 4.5)]),
  ],
};
