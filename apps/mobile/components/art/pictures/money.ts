import { MONEY_ART } from '../moneyArt';
import * as c from '../palette';
import { type Art, box, dot, fill, line, oval, pair, place, ring, soft, turn } from '../shapes';
import { dollar } from './parts';

function jar(rowsOfCoins: number, lid: string = c.teal): Art {
  const row = (index: number): Art =>
    (index % 2 ? [22, 32, 42] : [19.5, 28, 36, 44.5]).map((x, column) => {
      const [rim, face] =
        (index + column) % 3 ? [c.copperShade, c.copper] : [c.steelShade, c.steelTint];
      const y = 52.5 - index * 7;
      return [dot(rim, x, y, 5.6), dot(face, x, y, 4.3)];
    });
  return [
    box(c.blue, 20, 8, 24, 10),
    box(c.blue, 10.5, 14, 43, 47.5, 11),
    box(c.blueTint, 12.5, 16, 39, 43.5, 9),
    line(c.white, 2.6, 'M17.5 34V26Q17.5 22 21 21'),
    Array.from({ length: rowsOfCoins }, (_, index) => row(index)),
    box(lid, 16, 3, 32, 8.5, 3),
  ];
}

function stack(x: number, count: number, shade: string, face: string): Art {
  return Array.from({ length: count }, (_, index) => {
    const y = 50 - index * 7;
    return [
      oval(shade, x, y + 4.5, 13, 5.5),
      box(shade, x - 13, y, 26, 4.5),
      oval(face, x, y, 13, 5.5),
    ];
  });
}

export const MONEY_PICTURES = {
  penny: MONEY_ART.penny,
  nickel: MONEY_ART.nickel,
  dime: MONEY_ART.dime,
  quarter: MONEY_ART.quarter,
  coins: [
    place(0, -2, 1, stack(22, 6, c.steelShade, c.steelTint)),
    stack(15, 2, c.copperShade, c.copperTint),
    place(24, 23, 0.62, MONEY_ART.quarter),
    place(35, 0, 0.48, MONEY_ART.penny),
  ],
  bill: turn(-12, 32, 32, place(3, 3, 0.9, MONEY_ART.one)),
  bills: [-8, 0, 8].map((offset) =>
    turn(offset * 1.5 - 8, 12, 36, place(6, 6 + offset * 0.7, 0.8, MONEY_ART.one)),
  ),
  'jar-empty': jar(0),
  'jar-half': jar(3),
  'jar-full': jar(5),
  'three-jars': [
    place(14, 0, 0.56, jar(5, c.green)),
    place(-3, 28, 0.56, jar(2, c.red)),
    place(31, 28, 0.56, jar(3, c.violet)),
  ],
  'piggy-bank': [
    dot(c.yellowShade, 29, 10, 7.5),
    dot(c.yellow, 29, 10, 5.7),
    line(c.pinkShade, 2.4, 'M9 35C1 36 1 27 5 29'),
    line(c.pinkShade, 9, 'M20 48V56M40 48V56'),
    oval(c.pink, 31, 37, 24, 18),
    soft(c.pinkShade, 1.5, 'M39 23 47 15 49 27Z'),
    box(c.pinkShade, 51, 32, 11, 13, 4.5),
    dot(c.ink, 45, 33, 2.2),
    line(c.ink, 1.6, 'M55.5 37V40M58.8 37V40'),
    line(c.ink, 2.6, 'M23 24.5Q29 23 34 24'),
    line(c.white, 2.4, 'M13 36Q13 31 17 28'),
  ],
  bank: [
    box(c.slate, 11, 24, 42, 30),
    [11, 22.5, 34.5, 46].map((x) => box(c.steel, x, 24, 7, 30)),
    soft(c.blue, 2, 'M6 24 32 5 58 24Z'),
    dollar(c.white, 32, 17, 10),
    box(c.blue, 8, 50, 48, 6, 2),
    box(c.blueShade, 3, 55, 58, 6, 2),
  ],
  card: [
    box(c.violet, 2, 12, 60, 40, 6),
    fill(c.violetShade, 'M62 26V46Q62 52 56 52H30Z'),
    box(c.yellow, 9, 22, 13, 10, 2.5),
    line(c.yellowShade, 1, 'M9.5 27H21.5M15.5 22.5V31.5'),
    line(c.white, 3, 'M10 42H17M23 42H30M36 42H43M49 42H54'),
    line(c.violetTint, 1.8, 'M47 21Q49 24 47 27M52 19Q55.5 24 52 29'),
  ],
  paycheck: [
    box(c.teal, 1, 14, 62, 36, 4),
    box(c.white, 3, 22, 58, 26, 2.5),
    line(c.steel, 2.4, 'M8 29H34M8 35H26'),
    box(c.greenTint, 42, 25, 16, 20, 3),
    dollar(c.greenShade, 50, 35, 12),
    line(c.blueShade, 1.6, 'M14 44Q19 36 19 42T25 42 35 42'),
  ],
  receipt: [
    soft(c.steel, 1.5, 'M14 4H50V60L44 56 38 60 32 56 26 60 20 56 14 60Z'),
    fill(c.white, 'M14 4H50V60L44 56 38 60 32 56 26 60 20 56 14 60Z'),
    line(c.steelShade, 2.4, 'M20 13H34M41 13H44M20 21H31M41 21H44M20 29H35M41 29H44'),
    line(c.slate, 1, 'M19 35H45'),
    line(c.ink, 3, 'M20 45H29'),
    dollar(c.greenShade, 41, 45, 10),
  ],
  'price-tag': [
    turn(40, 32, 32, [
      soft(c.red, 3, 'M32 6 45 19V56H19V19Z'),
      dot(c.white, 32, 15, 3),
      dollar(c.white, 32, 39, 19),
    ]),
    line(c.tanShade, 2, 'M43 19C46 2 64 0 60 12'),
  ],
  envelope: [
    box(c.tanShade, 3, 12, 58, 41, 5),
    fill(c.tan, 'M5 52 32 28 59 52Q58 53 56 53H8Z'),
    soft(c.yellowTint, 1.5, 'M7 14H57L32 36Z'),
    dot(c.red, 32, 35, 5.5),
  ],
  percent: [
    dot(c.violet, 32, 32, 29),
    ring(c.white, 4, 22, 23, 5.5),
    ring(c.white, 4, 42, 41, 5.5),
    line(c.white, 4.5, 'M43 17 21 47'),
  ],
  scale: [
    line(c.steelShade, 4, 'M32 9V56M13 16H51'),
    box(c.slate, 19, 54, 26, 6, 3),
    pair(32, [
      line(c.steel, 1.6, 'M3 38 13 17 23 38'),
      fill(c.yellowShade, 'M1 37H25C24 50 2 50 1 37Z'),
    ]),
    dot(c.yellow, 32, 16, 5),
  ],
};
