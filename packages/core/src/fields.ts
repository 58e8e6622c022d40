import Joi from 'joi';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { instantOf, isDay } from './calendar';
import { checkCents } from './money';

/** Refuses a value from inside `custom()`. The text is shown as it is, never read as a template. */
export function refuseField(helpers: Joi.CustomHelpers, reason: string): Joi.ErrorReport {
  return helpers.message({ custom: '{#reason}' }, { reason });
}

export const idField = Joi.string()
  .lowercase()
  .pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'UUID');

export const centsField = Joi.number()
  .strict()
  .custom((cents: number, helpers) => {
    const checked = checkCents(cents);
    return checked.ok ? checked.cents : refuseField(helpers, checked.message);
  });

export const dayField = Joi.string()
  .trim()
  .custom((day: string, helpers) =>
    isDay(day) ? day : refuseField(helpers, 'Pick a real date, written like 2030-06-15.'),
  )
  .messages({ 'string.empty': 'Pick a date.' });

const ZONED_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export const instantField = Joi.string().custom((text: string, helpers) => {
  const ms = ZONED_TIME.test(text) && isDay(text.slice(0, 10)) ? Date.parse(text) : NaN;
  return Number.isNaN(ms)
    ? refuseField(helpers, 'A time needs a date and a zone, like 2030-06-15T16:00:00Z.')
    : instantOf(ms);
});

export const timeZoneField = Joi.string()
  .trim()
  .custom((timeZone: string, helpers) => {
    try {
      return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
    } catch {
      return refuseField(helpers, 'Pick a time zone, like America/Chicago.');
    }
  });

// Control codes, halves of emoji, and marks that would reverse the text around a name.
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
// The longest emoji takes 15 UTF-16 units; this bounds text made of endless accents.
const MOST_UNITS_PER_CHARACTER = 16;

/** Characters as people count them: an emoji is one. */
export const countCharacters = (text: string): number => countGraphemes(text);

/**
 * People's own words: trimmed, on one line unless `multiline`, and at most `most` characters.
 * `what` starts a sentence, like "The name". Blank text is refused, unless `optional` makes it null.
 */
export function textField(
  what: string,
  most: number,
  { optional = false, multiline = false }: { optional?: boolean; multiline?: boolean } = {},
): Joi.StringSchema {
  const field = Joi.string()
    .min(0)
    .custom((typed: string, helpers) => {
      const printable = typed.replace(UNPRINTABLE, '');
      const text = (
        multiline ? printable.replace(/\r\n?/g, '\n') : printable.replace(/\s+/g, ' ')
      ).trim();
      if (text === '') return optional ? null : refuseField(helpers, `${what} can’t be empty.`);
      if (text.length > most * MOST_UNITS_PER_CHARACTER || countCharacters(text) > most) {
        return refuseField(helpers, `${what} can have at most ${most} characters.`);
      }
      return text.normalize();
    });
  return optional ? field.allow(null) : field;
}
