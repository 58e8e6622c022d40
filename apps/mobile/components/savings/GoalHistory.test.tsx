import { DAY_MS, instantOf } from '@ksg/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderSignedIn, signEveryoneOut } from '@/testing/renderSignedIn';
import { sampleEntry, sampleGoal } from '@/testing/sampleRecords';
import { GoalHistory } from './GoalHistory';

jest.mock('expo-router', () => ({ router: {} }));

const HISTORY = 'GET /goals/bike/contributions';
const history = <GoalHistory goal={sampleGoal()} header={<View />} />;
const gift = { kind: 'gift', display_name: 'Dana', can_change: false };

afterEach(() => act(signEveryoneOut));

test('rows show by day, with gifts labelled, a page at a time', async () => {
  const today = [
    sampleEntry('a', { ...gift, amount_cents: 2000 }),
    sampleEntry('b', { ...gift, amount_cents: 2050 }),
  ];
  const older = sampleEntry('c', {
    kind: 'take_out',
    occurred_at: instantOf(Date.now() - 400 * DAY_MS),
  });
  await renderSignedIn(history, {
    [HISTORY]: ({ params }) =>
      params.cursor
        ? [200, { contributions: [older], next_cursor: null }]
        : [200, { contributions: today, next_cursor: 'next' }],
  });

  await screen.findByText('Gift from parent $20');
  expect(screen.getByText('Gift from parent $20.50')).toBeTruthy();
  expect(screen.getAllByText(/^Dana · /)).toHaveLength(2);
  expect(screen.getAllByText('Today')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: /Gift/ })).toBeNull();

  fireEvent.press(await screen.findByText('Show older'));
  await screen.findByText('−$5.00');
  expect(screen.getByText(/^\w{3} \d+, \d{4}$/)).toBeTruthy();
});

test('with no connection it says so, and can try again', async () => {
  const replies = {};
  await renderSignedIn(history, replies);
  await screen.findByText(/when there’s a connection/);

  replies[HISTORY] = [200, { contributions: [], next_cursor: null }];
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText(/Nothing is recorded yet/);
});
