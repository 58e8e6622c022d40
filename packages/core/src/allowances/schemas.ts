import Joi from 'joi';

import { centsField, dayField, idField, textField } from '../fields';
import { entryFormSchema } from '../ledger/schemas';
import type {
  AllowanceChanges,
  AllowanceTerms,
  ForKid,
  PromiseChanges,
  PromiseTerms,
} from './types';

const forKid = { client_id: idField.required(), kid_id: idField.required() };
const allowance = {
  amount_cents: centsField,
  cadence: Joi.string().valid('weekly', 'monthly'),
  next_due: dayField,
};
const promise = {
  description: textField('The promise', 80),
  amount_cents: centsField,
  due_date: dayField.allow(null).empty(''),
};
const required = (field: Joi.Schema): Joi.Schema => field.required();

export const newAllowanceSchema = Joi.object<ForKid<AllowanceTerms>>({
  ...forKid,
  ...allowance,
}).fork(Object.keys(allowance), required);
export const allowanceChangesSchema = Joi.object<AllowanceChanges>({
  ...allowance,
  active: Joi.boolean().strict(),
}).min(1);
export const paidSchema = Joi.object<{ paid: boolean }>({
  paid: Joi.boolean().strict().required(),
});

const dueDateOrNone = promise.due_date.default(null);
export const newPromiseSchema = Joi.object<ForKid<PromiseTerms>>({
  ...forKid,
  ...promise,
  due_date: dueDateOrNone,
}).fork(['description', 'amount_cents'], required);
export const promiseChangesSchema = Joi.object<PromiseChanges>({
  ...promise,
  status: Joi.string().valid('open', 'kept', 'cancelled'),
}).min(1);

// The forms take the amount as it is typed, and give it back in cents.
const typedAmount = entryFormSchema.extract('amount');
export const allowanceFormSchema = Joi.object({ ...allowance, amount_cents: typedAmount });
export const promiseFormSchema = Joi.object({
  ...promise,
  amount_cents: typedAmount,
  due_date: dueDateOrNone,
});
