import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CodeForm } from './CodeForm';

async function type(text, onSubmit = jest.fn(async () => {}), props = {}) {
  render(<CodeForm label="Code" onSubmit={onSubmit} {...props} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Code'), text));
  return onSubmit.mock.calls;
}

test.each(['AB3DEF', ' ab3-def ', 'ab3 def', 'Join our family with the code AB3DEF. See you!'])(
  '%j is sent as the code',
  async (text) => expect(await type(text)).toEqual([['AB3DEF']]),
);

test('a mailed code is found in the mail’s subject', async () => {
  const subject = '042137 is your Kids Savings Goal code';
  expect(await type(subject, undefined, { mailed: true })).toEqual([['042137']]);
});

test('a character that no code has is named, and nothing is sent', async () => {
  expect(await type('AB0DEF')).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent(/never 0, O, 1 or I/);
});

test('a refusal shows under the field, which keeps the code', async () => {
  const refusal = { status: 404, code: 'not_found', message: 'No such code.' };
  await type('AB3DEF', jest.fn().mockRejectedValue(refusal));
  expect(screen.getByRole('alert')).toHaveTextContent('No such code.');
  expect(screen.getByDisplayValue('AB3DEF')).toBeOnTheScreen();
});
