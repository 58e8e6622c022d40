import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { SessionProvider } from '@/components/family/SessionProvider';
import { useSession } from '@/hooks/useSession';
import { getSession } from '@/lib/session/session';
import { answerCalls, refusal, sampleMe, signEveryoneOut } from '@/testing/renderSignedIn';
import { SignInFlow } from './SignInFlow';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ role: 'parent' }) }));
jest.mock('expo-apple-authentication', () => {
  const { Button } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: ({ onPress }) => <Button title="Apple" onPress={onPress} />,
    signInAsync: jest.fn(),
  };
});

const { user } = sampleMe({ role: 'parent' });
const needsName = ({ body }) =>
  body.profile
    ? [200, { token: 'new', user }]
    : refusal(422, 'Name?', 'profile', 'profile_required');
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const fill = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

const UntilSignedIn = () => (useSession().current ? null : <SignInFlow />);

async function open(replies) {
  const calls = answerCalls({ 'POST /auth/code': [202], ...replies });
  await signEveryoneOut();
  render(<UntilSignedIn />, { wrapper: SessionProvider });
  await act(async () => {});
  return calls;
}

test('someone new gives an address, its code and a name', async () => {
  const calls = await open({
    'GET /auth/options': [200, { apple: false }],
    'POST /auth/verify': needsName,
  });
  await fill('E-mail', ' Dana@Example.test');
  expect(screen.queryByText(/apple/i)).toBeNull();
  await press('Send code');
  await fill('6-digit code', '123456');
  await fill('First name', 'Dana');
  await press('Continue');
  await waitFor(() => expect(getSession().current?.token).toBe('new'));
  expect(calls.findLast(({ route }) => route === 'POST /auth/verify').body).toEqual({
    email: 'dana@example.test',
    code: '123456',
    role: 'parent',
    profile: { role: 'parent', display_name: 'Dana', time_zone: expect.any(String) },
  });
});

if (Platform.OS === 'ios') {
  test('Apple gets the nonce’s hash, and the name that it gives once is offered', async () => {
    const fullName = { givenName: 'Dana' };
    signInAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'once', fullName });
    const calls = await open({
      'GET /auth/options': [200, { apple: true }],
      'POST /auth/apple': needsName,
    });
    await screen.findByText('Apple');
    await press('Apple');
    await screen.findByDisplayValue('Dana');
    await press('Continue');
    await waitFor(() => expect(getSession().current?.token).toBe('new'));

    const { body } = calls.findLast(({ route }) => route === 'POST /auth/apple');
    expect(body).toMatchObject({ identity_token: 'jwt', authorization_code: 'once' });
    expect(signInAsync.mock.calls).toEqual([
      [expect.objectContaining({ nonce: createHash('sha256').update(body.nonce).digest('hex') })],
    ]);
  });
} else {
  test('Android offers no Apple sign-in', async () => {
    const calls = await open({ 'GET /auth/options': [200, { apple: true }] });
    expect([calls, screen.queryByText(/apple/i)]).toEqual([[], null]);
  });
}
