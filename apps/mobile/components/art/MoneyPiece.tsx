import { MONEY_PIECES, type MoneyPiece as Piece } from '@ksg/core';
import type { ReactElement } from 'react';

import { Drawing } from './Drawing';
import { BILL_HEIGHT, MONEY_ART } from './moneyArt';

export const MONEY_PIECE_NAMES: Record<Piece, string> = {
  penny: 'Penny',
  nickel: 'Nickel',
  dime: 'Dime',
  quarter: 'Quarter',
  one: '1 dollar bill',
  five: '5 dollar bill',
  ten: '10 dollar bill',
  twenty: '20 dollar bill',
};

/** A coin fills a square in true proportion to a quarter. A bill is half as high as it is wide. */
export function MoneyPiece({ piece, width }: { piece: Piece; width: number }): ReactElement {
  const height = MONEY_PIECES[piece] < MONEY_PIECES.one ? 64 : BILL_HEIGHT;
  return (
    <Drawing
      art={MONEY_ART[piece]}
      width={width}
      height={(width * height) / 64}
      viewBox={`0 ${(64 - height) / 2} 64 ${height}`}
    />
  );
}
