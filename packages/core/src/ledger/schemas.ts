import Joi from 'joi';

import { centsField, idField, instantField, refuseField, textField } from '../fields';
import { parseAmount, type Cents } from '../money';
import type { AmountFix, NewEntry, QueuePlace } from './types';

export const NOTE_LENGTH = 140;

const noteField = textField('The note', NOTE_LENGTH, { optional: true });

export const newEntrySchema = Joi.object<NewEntry>({
  client_id: idField.required(),
  goal_id: idField.required(),
  kind: Joi.string().valid('saving', 'gift', 'take_out').required(),
  amount_cents: centsField.required(),
  note: noteField,
  occurred_at: instantField,
  queue: Joi.object<QueuePlace>({
    id: idField.required(),
    position: Joi.number().strict().integer().min(1).max(1e12).required(),
  }),
});

export const amountFixSchema = Joi.object<AmountFix>({
  client_id: idField.required(),
  amount_cents: centsField.required(),
});

export interface EntryForm {
  amount: Cents;
  note: string | null;
}

/** Turns what was typed into an amount and a note. */
export const entryFormSchema = Joi.object<EntryForm>({
  amount: Joi.any()
    .required()
    .custom((typed: string, helpers) => {
      const parsed = parseAmount(typed);
      return parsed.ok ? parsed.cents : refuseField(helpers, parsed.message);
    }),
  note: noteField,
});
