import {
  addDays,
  formatCents,
  formatCentsShort,
  formatDay,
  PLAN_EXPIRED_MESSAGE,
  type BadgeTier,
  type Contribution,
  type Day,
  type EntryKind,
  type Instant,
} from '@ksg/core';
import type { WaitReason } from '@/lib/offline/queued';

interface KindWords {
  title: (goalName: string) => string;
  action: string;
  done: (amount: string, goalName: string) => string;
}

export const KIND_WORDS: Record<EntryKind | 'fix', KindWords> = {
  saving: {
    title: (name) => `Add to ${name}`,
    action: 'Save',
    done: (amount, name) => `${amount} put aside for ${name}`,
  },
  gift: {
    title: (name) => `Gift for ${name}`,
    action: 'Record gift',
    done: (amount, name) => `Gift of ${amount} recorded for ${name}`,
  },
  take_out: {
    title: (name) => `Take out of ${name}`,
    action: 'Take it out',
    done: (amount, name) => `${amount} taken out of ${name}`,
  },
  fix: {
    title: () => 'Fix the amount',
    action: 'Fix it',
    done: (amount) => `Fixed. It now says ${amount}`,
  },
};

type Amount = Pick<Contribution, 'kind' | 'amount_cents'>;

export function entryTitle({ kind, amount_cents }: Amount): string {
  if (kind === 'gift') return `Gift from parent ${formatCentsShort(amount_cents)}`;
  return kind === 'saving' ? 'Put aside' : 'Taken out';
}

export const signedAmount = ({ kind, amount_cents }: Amount): string =>
  kind === 'take_out' ? formatCents(-amount_cents) : `+${formatCents(amount_cents)}`;

export function dayHeading(day: Day, today: Day): string {
  if (day === today) return 'Today';
  return day === addDays(today, -1) ? 'Yesterday' : formatDay(day, today);
}

const clocks = new Map<string, Intl.DateTimeFormat>();

/** "3:05 PM" */
export function timeOfDay(instant: Instant, timeZone: string): string {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', minute: '2-digit' });
  clocks.set(timeZone, clock);
  return clock.format(new Date(instant));
}

export const countOfEntries = (count: number): string =>
  count === 1 ? '1 entry is' : `${count} entries are`;

export const BADGE_NAMES: Record<BadgeTier, string> = {
  bronze: 'Bronze',
  silver: 'Silver',
  gold: 'Gold',
};

export const WAIT_WORDS: Record<WaitReason, string> = {
  offline: 'Safe on this device, and sent as soon as there’s a connection.',
  plan: PLAN_EXPIRED_MESSAGE,
  gone: 'The goal is gone. Choose another goal, or discard the entry.',
  refused: 'The goal didn’t take it. Choose another goal, or discard the entry.',
};
