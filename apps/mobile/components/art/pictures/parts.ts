import { numerals } from '../numerals';
import * as c from '../palette';
import { type Art, box, dot, line } from '../shapes';

/** White paper with an edge, so that it shows on a white card. */
export function paper(x: number, y: number, width: number, height: number): Art {
  return [
    box(c.steel, x - 1.5, y - 1.5, width + 3, height + 3, 5),
    box(c.white, x, y, width, height, 3.6),
  ];
}

export function dollar(color: string, x: number, y: number, height: number): Art {
  return numerals(color, x, y, height, ['$']);
}

export function smile(x: number, y: number, spread: number): Art {
  return [
    dot(c.ink, x - spread, y, spread * 0.32),
    dot(c.ink, x + spread, y, spread * 0.32),
    line(
      c.ink,
      spread * 0.32,
      `M${x - spread * 0.7} ${y + spread}q${spread * 0.7} ${spread * 0.8} ${spread * 1.4} 0`,
    ),
  ];
}

export function tick(color: string, x: number, y: number, size: number): Art {
  return line(
    color,
    size * 0.6,
    `M${x - size} ${y}l${size * 0.7} ${size * 0.7} ${size * 1.3} ${-size * 1.5}`,
  );
}

export const HEART = 'M32 58C10 44 3 33 3 23C3 6 25 2 32 17C39 2 61 6 61 23C61 33 54 44 32 58Z';
