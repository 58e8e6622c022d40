import * as c from '../palette';
import {
  type Art,
  box,
  dot,
  fade,
  fill,
  line,
  oval,
  pair,
  place,
  ring,
  soft,
  turn,
} from '../shapes';

const SKIN = { light: '#F9CDA7', olive: '#DDA26B', brown: '#BE7F50', deep: '#A0643F' };
const DARK_HAIR = '#54382E';

function person(skin: string, shirt: string, hair: Art, hairBehind: Art = []): Art {
  return [
    hairBehind,
    fill(shirt, 'M11 62C11 38 53 38 53 62Z'),
    box(skin, 27, 36, 10, 13, 5),
    pair(32, dot(skin, 17, 28, 3.4)),
    oval(skin, 32, 26, 15, 16),
    hair,
    pair(32, oval(c.ink, 26, 27.5, 2, 2.5)),
    [26.6, 38.6].map((x) => dot(c.white, x, 26.6, 0.7)),
    fade(0.35, pair(32, dot(c.red, 22, 33, 2.8))),
    line(c.ink, 1.7, 'M27.5 34Q32 38.5 36.5 34'),
  ];
}

const FRINGE = 'M16.5 26C12 2 52 2 47.5 26Q44 19 38 16Q28 23 19 20Z';
const PARTING = 'M16.5 26C13 3 51 3 47.5 26Q40 23 32 15Q24 23 16.5 26Z';
const GIRL = person(
  SKIN.brown,
  c.yellow,
  fill(DARK_HAIR, PARTING),
  pair(32, [dot(DARK_HAIR, 15, 12, 8.5), dot(c.pink, 20, 14, 4.5)]),
);

function thumb(skin: string, crease: string, cuff: string): Art {
  return [
    fill(
      skin,
      'M18 31C26 25 28 16 29 8C30 2 40 3 40 13Q40 19 38 25H53C60 25 60 33 56 34C60 36 59 42 54 42.5C58 45 56 50 52 50.5C54 54 52 58 47 58H30Q23 58 18 54Z',
    ),
    line(crease, 1.6, 'M46 34H55M45 42.5H53M44 50.5H51'),
    box(cuff, 5, 28, 14, 31, 3.5),
  ];
}

export const PEOPLE_PICTURES = {
  kid: place(3, 6, 0.9, GIRL),
  'grown-up': [
    box(c.blueShade, 5, 45, 54, 18, 9),
    place(0, -2, 1, [
      person(SKIN.olive, c.blueShade, fill(c.steelShade, FRINGE)),
      fill(c.steelShade, 'M17 29Q20 35 24 33Q32 28 40 33Q44 35 47 29C48 50 16 50 17 29Z'),
      fill(c.white, 'M27.5 35H36.5C35 40 29 40 27.5 35Z'),
      pair(32, [ring(c.ink, 1.3, 26, 26.5, 4.8), fill(c.white, 'M25 46 32 50 27 55 22 48Z')]),
      soft(c.red, 1, 'M32 51 34.5 61 32 63 29.5 61Z'),
    ]),
  ],
  friends: [
    place(-5, 8, 0.74, person(SKIN.light, c.green, fill(c.orangeShade, FRINGE))),
    place(
      22,
      11,
      0.74,
      person(
        SKIN.deep,
        c.violet,
        fill(DARK_HAIR, 'M17 23C14 4 50 4 47 23Q32 12 17 23Z'),
        oval(DARK_HAIR, 32, 19, 20, 18),
      ),
    ),
  ],
  handshake: [
    soft(SKIN.light, 2, 'M9 23 20 19H34L50 38 34 51 10 38Z'),
    soft(SKIN.brown, 2, 'M55 22 38 17 30 19 22 28Q26 32 33 26L50 40 56 36Z'),
    line(SKIN.light, 6, 'M36 31 48 41M32 36 43 46M28 41 37 50'),
    line(SKIN.olive, 1.2, 'M38 37 45 44M34 42 40 48'),
    line(SKIN.brown, 5.5, 'M16 42 19 38M21 46 25 41M27 50 30 46'),
    turn(14, 7, 29, box(c.blue, 2, 16, 10, 26, 2.5)),
    turn(-14, 57, 28, box(c.green, 52, 15, 10, 26, 2.5)),
  ],
  'thumbs-up': thumb(SKIN.olive, SKIN.deep, c.green),
  'thumbs-down': turn(180, 32, 32, thumb(SKIN.olive, SKIN.deep, c.red)),
};
