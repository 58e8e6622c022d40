import { formatCents } from '@ksg/core';

const MOST_DOLLAR_DIGITS = 6;

/** An amount as the keypad would have typed it. */
export const amountText = (cents: number): string => formatCents(cents).replace(/[$,]/g, '');

/** The text after a key of the keypad. A key that cannot make an amount changes nothing. */
export function pressKey(text: string, key: string): string {
  if (key === 'delete') return text.slice(0, -1);
  const [dollars = '', decimals] = text.split('.');
  if (key === '.') return decimals === undefined ? `${dollars || '0'}.` : text;
  if (decimals !== undefined) return decimals.length < 2 ? text + key : text;
  if (dollars === '0') return key;
  return dollars.length < MOST_DOLLAR_DIGITS ? text + key : text;
}
