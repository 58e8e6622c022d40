import { fireEvent, render, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { BirthYear } from './BirthYear';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useLocalSearchParams: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

function answer(turning, { birthday, ...params } = {}) {
  useLocalSearchParams.mockReturnValue(params);
  render(<BirthYear />);
  fireEvent.changeText(
    screen.getByLabelText('Birth year'),
    `${new Date().getFullYear() - turning}`,
  );
  if (birthday) fireEvent.press(screen.getByText(birthday));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  return router.push.mock.calls.map(([{ pathname, params }]) => `${pathname} ${params.role}`);
}

test.each([
  [6, {}, '/kid-start kid'],
  [13, {}, '/kid-start kid'],
  [13, { birthday: 'Not yet' }, '/kid-start kid'],
  [13, { birthday: 'Yes' }, '/sign-in kid'],
  [9, { invited: 'yes' }, '/kid-start kid'],
  [18, { invited: 'yes' }, '/sign-in kid'],
  [19, { invited: 'yes' }, '/sign-in member'],
])('turning %i with %j goes to %s', (turning, options, next) => {
  expect(answer(turning, options)).toEqual([next]);
});

test.each([5, 20])('turning %i gets a kind message', (turning) => {
  expect(answer(turning)).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent(/ages 6 to 18/);
});
