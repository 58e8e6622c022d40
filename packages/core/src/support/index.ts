import Joi from 'joi';

import { idField, textField } from '../fields';

export interface SupportMessage {
  client_id: string;
  subject: string;
  message: string;
}

export const supportMessageSchema = Joi.object<SupportMessage>({
  client_id: idField.required(),
  subject: textField('The subject', 80).required(),
  message: textField('The message', 2000, { multiline: true }).required(),
});
