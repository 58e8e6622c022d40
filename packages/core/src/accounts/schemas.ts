import Joi from 'joi';

import { CODE_LENGTH, codeField, tidyCode } from '../codes';
import { refuseField, textField, timeZoneField } from '../fields';
import type { AppleSignIn, EmailSignIn, KidStart, MeChanges, Profile } from './types';

const EMAIL = Joi.string().email({ tlds: false });

/** Addresses are read in any letter case, with stray spaces. */
export const emailField = Joi.string()
  .custom((typed: string, helpers) => {
    const email = typed.replace(/[\s\u200b]/g, '').toLowerCase();
    return EMAIL.validate(email).error
      ? refuseField(helpers, 'Enter an e-mail address like name@example.com.')
      : email;
  })
  .messages({ 'string.empty': 'Enter your e-mail address.' });

export const emailCodeField = Joi.string()
  .custom((typed: string, helpers) => {
    const code = tidyCode(typed);
    return code.length === CODE_LENGTH && /^\d+$/.test(code)
      ? code
      : refuseField(helpers, `The code in the e-mail has ${CODE_LENGTH} digits.`);
  })
  .messages({ 'string.empty': 'Enter the code from the e-mail.' });

const nameField = textField('The name', 30);
const roleField = Joi.string().valid('kid', 'parent', 'member');
const birthYearField = Joi.number().integer();

const profileKeys = {
  display_name: nameField.required(),
  time_zone: timeZoneField.required(),
  birth_year: birthYearField.allow(null),
  had_birthday: Joi.boolean().allow(null),
};
const entryKeys = {
  role: roleField,
  profile: Joi.object<Profile>({ ...profileKeys, role: roleField.required() }),
};

export const emailSchema = Joi.object<{ email: string }>({ email: emailField.required() });

export const nameSchema = Joi.object<{ display_name: string }>({
  display_name: nameField.required(),
});

export const codeSchema = Joi.object<{ code: string }>({ code: codeField.required() });

export const emailSignInSchema = Joi.object<EmailSignIn>({
  email: emailField.required(),
  code: emailCodeField.required(),
  ...entryKeys,
});

export const appleSignInSchema = Joi.object<AppleSignIn>({
  identity_token: Joi.string().max(8000).required(),
  authorization_code: Joi.string().max(1000).required(),
  nonce: Joi.string().max(200).required(),
  ...entryKeys,
});

export const kidStartSchema = Joi.object<KidStart>({
  ...profileKeys,
  birth_year: birthYearField.required(),
});

export const meChangesSchema = Joi.object<MeChanges>({
  display_name: nameField,
  time_zone: timeZoneField,
});
