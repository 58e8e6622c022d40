import { palettes } from './colors';

// WCAG 2 relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const ACCENTS = ['green', 'violet', 'orange', 'amber', 'red'];
const PAIRS = [
  ...['page', 'card', 'raised', 'input'].flatMap((ground) =>
    ['text', 'secondary', ...ACCENTS].map((ink) => [ink, ground]),
  ),
  ...ACCENTS.map((ground) => ['onAccent', ground]),
];

test.each(Object.entries(palettes))(
  '%s text has a contrast of 4.5 on every ground',
  (_name, colors) => {
    expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
  },
);
