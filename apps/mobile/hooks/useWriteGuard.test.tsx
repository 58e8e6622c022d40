import { PLAN_EXPIRED_MESSAGE } from '@ksg/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';
import { toast } from '@/lib/toast';
import { renderSignedIn, sampleMe } from '@/testing/renderSignedIn';
import { useMe } from './useMe';
import { useWriteGuard } from './useWriteGuard';

jest.mock('@/lib/toast', () => ({ toast: { error: jest.fn() } }));
beforeEach(() => jest.clearAllMocks());

const write = jest.fn();

function Add() {
  const guard = useWriteGuard();
  return <Button title={useMe().family?.plan_status ?? 'none'} onPress={() => guard(write)} />;
}

// The sample family's free month is long over.
const withPlan = (plan_status) => [
  200,
  { ...sampleMe(), family: { ...sampleMe().family, plan_status } },
];

async function tap(cached, next) {
  const replies = { 'GET /me': withPlan(cached) };
  await renderSignedIn(<Add />, replies);
  const button = await screen.findByText(cached, { exact: false });
  replies['GET /me'] = next;
  await act(async () => fireEvent.press(button));
}

test('with a plan it goes ahead at once, offline too', async () => {
  await tap('active', 'offline');
  expect(write).toHaveBeenCalledTimes(1);
});

test('a plan that was bought since the last fetch is noticed', async () => {
  await tap('expired', withPlan('active'));
  await waitFor(() => expect(write).toHaveBeenCalledTimes(1));
  expect(toast.error).not.toHaveBeenCalled();
});

test.each([
  ['online', withPlan('expired')],
  ['offline', 'offline'],
])('a free month that ended since the last fetch blocks it, %s', async (_, next) => {
  await tap('trial', next);
  await waitFor(() => expect(toast.error).toHaveBeenCalledWith(PLAN_EXPIRED_MESSAGE, undefined));
  expect(write).not.toHaveBeenCalled();
});
