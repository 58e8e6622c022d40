import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { toast } from '@/lib/toast';
import { renderSignedIn, sampleMe, type Replies } from '@/testing/renderSignedIn';
import { useNoticeAlerts } from './useNoticeAlerts';

function Listener() {
  useNoticeAlerts();
  return null;
}

const schedule = jest.mocked(Notifications.scheduleNotificationAsync);
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openThenReceive(text: string) {
  const notices = [{ id: 'old', text: 'Came while closed', read_at: null }];
  const replies: Replies = { 'GET /notices': [200, { notices }] };
  await renderSignedIn(<Listener />, replies, sampleMe({ role: 'parent' }));
  await wait(1000);
  replies['GET /notices'] = [200, { notices: [{ id: 'new', text, read_at: null }, ...notices] }];
  await wait(19_000);
}

beforeEach(() => {
  jest.useFakeTimers();
  schedule.mockClear();
});
afterEach(() => jest.useRealTimers());

test('a notice that comes while the app is open fires once, within 20 seconds', async () => {
  await openThenReceive('Ava added $5.00 to Bike');
  expect(schedule).toHaveBeenCalledTimes(1);
  expect(schedule.mock.calls[0]?.[0].content.body).toBe('Ava added $5.00 to Bike');
  await wait(60_000);
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('with notifications refused, the app shows the notice itself', async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  const info = jest.spyOn(toast, 'info');
  await openThenReceive('Ava added $3.00 to Bike');
  expect(info).toHaveBeenCalledWith('Ava added $3.00 to Bike');
  expect(schedule).not.toHaveBeenCalled();
});
