import { expect, test } from 'vitest';

import { targetDateProblem, targetProblem } from './goalRules';
import { goalFormSchema } from './schemas';

const TODAY = '2028-02-29';

test.each([
  ['2028-02-28', /tomorrow/],
  [TODAY, /tomorrow/],
  ['2048-03-01', /20 years/],
])('the date %s is refused', (day, cause) => {
  expect(targetDateProblem(day, TODAY)).toMatch(cause);
});

test('tomorrow, 20 years ahead and an unchanged past date are fine', () => {
  expect(targetDateProblem('2028-03-01', TODAY)).toBeNull();
  expect(targetDateProblem('2048-02-29', TODAY)).toBeNull();
  expect(targetDateProblem('2027-01-01', TODAY, { target_date: '2027-01-01' })).toBeNull();
});

test('a target is at least $1, and a changed one is above the total saved', () => {
  const goal = { target_cents: 10_000, own_cents: 3000, gift_cents: 1000 };
  expect(targetProblem(99)).toMatch(/at least \$1\./);
  expect(targetProblem(100)).toBeNull();
  expect(targetProblem(4000, goal)).toMatch(/above the \$40\.00/);
  expect(targetProblem(4001, goal)).toBeNull();
  expect(targetProblem(10_000, { ...goal, own_cents: 20_000 })).toBeNull();
});

test('the form reads what people type', () => {
  const typed = { name: '  New   bike ', target: '$1,250.5', target_date: '2029-01-01' };
  expect(goalFormSchema(TODAY).validate(typed)).toEqual({
    value: { name: 'New bike', target: 125_050, target_date: '2029-01-01' },
  });
});

test('the form names the cause for each field', () => {
  const causes = (typed) =>
    goalFormSchema(TODAY)
      .validate(typed, { abortEarly: false })
      .error.details.map((detail) => detail.message);
  expect(causes({ name: '', target: '', target_date: '' })).toEqual([
    'The name can’t be empty.',
    'Enter an amount.',
    'Pick a date.',
  ]);
  expect(causes({ name: '🚲'.repeat(41), target: '50¢', target_date: TODAY })).toEqual([
    'The name can have at most 40 characters.',
    'A goal must be at least $1.',
    'Pick tomorrow or a later day.',
  ]);
});
