import { type Art, line, place } from './shapes';

// Values are strokes, not text, so they need no font and ignore the system's text size.
const GLYPHS = {
  '0': { width: 6, d: 'M0 3Q0 0 3 0T6 3V7Q6 10 3 10T0 7Z' },
  '1': { width: 3, d: 'M0 1.8 2.6 0V10' },
  '2': { width: 6, d: 'M0 2.4C.4-.8 5.8-.8 5.8 2.7C5.8 5 2.5 7 .2 10H6' },
  '5': { width: 6, d: 'M5.4 0H1L.5 4.5C7.6 1.8 7.8 10.2 2.8 10Q1 10 0 8.7' },
  '¢': { width: 4.6, d: 'M4.6 4C-1.4 1-1.4 11 4.6 8M2.7 1.4V3.2M2.7 8.8V10.4' },
  $: { width: 6, d: 'M5.5 2C1-1.4-2.6 3.8 3 5S5 11.4 .3 8M3-1V.6M3 9.4V11' },
};
const GAP = 2.9;

export type Numeral = keyof typeof GLYPHS;

/** A value such as 25¢, centred on (x, y). */
export function numerals(
  color: string,
  x: number,
  y: number,
  height: number,
  text: Numeral[],
): Art {
  let cursor = 0;
  const glyphs = text.map((numeral) => {
    const { width, d } = GLYPHS[numeral];
    const glyph = place(cursor, -5, 1, line(color, '$¢'.includes(numeral) ? 1.6 : 2, d));
    cursor += width + GAP;
    return glyph;
  });
  const scale = height / 10;
  return place(x - ((cursor - GAP) * scale) / 2, y, scale, glyphs);
}
