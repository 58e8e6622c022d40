import { revealStep } from '@ksg/core';
import { useImage } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { photoFiles } from '@/lib/photos/photoFiles';
import { signOut } from '@/lib/session/session';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { GoalPicture } from './GoalPicture';

const at = (percent, props = {}, photo_path = null) => (
  <GoalPicture
    goal={{
      name: 'Bike',
      illustration: 'bike',
      photo_path,
      percent,
      reveal_step: revealStep(percent, 100),
    }}
    {...props}
  />
);

async function show(picture, replies) {
  const calls = await renderSignedIn(picture, replies);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  return calls;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('a screen reader hears the step and the percent', async () => {
  await show(at(55));
  expect(screen.getByRole('img', { name: /step 5 of 10, 55% saved/ })).toBeOnTheScreen();
});

test.each([
  [30, 41, 'A new piece!'],
  [0, 20, '2 new pieces!'],
  [24, 25, 'A quarter of the way!'],
  [40, 55, 'Halfway there!'],
  [20, 80, 'Three quarters done!'],
])('from %i%% to %i%% buzzes once and says "%s" for a moment', async (before, after, words) => {
  await show(at(before));
  screen.rerender(at(after));
  expect(screen.getByText(words)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(words)).toBeNull();
});

test.each([
  ['within a step', 59, {}],
  ['after an undo', 20, {}],
  ['out of sight', 80, { live: false }],
])('a change %s is quiet', async (_, after, props) => {
  await show(at(55, props));
  screen.rerender(at(after, props));
  expect(screen.queryByText(/!/)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('a photo is fetched with the token once there is a connection, and erased at sign-out', async () => {
  const replies = {};
  const calls = await show(at(10, {}, '/photos/p1'), replies);
  expect(useImage).not.toHaveBeenCalled();

  replies['GET /photos/p1'] = [200, new Uint8Array([0xff, 0xd8]).buffer];
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(calls.at(-1)).toMatchObject({ token: 'token-ava', params: { size: 'card' } });
  expect(useImage).toHaveBeenLastCalledWith(await photoFiles.find('ava', 'p1-card'));

  await act(() => signOut({ tellServer: false }));
  expect(await photoFiles.find('ava', 'p1-card')).toBeNull();
});
