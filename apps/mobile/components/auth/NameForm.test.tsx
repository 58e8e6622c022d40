import { PLAN_EXPIRED_MESSAGE } from '@ksg/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { meApi } from '@/lib/api/meApi';
import { getSession } from '@/lib/session/session';
import { toast } from '@/lib/toast';
import { refusal, renderSignedIn, sampleMe } from '@/testing/renderSignedIn';
import { NameForm } from './NameForm';

jest.mock('@/lib/toast', () => ({ toast: { error: jest.fn(), info: jest.fn(), hide: jest.fn() } }));
beforeEach(() => jest.clearAllMocks());

function Rename() {
  const [update] = meApi.useUpdateMeMutation();
  return <NameForm onSubmit={(display_name) => update({ display_name }).unwrap()} />;
}

async function submit(reply) {
  const calls = await renderSignedIn(<Rename />, { 'PATCH /me': reply });
  fireEvent.changeText(screen.getByLabelText('First name'), 'Avery');
  await act(async () => {
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
  });
  return () => calls.filter(({ route }) => route === 'PATCH /me').map(({ body }) => body);
}

test('a double tap saves once, with a spinner meanwhile', async () => {
  let answer;
  const sent = await submit(() => new Promise((resolve) => (answer = resolve)));
  expect(screen.getByRole('button')).toBeBusy();
  await act(async () => answer([200, sampleMe()]));
  await waitFor(() => expect(screen.getByRole('button')).not.toBeBusy());
  expect(sent()).toEqual([{ display_name: 'Avery' }]);
});

test.each([['offline'], [refusal(500, 'Our fault')]])(
  'after %j, Retry sends what the form holds by then',
  async (reply) => {
    const sent = await submit(reply);
    await waitFor(() => expect(toast.error).toHaveBeenCalled());
    expect(screen.getByDisplayValue('Avery')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('First name'), 'Ave');
    await act(async () => toast.error.mock.calls[0][1].onPress());
    await waitFor(() =>
      expect(sent()).toEqual([{ display_name: 'Avery' }, { display_name: 'Ave' }]),
    );
  },
);

test('a refused field shows its reason beside it', async () => {
  await submit(refusal(422, 'Too fancy.', 'display_name'));
  expect(await screen.findByText('Too fancy.')).toBeOnTheScreen();
  expect(toast.error).not.toHaveBeenCalled();
});

test('a 403 tells a kid to ask a grown-up, with no way to the plan', async () => {
  await submit(refusal(403, 'Expired'));
  await waitFor(() => expect(toast.error).toHaveBeenCalledWith(PLAN_EXPIRED_MESSAGE, undefined));
});

test('a 401 signs out', async () => {
  await submit(refusal(401, 'Please sign in.'));
  await waitFor(() => expect(toast.info).toHaveBeenCalled());
  expect(getSession().current).toBeNull();
  expect(toast.error).not.toHaveBeenCalled();
});
