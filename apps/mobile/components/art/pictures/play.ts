import * as c from '../palette';
import { box, dot, fill, line, oval, pair, soft, star, turn } from '../shapes';

export const PLAY_PICTURES = {
  ball: turn(25, 32, 32, [
    dot(c.yellow, 32, 32, 28),
    fill(c.red, 'M32 4A28 28 0 0 0 32 60C12 46 12 18 32 4Z'),
    fill(c.blue, 'M32 4A28 28 0 0 1 32 60C52 46 52 18 32 4Z'),
    fill(c.white, 'M32 4C24 18 24 46 32 60C40 46 40 18 32 4Z'),
  ]),
  kite: [
    line(c.steelShade, 1.8, 'M23 43C22 58 12 46 5 61'),
    fill(c.red, 'M52 2 24 9 42 19Z'),
    fill(c.yellow, 'M52 2 60 30 42 19Z'),
    fill(c.teal, 'M24 9 23 45 42 19Z'),
    fill(c.violet, 'M60 30 23 45 42 19Z'),
    soft(c.orange, 0.6, 'M15 47 22 57 25 52 12 52ZM3 53 13 61 14 57 3 59Z'),
  ],
  teddy: [
    pair(32, [
      dot(c.brown, 18, 10, 7),
      dot(c.tan, 18, 10, 3.6),
      line(c.brownShade, 9, 'M22 37 12 43'),
    ]),
    oval(c.brown, 32, 46, 14, 14),
    oval(c.tan, 32, 48, 8, 9),
    pair(32, [dot(c.brownShade, 18, 55, 7.5), dot(c.tan, 18, 55, 4)]),
    oval(c.brown, 32, 21, 17, 15),
    oval(c.cream, 32, 26, 7, 5.5),
    pair(32, [
      dot(c.ink, 25, 19, 2),
      soft(c.red, 1, 'M32 37 25 34V40Z'),
      line(c.ink, 1.1, 'M32 25V27Q30.5 29.5 28.5 27.5'),
    ]),
    oval(c.ink, 32, 24, 2.6, 1.9),
  ],
  robot: [
    line(c.steelShade, 2, 'M32 5V12'),
    dot(c.red, 32, 4.5, 3.2),
    pair(32, [
      line(c.steelShade, 4.5, 'M20 38Q11 38 10 47M26 50V58'),
      dot(c.yellow, 10, 49, 4),
      box(c.red, 19, 57, 11, 5, 2),
      box(c.red, 12, 17, 6, 9, 2),
    ]),
    box(c.teal, 16, 10, 32, 22, 6),
    box(c.tealShade, 19, 33, 26, 20, 5),
    pair(32, [dot(c.white, 25, 19, 4.4), dot(c.ink, 25.5, 19, 2.2)]),
    line(c.ink, 2, 'M28 26.5H36'),
    box(c.cream, 24, 38, 16, 9, 2),
    [dot(c.red, 28.5, 42.5, 2.2), dot(c.blue, 35.5, 42.5, 2.2)],
  ],
  game: [
    fill(
      c.violet,
      'M17 15H47C58 15 64 42 61 49C57 56 49 51 43 42H21C15 51 7 56 3 49C0 42 6 15 17 15Z',
    ),
    line(c.white, 4.4, 'M18 23V35M12 29H24'),
    [
      dot(c.yellow, 46, 23, 3.2),
      dot(c.red, 52, 29, 3.2),
      dot(c.green, 46, 35, 3.2),
      dot(c.blueTint, 40, 29, 3.2),
    ],
  ],
  book: [
    box(c.blueShade, 1, 16, 62, 39, 4),
    pair(32, [
      fill(c.cream, 'M32 16Q20 7 6 11V48Q20 45 32 52Z'),
      line(c.tanShade, 1, 'M32 52V16Q20 7 6 11V16'),
      line(c.steelShade, 2, 'M11 20Q19 19 26 23M11 28Q19 27 26 31M11 36Q19 35 26 39'),
    ]),
    fill(c.red, 'M40 48 46 47V61L43 58 40 61Z'),
  ],
  ticket: turn(-18, 32, 32, [
    fill(
      c.orange,
      'M7 17H57Q60 17 60 20V27A5 5 0 0 0 60 37V44Q60 47 57 47H7Q4 47 4 44V37A5 5 0 0 0 4 27V20Q4 17 7 17Z',
    ),
    line(c.cream, 2, 'M45 21V23M45 28V30M45 35V37M45 42V44'),
    star(c.white, 27, 32.5, 11),
  ]),
  gift: [
    box(c.red, 9, 28, 46, 32, 4),
    box(c.redShade, 9, 28, 46, 7),
    box(c.red, 5, 19, 54, 12, 3),
    box(c.yellow, 27, 19, 10, 41),
    pair(32, line(c.yellowShade, 4, 'M32 18C26 0 10 6 18 15Q22 18 32 18')),
  ],
  dog: [
    fill(c.tan, 'M32 9C47 9 52 21 52 34C52 48 43 55 32 55S12 48 12 34C12 21 17 9 32 9Z'),
    pair(32, [
      fill(c.brownShade, 'M22 11C10 6 0 25 2 37C4 46 14 42 15 32Q16 19 22 11Z'),
      dot(c.ink, 23.5, 28, 3),
      dot(c.white, 24.5, 27, 1),
    ]),
    oval(c.cream, 32, 43, 12.5, 10),
    box(c.pinkShade, 28, 45, 8, 13, 4),
    line(c.ink, 1.8, 'M24 44Q28 49 32 44.5Q36 49 40 44M32 40V44'),
    oval(c.ink, 32, 38, 4.8, 3.4),
  ],
  hen: [
    line(c.yellowShade, 2.5, 'M27 50V60H32M37 50V60H42'),
    [
      dot(c.red, 40, 9, 4),
      dot(c.red, 45, 7, 4),
      dot(c.red, 49, 10, 3.5),
      oval(c.red, 53, 26, 3, 4.5),
    ],
    soft(c.yellow, 1, 'M53 16 61 20 53 23Z'),
    fill(c.brownShade, 'M20 34C4 38 0 24 3 21L8 23 6 13Q13 14 14 19L16 14Q22 22 20 34Z'),
    fill(c.copper, 'M9 27Q24 34 34 26C32 6 55 6 54 21C54 28 57 32 55 39C50 60 8 59 9 27Z'),
    fill(c.copperShade, 'M19 36Q32 38 40 34C42 49 22 50 19 36Z'),
    dot(c.ink, 47, 18, 2),
  ],
};
