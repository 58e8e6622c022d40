/** A calendar day, `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;
/** A moment in UTC, as `toISOString` writes it. Instants sort and compare as text. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const instantOf = (ms: number): Instant => new Date(ms).toISOString();

const utcDay = (ms: number): Day => instantOf(ms).slice(0, 10);

/** Whether the text is a day that exists: 30 February is not. */
export function isDay(text: string): boolean {
  const ms = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(ms) && utcDay(ms) === text;
}

// Making a formatter costs far more than using one.
const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** What a clock in the zone reads at `now`, as if that reading were UTC. */
function wallClockMs(now: number, timeZone: string): number {
  let clock = wallClocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    wallClocks.set(timeZone, clock);
  }
  const [month = 1, day, year = 0, hour, minute] = (clock.format(now).match(/\d+/g) ?? []).map(
    Number,
  );
  return Date.UTC(year, month - 1, day, hour, minute);
}

export const dayIn = (now: number, timeZone: string): Day => utcDay(wallClockMs(now, timeZone));

/** When clocks in the zone strike `hour` on `day`, in milliseconds. */
export function momentAt(day: Day, hour: number, timeZone: string): number {
  const wall = Date.parse(day) + hour * HOUR_MS;
  const guess = wall - (wallClockMs(wall, timeZone) - wall);
  // A second pass, since the offset may change between the guess and the answer.
  return wall - (wallClockMs(guess, timeZone) - guess);
}

export const addDays = (day: Day, days: number): Day => utcDay(Date.parse(day) + days * DAY_MS);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** The same day of a later month, or that month's last day if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  const date = new Date(day);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + months];
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return utcDay(Date.UTC(year, month, Math.min(date.getUTCDate(), lastDay)));
}

/** The Monday of the day's week. */
export const weekStart = (day: Day): Day => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

/** When something happened by a device's word, held between `earliest` and now. */
export function heldBetween(claimed: Instant | undefined, earliest: Instant, now: number): Instant {
  return instantOf(
    Math.min(now, Math.max(Date.parse(earliest), claimed ? Date.parse(claimed) : now)),
  );
}

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "Mar 4, 2028", with no year when it is the year of `today`. */
export function formatDay(day: Day, today?: Day): string {
  const monthAndDay = `${MONTHS[Number(day.slice(5, 7)) - 1]} ${Number(day.slice(8))}`;
  return today && yearOf(today) === yearOf(day) ? monthAndDay : `${monthAndDay}, ${yearOf(day)}`;
}
