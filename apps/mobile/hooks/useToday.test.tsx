import { act, renderHook } from '@testing-library/react-native';
import { useToday } from './useToday';

jest.mock('./useMe', () => ({ useMe: () => ({ user: { time_zone: 'Pacific/Honolulu' } }) }));

test('the day changes at the family’s midnight', () => {
  jest.useFakeTimers({ now: Date.parse('2027-06-03T09:59:30Z') });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-06-02');
  act(() => jest.advanceTimersByTime(30_000));
  expect(result.current).toBe('2027-06-03');
});
