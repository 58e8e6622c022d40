import { MAX_AMOUNT_CENTS, type Cadence, type Goal } from '@ksg/core';

export interface QuickAmount {
  cents: number;
  /** Why it is offered. A round amount needs no reason. */
  reason?: string;
}

const OFFERED = 3;
const ROUND_AMOUNTS: QuickAmount[] = [{ cents: 100 }, { cents: 500 }, { cents: 1000 }];

/** The plan's amount, the last one and what is left, with round amounts in any gaps. */
export function quickAmounts(goal: Goal, cadence: Cadence, lastCents?: number): QuickAmount[] {
  const left = goal.target_cents - goal.total_cents;
  const planned = goal.plan?.[`${cadence}_cents`];
  const wanted = [
    { cents: planned === left ? undefined : planned, reason: `A ${cadence}’s plan` },
    { cents: lastCents === left ? undefined : lastCents, reason: 'Last time' },
    { cents: left, reason: 'All that’s left' },
    ...ROUND_AMOUNTS,
  ];
  return wanted
    .filter((one): one is QuickAmount => !!one.cents && one.cents > 0)
    .filter(({ cents }) => cents <= MAX_AMOUNT_CENTS)
    .filter(({ cents }, index, all) => all.findIndex((other) => other.cents === cents) === index)
    .slice(0, OFFERED)
    .sort((a, b) => a.cents - b.cents);
}
