import { describe, expect, it } from 'vitest';

import { evaluate, falseEquationsIn, fewestPieces, numbersIn } from './arithmetic';

describe('evaluate', () => {
  it.each([
    ['2 + 3 * 4', 14],
    ['(2 + 3) * 4', 20],
    ['10 - 4 - 3', 3],
    ['24 / 4 / 2', 3],
    ['3 * 2.50', 7.5],
    ['5 * 2 ^ 3', 40],
  ])('works out %s', (sum, value) => {
    expect(evaluate(sum)).toBe(value);
  });

  it.each(['', '2 +', '(2 + 3', '2 3', '$2 + 1', '1 / 0'])('refuses "%s"', (sum) => {
    expect(() => evaluate(sum)).toThrow('Cannot read');
  });
});

describe('falseEquationsIn', () => {
  it.each([
    'So 3 × $2.50 = $7.50.',
    '$3 ÷ 12 = 25¢ each',
    '5% of $1,200 is $60, in all',
    '$20 − $5 − $3 = $12',
    'Two bags × $3 + $2 = $8',
  ])('accepts "%s"', (text) => {
    expect(falseEquationsIn(text)).toEqual([]);
  });

  it('finds each false statement', () => {
    expect(falseEquationsIn('First 3 × $2 = $7. Then 10% of $50 is $6.')).toEqual([
      '3 × $2 = $7',
      '10% of $50 is $6',
    ]);
  });
});

it('reads numbers as they are written', () => {
  expect(numbersIn('$1,250.50, then 40¢ for 3 weeks.')).toEqual([1250.5, 40, 3]);
});

it('finds the fewest pieces for an amount, even when the largest does not fit', () => {
  expect([30, 45, 15].map((target) => fewestPieces(target, [25, 10]))).toEqual([3, 3, Infinity]);
});
