import { createHash, randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '@ksg/core';

/** The form in which tokens and codes are stored. */
export const hashSecret = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

export function randomCode(alphabet: string = CODE_ALPHABET): string {
  return Array.from({ length: CODE_LENGTH }, () => alphabet[randomInt(alphabet.length)]).join('');
}
