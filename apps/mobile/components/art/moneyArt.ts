import type { MoneyPiece } from '@ksg/core';

import { type Numeral, numerals } from './numerals';
import * as c from './palette';
import { type Art, box, dot, fade, fill, line, oval, ring, turn } from './shapes';

/** Bills are 64 wide and this high, centred on the same 64 grid as the coins. */
export const BILL_HEIGHT = 32;

const QUARTER_MM = 24.26;
const COPPER = [c.copperShade, c.copper, c.copperTint] as const;
const SILVER = [c.steelShade, c.steel, c.steelTint] as const;

// Dimes and quarters have a ridged edge, which is how a child tells them by touch.
function ridges(radius: number): Art {
  const ticks = `M32 ${33 - radius}v1.6M32 ${31 + radius}v-1.6`;
  return Array.from({ length: 18 }, (_, index) =>
    turn(index * 10, 32, 32, line(c.steelTint, 1, ticks)),
  );
}

function coin(
  millimetres: number,
  [rim, face, shine]: readonly [string, string, string],
  value: Numeral[],
  ridged = false,
): Art {
  const radius = (31 * millimetres) / QUARTER_MM;
  const inner = radius - 3.8;
  const reach = inner * Math.SQRT1_2;
  return [
    dot(rim, 32, 32, radius),
    ridged ? ridges(radius) : ring(shine, 0.8, 32, 32, radius - 1.9),
    dot(face, 32, 32, inner),
    fade(
      0.6,
      fill(
        shine,
        `M${32 - reach} ${32 + reach}A${inner} ${inner} 0 0 1 ${32 + reach} ${32 - reach}Z`,
      ),
    ),
    numerals(c.ink, 32, 32, inner * (value.length > 1 ? 0.62 : 0.8), [...value, '¢']),
  ];
}

// All bills are green, with the tint that the real one has in its middle.
function bill(tint: string, value: Numeral[]): Art {
  return [
    box(c.greenShade, 0, 16, 64, BILL_HEIGHT, 3.5),
    box(c.greenTint, 2.2, 18.2, 59.6, 27.6, 2),
    fill(
      c.green,
      'M4 20H10A6 6 0 0 1 4 26ZM60 20V26A6 6 0 0 1 54 20ZM4 44V38A6 6 0 0 1 10 44ZM60 44H54A6 6 0 0 1 60 38Z',
    ),
    oval(c.green, 32, 32, 21.5, 12.6),
    oval(tint, 32, 32, 20.3, 11.5),
    [6.5, 57.5].map((x) => dot(c.greenShade, x, 32, 1.8)),
    numerals(c.ink, 32, 32, 12, ['$', ...value]),
  ];
}

export const MONEY_ART: Record<MoneyPiece, Art> = {
  penny: coin(19.05, COPPER, ['1']),
  nickel: coin(21.21, SILVER, ['5']),
  dime: coin(17.91, SILVER, ['1', '0'], true),
  quarter: coin(QUARTER_MM, SILVER, ['2', '5'], true),
  one: bill(c.white, ['1']),
  five: bill(c.violetTint, ['5']),
  ten: bill(c.copperTint, ['1', '0']),
  twenty: bill(c.yellowTint, ['2', '0']),
};
