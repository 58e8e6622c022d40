import { idField } from '@ksg/core';
import Joi from 'joi';

export const idParams = Joi.object<{ id: string }>({ id: idField.required() });

export const kidQuery = Joi.object<{ kid_id?: string }>({ kid_id: idField });
