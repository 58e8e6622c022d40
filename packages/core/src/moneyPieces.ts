/** The US coins and bills that a kid can count, with their worth in cents. */
export const MONEY_PIECES = {
  penny: 1,
  nickel: 5,
  dime: 10,
  quarter: 25,
  one: 100,
  five: 500,
  ten: 1000,
  twenty: 2000,
} as const;

export type MoneyPiece = keyof typeof MONEY_PIECES;
