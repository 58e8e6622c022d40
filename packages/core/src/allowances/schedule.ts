import { addDays, addMonths, daysBetween, yearOf, type Day } from '../calendar';
import type { AllowanceBook, AllowanceCadence } from './types';

const monthNumber = (day: Day): number => yearOf(day) * 12 + Number(day.slice(5, 7));

/** The first due date on or after `from`. Counting from `first` brings the 31st back after February. */
export function dueOnOrAfter(first: Day, cadence: AllowanceCadence, from: Day): Day {
  if (from <= first) return first;
  if (cadence === 'weekly') return addDays(first, Math.ceil(daysBetween(first, from) / 7) * 7);
  const months = monthNumber(from) - monthNumber(first);
  const due = addMonths(first, months);
  return due >= from ? due : addMonths(first, months + 1);
}

/** Unpaid due dates and open promises. */
export function owedCents({ logs, promises }: Pick<AllowanceBook, 'logs' | 'promises'>): number {
  return [
    ...logs.filter((log) => !log.paid_at),
    ...promises.filter(({ status }) => status === 'open'),
  ].reduce((sum, { amount_cents }) => sum + amount_cents, 0);
}
