import { expect, test } from 'vitest';

import { addDays } from '../calendar';
import { dueOnOrAfter } from './schedule';

test.each([
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']],
  ['weekly', ['2027-12-24', '2027-12-31', '2028-01-07']],
])('%s dates run %j', (cadence, [first, ...then]) => {
  let due = first;
  expect(then.map(() => (due = dueOnOrAfter(first, cadence, addDays(due, 1))))).toEqual(then);
});
