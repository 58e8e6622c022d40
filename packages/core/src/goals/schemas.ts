import Joi from 'joi';

import type { Day } from '../calendar';
import { centsField, dayField, idField, refuseField, textField } from '../fields';
import { ILLUSTRATIONS, type Illustration } from '../illustrations';
import { parseAmount, type Cents } from '../money';
import { targetDateProblem, targetProblem } from './goalRules';
import type { Goal, GoalType } from './types';

export interface GoalFields {
  type: GoalType;
  name: string;
  target_cents: Cents;
  target_date: Day;
  photo_path?: string | null;
  illustration?: Illustration;
}

export interface NewGoal extends GoalFields {
  client_id: string;
}

export interface GoalChanges extends Partial<GoalFields> {
  /** `active` restores an archived goal. */
  status?: 'active' | 'archived';
}

const nameField = textField('The name', 40);

// The rules that need today's date or the stored goal are in goalRules.
const fields = {
  type: Joi.string().valid('personal', 'group'),
  name: nameField,
  target_cents: centsField,
  target_date: dayField,
  photo_path: Joi.string()
    .pattern(/^\/photos\/[0-9a-f-]{36}$/, 'photo path')
    .allow(null),
  illustration: Joi.string().valid(...ILLUSTRATIONS),
};

export const newGoalSchema = Joi.object<NewGoal>({ client_id: idField, ...fields }).fork(
  ['client_id', 'type', 'name', 'target_cents', 'target_date'],
  (field) => field.required(),
);

export const goalChangesSchema = Joi.object<GoalChanges>({
  ...fields,
  status: Joi.string().valid('active', 'archived'),
});

/** The goal form as it is typed: it turns the target's text into cents, and passes other values on. */
export function goalFormSchema(today: Day, edited?: Goal): Joi.ObjectSchema {
  return Joi.object({
    name: nameField,
    target: Joi.string()
      .min(0)
      .custom((text: string, helpers) => {
        const amount = parseAmount(text);
        if (!amount.ok) return refuseField(helpers, amount.message);
        const problem = targetProblem(amount.cents, edited);
        return problem ? refuseField(helpers, problem) : amount.cents;
      }),
    target_date: dayField.custom((day: Day, helpers) => {
      const problem = targetDateProblem(day, today, edited);
      return problem ? refuseField(helpers, problem) : day;
    }),
  }).unknown();
}
