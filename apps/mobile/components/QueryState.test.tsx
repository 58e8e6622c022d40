import { fireEvent, render, screen } from '@testing-library/react-native';
import { QueryState } from './QueryState';
import { Text } from './Text';

function show(state) {
  const refetch = jest.fn();
  render(
    <QueryState query={{ refetch, ...state }} empty={<Text>No goals</Text>}>
      {(names) => <Text>{names.join()}</Text>}
    </QueryState>,
  );
  return refetch;
}

test('a failed load offers another try', () => {
  const refetch = show({ error: {} });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a retry shows the spinner in place of the old error', () => {
  show({ error: {}, isFetching: true });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('loaded data stays when a refresh fails', () => {
  show({ data: ['Bike'], error: {} });
  expect(screen.getByText('Bike')).toBeOnTheScreen();
});

test('an empty list shows the empty state', () => {
  show({ data: [] });
  expect(screen.getByText('No goals')).toBeOnTheScreen();
});
