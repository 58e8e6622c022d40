import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatCents, formatCentsShort, MAX_AMOUNT_CENTS, parseAmount } from './money';

test.each([
  ['5', 500],
  ['$5', 500],
  [' 5.5 ', 550],
  ['.5', 50],
  ['5.', 500],
  ['19.99', 1999],
  ['1,250', 125000],
  ['$1,250.75', 125075],
  ['4,50', 450],
  ['50¢', 50],
  ['007', 700],
  ['0.01', 1],
  ['100000', 10000000],
  ['5$', 500],
  ['$ 5', 500],
  ['4,5', 450],
  ['\u00a05\u200e\n', 500],
  ['＄５．２５', 525],
  ['5 Dollars', 500],
  ['US$5', 500],
  ['75 cents', 75],
  ['$5.00 USD', 500],
])('reads %j as %i cents', (text, cents) => {
  expect(parseAmount(text)).toEqual({ ok: true, cents });
});

test.each([
  ['', /Enter an amount/],
  ['.', /no digits/],
  ['$', /no digits/],
  ['1.2.3', /two decimal points/],
  ['1.005', /more than two decimals/],
  ['0', /at least \$0.01/],
  ['-5', /negative/],
  ['$−5', /negative/],
  ['($5)', /negative/],
  ['100000.01', /\$100,000/],
  ['9'.repeat(30), /\$100,000/],
  ['1e3', /not an amount/],
  ['five', /not an amount/],
  ['5 50', /not an amount/],
  ['5²', /not an amount/],
  ['$50¢', /not an amount/],
  ['€5', /US dollars/],
  ['1.250,75', /comma/],
  ['12,3456', /comma/],
  ['0,500', /comma/],
  ['.50¢', /whole number/],
])('refuses %j and names the cause', (text, cause) => {
  expect(parseAmount(text)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test('every amount reads back from both of its written forms', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), (cents) => {
      expect(parseAmount(formatCents(cents))).toEqual({ ok: true, cents });
      expect(parseAmount(formatCentsShort(cents))).toEqual({ ok: true, cents });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('writes two decimals, or none in the short form of whole dollars', () => {
  expect([0, 5, 400, 125075, -250].map(formatCents)).toEqual([
    '$0.00',
    '$0.05',
    '$4.00',
    '$1,250.75',
    '−$2.50',
  ]);
  expect([2000, 2050].map(formatCentsShort)).toEqual(['$20', '$20.50']);
});
