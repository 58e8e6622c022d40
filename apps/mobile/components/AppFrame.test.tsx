import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { palettes } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { AppFrame } from './AppFrame';
import { Text } from './Text';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function GoLight() {
  const { setChoice } = useTheme();
  return <Text onPress={() => setChoice('light')}>Go light</Text>;
}

const app = (ready = true) => (
  <AppFrame ready={ready}>
    <GoLight />
  </AppFrame>
);

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('the splash stays until the app is ready', async () => {
  render(app(false));
  await act(async () => {});
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  screen.rerender(app());
  await screen.findByText('Go light');
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('the theme is dark at first, and a choice lasts through a restart', async () => {
  render(app());
  expect(await screen.findByText('Go light')).toHaveStyle({ color: palettes.dark.text });
  fireEvent.press(screen.getByText('Go light'));
  screen.unmount();

  render(app());
  expect(await screen.findByText('Go light')).toHaveStyle({ color: palettes.light.text });
});

test('a crash offers another try', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Text>Home</Text>;
  }
  render(
    <AppFrame ready>
      <Fragile />
    </AppFrame>,
  );
  const retry = await screen.findByRole('button', { name: 'Try again' });
  broken = false;
  fireEvent.press(retry);
  expect(screen.getByText('Home')).toBeOnTheScreen();
  logged.mockRestore();
});
