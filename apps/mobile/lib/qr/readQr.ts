import jsQR from 'jsqr';
import { stillPixels } from './stillPixels';

/** Enough for a six-character code held at arm's length, and quick to search. */
const SEARCH_WIDTH = 480;

/** The text of the QR code in a camera still, if there is one. */
export async function readQr(uri: string): Promise<string | undefined> {
  const pixels = await stillPixels(uri, SEARCH_WIDTH);
  if (!pixels) return undefined;
  return jsQR(pixels.data, pixels.width, pixels.height, { inversionAttempts: 'dontInvert' })?.data;
}
