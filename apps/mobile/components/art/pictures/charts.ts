import * as c from '../palette';
import { type Art, dot, fill, line, soft } from '../shapes';
import { paper } from './parts';

function chart(trend: Art): Art {
  return [paper(5, 7, 54, 50), line(c.steelTint, 1.5, 'M10 20H54M10 32H54M10 44H54'), trend];
}

export const CHART_PICTURES = {
  'chart-up': chart([
    line(c.greenShade, 5, 'M13 48 25 35 33 40 48 22'),
    soft(c.greenShade, 1.5, 'M40 18 53 15 52 28Z'),
  ]),
  'chart-down': chart([
    line(c.red, 5, 'M13 16 25 29 33 24 48 42'),
    soft(c.red, 1.5, 'M40 46 53 49 52 36Z'),
  ]),
  'chart-bumpy': chart([
    line(c.blueShade, 4, 'M11 48 19 28 26 46 35 20 43 39 52 17'),
    dot(c.orange, 52, 17, 4),
  ]),
  'pie-chart': [
    fill(c.blue, 'M30 34V7A27 27 0 0 0 11 53Z'),
    fill(c.green, 'M30 34 11 53A27 27 0 0 0 43.5 57.4Z'),
    fill(c.red, 'M30 34 43.5 57.4A27 27 0 0 0 57 34Z'),
    fill(c.yellow, 'M34 30V3A27 27 0 0 1 61 30Z'),
  ],
};
