import { expect, test } from 'vitest';

import { openReportWeek, reportDueAt, reportWeekOf } from './reportWeeks';

const ZONE = 'America/New_York';

test.each([
  ['2027-11-08T04:30:00Z', '2027-11-01', '2027-11-08T11:00:00Z'],
  ['2027-03-15T03:30:00Z', '2027-03-08', '2027-03-15T10:00:00Z'],
  ['2027-03-15T04:00:00Z', '2027-03-15', '2027-03-22T10:00:00Z'],
])('%s is in the week of %s, which is reported at %s', (occurredAt, week, dueAt) => {
  const due = Date.parse(dueAt);
  expect(reportWeekOf(Date.parse(occurredAt), ZONE)).toBe(week);
  expect(reportDueAt(week, ZONE)).toBe(due);
  expect(openReportWeek(due - 1, ZONE)).toBe(week);
  expect(openReportWeek(due, ZONE)).toBe(dueAt.slice(0, 10));
});
