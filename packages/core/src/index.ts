export * from './bands';
export * from './illustrations';
export * from './moneyPieces';
