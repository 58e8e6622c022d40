import Joi from 'joi';

import { idField, instantField } from '../fields';
import type { NewAssignments, NewCompletion } from './types';

export const newCompletionSchema = Joi.object<NewCompletion>({
  client_id: idField.required(),
  occurred_at: instantField,
});

export const newAssignmentsSchema = Joi.object<NewAssignments>({
  kid_id: idField.required(),
  lesson_ids: Joi.array()
    .items(Joi.string())
    .min(1)
    .required()
    .messages({ 'array.min': 'Pick at least one lesson.' }),
});
