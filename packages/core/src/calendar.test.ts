import { expect, test } from 'vitest';

import {
  addMonths,
  dayIn,
  daysBetween,
  formatDay,
  heldBetween,
  instantOf,
  isDay,
  momentAt,
  weekStart,
} from './calendar';

test.each([
  ['2027-10-15T16:00:00Z', 'America/New_York', '2027-11-14', 30],
  ['2027-01-11T04:00:00Z', 'America/Los_Angeles', '2027-01-11', 1],
])('at %s in %s, %s is %i days away', (now, zone, target, days) => {
  expect(daysBetween(dayIn(Date.parse(now), zone), target)).toBe(days);
});

test.each([
  ['2027-11-08', 6, 'America/New_York', '2027-11-08T11:00:00.000Z'],
  ['2027-03-14', 0, 'America/New_York', '2027-03-14T05:00:00.000Z'],
  ['2027-03-14', 6, 'America/Los_Angeles', '2027-03-14T13:00:00.000Z'],
  ['2027-01-04', 0, 'Pacific/Guam', '2027-01-03T14:00:00.000Z'],
])('%s at %i:00 in %s is %s', (day, hour, zone, instant) => {
  expect(instantOf(momentAt(day, hour, zone))).toBe(instant);
});

test('only real days are days', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-02-30', '2027-13-01', '1/2/2027'].filter(isDay),
  ).toEqual(['2028-02-29']);
});

test('adding months stops at the end of a short month', () => {
  expect([1, 2, 13].map((months) => addMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2028-02-29',
  ]);
});

test('a week runs from Monday to Sunday', () => {
  expect(['2027-11-01', '2027-11-07', '2027-11-08'].map(weekStart)).toEqual([
    '2027-11-01',
    '2027-11-01',
    '2027-11-08',
  ]);
});

test('a claimed time is held between the earliest and now', () => {
  const [earliest, between, now] = ['2027-01-01', '2027-01-02', '2027-01-03'].map(
    (day) => `${day}T00:00:00.000Z`,
  );
  const claims = ['2020-01-01T00:00:00Z', between, '2030-01-01T00:00:00Z', undefined];
  expect(claims.map((claim) => heldBetween(claim, earliest, Date.parse(now)))).toEqual([
    earliest,
    between,
    now,
    now,
  ]);
});

test('a day shows its year unless it is this year', () => {
  expect(formatDay('2027-03-04', '2027-01-06')).toBe('Mar 4');
  expect(formatDay('2028-03-04', '2027-01-06')).toBe('Mar 4, 2028');
});
