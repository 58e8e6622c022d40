import Joi from 'joi';

import { refuseField } from './fields';

export const CODE_LENGTH = 6;
/** No 0, O, 1 or I, which people mistake for each other. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** Codes are read in any letter case, with spaces or dashes. */
export const tidyCode = (typed: string): string =>
  typed.replace(/[\s\u200b\u2010-\u2015-]/g, '').toUpperCase();

/** A link, invite or sign-in code. */
export const codeField = Joi.string()
  .custom((typed: string, helpers) => {
    const code = tidyCode(typed);
    if (code.length !== CODE_LENGTH)
      return refuseField(helpers, `A code has ${CODE_LENGTH} characters.`);
    if (![...code].every((character) => CODE_ALPHABET.includes(character))) {
      return refuseField(helpers, 'Codes use only letters and digits, and never 0, O, 1 or I.');
    }
    return code;
  })
  .messages({ 'string.empty': 'Enter the code.' });
