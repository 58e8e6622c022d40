import * as c from '../palette';
import { box, dot, fade, fill, line, soft, turn } from '../shapes';

export const WORK_PICTURES = {
  lemonade: [
    soft(c.blueTint, 2, 'M13 17H45L41 59H17Z'),
    soft(c.yellow, 1, 'M15 27H43L40 58H18Z'),
    line(c.red, 3.2, 'M30 50 24 9 15 4'),
    fade(0.7, [box(c.white, 31, 31, 8, 8, 2), box(c.white, 19, 42, 7, 7, 2)]),
    dot(c.yellowShade, 47, 17, 12),
    dot(c.yellowTint, 47, 17, 9.6),
    line(c.yellowShade, 1.4, 'M47 8V26M39 12.5 55 21.5M39 21.5 55 12.5'),
  ],
  rake: [
    turn(28, 32, 32, [
      line(c.brown, 4, 'M32 1V38'),
      line(
        c.greenShade,
        2.6,
        'M32 35 16 54V57M32 35 22 56V59M32 35 29 57V60M32 35 35 57V60M32 35 42 56V59M32 35 48 54V57M22 47Q32 52 42 47',
      ),
    ]),
    fill(c.orange, 'M42 60Q40 46 56 46Q57 60 42 60Z'),
    fill(c.red, 'M50 42Q46 31 60 29Q63 41 50 42Z'),
  ],
  broom: turn(30, 32, 32, [
    line(c.brown, 4.5, 'M32 1V34'),
    fill(c.yellow, 'M25 34H39Q46 44 47 60Q32 63 17 60Q18 44 25 34Z'),
    line(c.yellowShade, 1.8, 'M26 46 24 60M32 47V61M38 46 40 60'),
    box(c.red, 22, 33, 20, 7, 3),
  ]),
  tools: [
    turn(-42, 32, 32, [
      line(c.steelShade, 7, 'M32 18V60'),
      line(c.steelShade, 6, 'M25 4C19 22 45 22 39 4'),
      dot(c.steelTint, 32, 59, 1.8),
    ]),
    turn(42, 32, 32, [
      line(c.tanShade, 6, 'M32 12V40'),
      line(c.red, 8, 'M32 40V60'),
      soft(c.steel, 1.5, 'M20 5H36Q45 6 47 16Q42 12 36 14H20Z'),
    ]),
  ],
  paintbrush: [
    line(c.teal, 6, 'M8 57Q22 61 32 56T55 56'),
    turn(42, 32, 30, [
      soft(c.red, 1.5, 'M31-3H33L36 30H28Z'),
      box(c.steel, 26.5, 29, 11, 9, 1.5),
      fill(c.tan, 'M27 38H37C44 48 37 58 32 63C27 57 20 48 27 38Z'),
      fill(c.teal, 'M24.5 48Q32 44 39.5 48Q38 57 32 63Q26 56 24.5 48Z'),
    ]),
  ],
  briefcase: [
    line(c.brownShade, 4, 'M23 18V13Q23 10 26 10H38Q41 10 41 13V18'),
    box(c.brownShade, 4, 17, 56, 39, 6),
    fill(c.brown, 'M4 23Q4 17 10 17H54Q60 17 60 23V33Q32 43 4 33Z'),
    box(c.yellow, 27, 32, 10, 12, 2.5),
  ],
  'chef-hat': [
    soft(c.steel, 1.6, 'M17 57V37C-1 34 4 10 21 15C25 2 39 2 43 15C60 10 65 34 47 37V57Z'),
    fill(c.white, 'M17 57V37C-1 34 4 10 21 15C25 2 39 2 43 15C60 10 65 34 47 37V57Z'),
    line(c.steel, 2, 'M25 42 24 33M32 42V31M39 42 40 33'),
    box(c.red, 15.4, 47, 33.2, 5),
  ],
  'graduation-cap': [
    fill(c.blueShade, 'M15 30H49V46Q32 58 15 46Z'),
    soft(c.blue, 1.5, 'M32 11 61 24 32 37 3 24Z'),
    line(c.yellow, 2.4, 'M32 24 55 29V42'),
    dot(c.yellow, 32, 24, 3),
    soft(c.yellow, 1, 'M54 42H56L58 52H52Z'),
  ],
  laptop: [
    box(c.slate, 8, 11, 48, 36, 4),
    box(c.blueTint, 11.5, 14.5, 41, 29, 1.5),
    box(c.violet, 16, 20, 14, 18, 2),
    line(c.blueShade, 2.5, 'M35 22H47M35 29H47M35 36H42'),
    fill(c.steel, 'M1 46H63Q63 54 56 54H8Q1 54 1 46Z'),
    box(c.steelShade, 25, 46, 14, 3, 1.5),
  ],
  shop: [
    box(c.tan, 8, 20, 48, 39, 2),
    box(c.blueTint, 13, 35, 20, 15, 2),
    box(c.tealShade, 38, 35, 13, 24, 2),
    dot(c.yellow, 41, 48, 1.3),
    box(c.teal, 12, 5, 40, 9, 3),
    [0, 1, 2, 3, 4].map((index) =>
      fill(
        index % 2 ? c.cream : c.red,
        `M${9 + index * 9.2} 13h9.2L${14.6 + index * 11.6} 26a5.8 5.8 0 0 1-11.6 0Z`,
      ),
    ),
    box(c.steelShade, 4, 57, 56, 4, 2),
  ],
  cart: [
    box(c.yellow, 22, 7, 14, 18, 2),
    dot(c.red, 45, 16, 7.5),
    soft(c.blue, 1.5, 'M16 20H59L53 39H21Z'),
    line(c.blueTint, 2.4, 'M28 25 29 34M37.5 25V34M47 25 46 34'),
    line(c.steelShade, 3.5, 'M4 10H12L22 46H53'),
    [25, 49].map((x) => dot(c.slate, x, 55, 5)),
  ],
};
