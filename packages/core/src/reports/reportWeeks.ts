import { addDays, dayIn, HOUR_MS, momentAt, weekStart, type Day, type Instant } from '../calendar';

const REPORT_HOUR = 6;

/** The Monday of the week that a moment falls in. */
export const reportWeekOf = (moment: number, timeZone: string): Day =>
  weekStart(dayIn(moment, timeZone));

/** When a week's report is made: 06:00 on the Monday after it. */
export const reportDueAt = (week: Day, timeZone: string): number =>
  momentAt(addDays(week, 7), REPORT_HOUR, timeZone);

/** The earliest week whose report is not yet due. */
export function openReportWeek(now: number, timeZone: string): Day {
  const thisWeek = reportWeekOf(now, timeZone);
  const lastWeek = addDays(thisWeek, -7);
  return now < reportDueAt(lastWeek, timeZone) ? lastWeek : thisWeek;
}

/** False for anything too recent for a report to cover, whatever the zone. */
export const mayBeReported = (occurredAt: Instant, now: number): boolean =>
  now - Date.parse(occurredAt) > REPORT_HOUR * HOUR_MS;
