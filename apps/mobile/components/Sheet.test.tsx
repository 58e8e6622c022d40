import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash-2';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { toast } from '@/lib/toast';
import { OverflowMenu } from './OverflowMenu';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

function Page({ open, onClose = () => {} }) {
  return (
    <>
      <ToastHost top={0} />
      <Sheet visible={open} title="Add savings" onClose={onClose}>
        <Text>Amount</Text>
      </Sheet>
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => toast.hide()));

test('a toast shows above an open sheet, is announced, and its action runs once', () => {
  const retry = jest.fn();
  render(<Page open={false} />);
  screen.rerender(<Page open />);
  act(() => toast.error('That did not save.', { label: 'Retry', onPress: retry }));

  const sheet = within(screen.getByLabelText('Add savings'));
  expect(sheet.getByRole('alert')).toHaveTextContent('That did not save.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That did not save.');

  fireEvent.press(sheet.getByRole('button', { name: 'Retry' }));
  expect(retry).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a toast outlives the sheet that raised it, and then goes by itself', () => {
  render(<Page open />);
  act(() => toast.success('Saved'));
  screen.rerender(<Page open={false} />);
  expect(screen.getByRole('alert')).toHaveTextContent('Saved');

  act(() => jest.advanceTimersByTime(5_000));
  expect(screen.queryByRole('alert')).toBeNull();

  screen.rerender(<Page open />);
  screen.rerender(<Page open={false} />);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['a short, slow drag keeps the sheet', { translationY: 30, velocityY: 50 }, 0],
  ['a long drag dismisses the sheet', { translationY: 200, velocityY: 50 }, 1],
  ['a flick dismisses the sheet', { translationY: 30, velocityY: 1500 }, 1],
])('%s', (_name, drag, closes) => {
  const onClose = jest.fn();
  render(<Page open onClose={onClose} />);
  fireGestureHandler(getByGestureTestId('sheet-drag'), [drag]);
  expect(onClose).toHaveBeenCalledTimes(closes);
});

test('a menu closes and runs the chosen action once, and none when dismissed', () => {
  const remove = jest.fn();
  render(
    <OverflowMenu title="Bike" actions={[{ label: 'Delete', icon: Trash, onPress: remove }]} />,
  );
  for (const name of ['More', 'Delete', 'More', 'Close']) {
    fireEvent.press(screen.getByRole('button', { name }));
  }
  expect(remove).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Bike')).toBeNull();
});
