/** Whole US cents that passed the parser or a schema. Only these may be sent as an amount. */
export type Cents = number & { readonly checked: unique symbol };

export const MAX_AMOUNT_CENTS = 10_000_000;
export const MIN_TARGET_CENTS = 100;

export type ParsedAmount = { ok: true; cents: Cents } | { ok: false; message: string };

const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const OTHER_CURRENCY = /[€£¥₹₩₽₱]|\b(eur|euros?|gbp|cad|mxn|pesos?|pounds?)\b|^(c|ca|a|mx|r)\$/;
const NEGATIVE = /^\$?\s*[-−–—]\s*\$?\s*[\d.]|^\(.*\d.*\)$/;
const IN_CENTS = /^([\d.,]+)\s*(?:¢|c|cents?)$/;
const IN_DOLLARS = /^(?:(?:us\$|usd|\$)\s*([\d.,]*)(?:\s*usd)?|([\d.,]+)\s*(?:\$|usd|dollars?)?)$/;
const THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA = /^\d*,\d{1,2}$/;

const refuse = (message: string): ParsedAmount => ({ ok: false, message });

/** Checks a computed number of cents against the limits of one amount. */
export function checkCents(cents: number): ParsedAmount {
  if (cents > MAX_AMOUNT_CENTS) return refuse('The most you can record is $100,000.');
  if (!Number.isInteger(cents)) return refuse('An amount must be whole cents.');
  if (cents < 1) return refuse('The amount must be at least $0.01.');
  return { ok: true, cents: cents as Cents };
}

function readDollars(digits: string): ParsedAmount {
  if (!/\d/.test(digits)) return refuse('That has no digits. Try something like 5.50.');
  if (digits.indexOf('.') !== digits.lastIndexOf('.')) {
    return refuse('That has two decimal points. Use only one.');
  }
  let plain = digits;
  if (THOUSANDS.test(digits)) plain = digits.replaceAll(',', '');
  else if (DECIMAL_COMMA.test(digits)) plain = digits.replace(',', '.');
  else if (digits.includes(',')) {
    return refuse('The comma makes that unclear. Write it like 1,250.50.');
  }
  const [dollars = '', decimals = ''] = plain.split('.');
  if (decimals.length > 2) return refuse('That has more than two decimals. Cents look like 1.05.');
  return checkCents(Number(dollars + decimals.padEnd(2, '0')));
}

/** Reads an amount as people type or paste it. Nothing is rounded or guessed. */
export function parseAmount(text: string): ParsedAmount {
  const typed = text
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .trim()
    .toLowerCase();
  if (typed === '') return refuse('Enter an amount.');
  if (typed.length > 40) return refuse('That is too long to be an amount.');
  if (OTHER_CURRENCY.test(typed)) return refuse('Amounts are in US dollars only.');
  if (NEGATIVE.test(typed)) return refuse('An amount can’t be negative.');

  const cents = IN_CENTS.exec(typed)?.[1];
  if (cents !== undefined) {
    return /^\d+$/.test(cents)
      ? checkCents(Number(cents))
      : refuse('Cents are a whole number, like 50¢.');
  }
  const dollars = IN_DOLLARS.exec(typed);
  if (!dollars) return refuse('That is not an amount. Use digits, like 5.50.');
  return readDollars(dollars[1] ?? dollars[2] ?? '');
}

/** "$1,250.00" */
export function formatCents(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? '−' : ''}$${dollars}.${digits.slice(-2)}`;
}

/** "$20" or "$20.50": cents only where there are any. */
export function formatCentsShort(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}
