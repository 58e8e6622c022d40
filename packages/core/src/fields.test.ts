import { expect, test } from 'vitest';

import { centsField, dayField, instantField, textField, timeZoneField } from './fields';

const outcome = (field, input) => {
  const { value, error } = field.validate(input);
  return error ? `refused: ${error.message}` : value;
};

test('text is tidied, and an emoji counts as one character', () => {
  const name = textField('The name', 3);
  expect(outcome(name, ' a\n\tb\0 ')).toBe('a b');
  expect(outcome(name, '🚲👨‍👩‍👧‍👦🇺🇸')).toBe('🚲👨‍👩‍👧‍👦🇺🇸');
  expect(outcome(name, 'abcd')).toBe('refused: The name can have at most 3 characters.');
  expect(outcome(name, `a${'\u0301'.repeat(500)}`)).toMatch(/at most 3/);
  expect(outcome(name, ' \u200b')).toBe('refused: The name can’t be empty.');
  expect(outcome(name, '')).toBe('refused: The name can’t be empty.');
});

test('blank optional text is null', () => {
  const note = textField('The note', 140, { optional: true });
  expect(['', '  ', null].map((blank) => outcome(note, blank))).toEqual([null, null, null]);
});

test('cents are whole numbers within the limits', () => {
  expect(outcome(centsField, 500)).toBe(500);
  for (const wrong of [0, 1.5, 10_000_001, '500'])
    expect(outcome(centsField, wrong)).toMatch(/^refused/);
});

test('dates, times and zones must exist', () => {
  expect(outcome(dayField, '2027-02-30')).toMatch(/real date/);
  expect(outcome(instantField, '2027-02-30T10:00:00Z')).toMatch(/^refused/);
  expect(outcome(instantField, '2027-02-03T10:00:00')).toMatch(/zone/);
  expect(outcome(instantField, '2027-02-03T10:00:00-05:00')).toBe('2027-02-03T15:00:00.000Z');
  expect(outcome(timeZoneField, 'america/chicago')).toBe('America/Chicago');
  expect(outcome(timeZoneField, 'Mars/Base')).toMatch(/time zone/);
});
