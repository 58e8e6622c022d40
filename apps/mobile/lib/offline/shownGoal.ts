import {
  countEntry,
  dayIn,
  goalProgress,
  statusByTotals,
  timesToCount,
  type Day,
  type Goal,
  type Totals,
} from '@ksg/core';
import { shallowEqual } from 'react-redux';
import { entriesIn, type QueueState } from './queued';

/** A goal as this device knows it: the API's copy, with queued entries counted and today's plan. */
export interface ShownGoal extends Goal {
  /** The part of the total that this device has tried to send and could not. */
  waiting_cents: number;
}

export function showGoal(goal: Goal, { jobs, waits }: QueueState, today: Day): ShownGoal {
  const queued = entriesIn(jobs, goal.id);
  let totals: Totals = { own_cents: goal.own_cents, gift_cents: goal.gift_cents };
  let unsent = 0;
  for (const { entry, place, cancelled } of queued) {
    const times = timesToCount(goal.queue_marks, place, cancelled);
    totals = countEntry(totals, entry, times);
    if (times > 0) unsent += entry.amount_cents;
  }
  // The API will refuse an undo that goes below zero, and the entry then counts again.
  const counted = { ...goal, ...totals, own_cents: Math.max(0, totals.own_cents) };
  const status = queued.length > 0 ? statusByTotals(counted) : goal.status;
  const reachedHere = status === 'reached' ? queued.at(-1)?.entry.occurred_at : null;
  return {
    ...counted,
    ...goalProgress(counted, today),
    status,
    reached_at: status === 'active' ? null : (goal.reached_at ?? reachedHere ?? null),
    waiting_cents: waits[goal.id] ? unsent : 0,
  };
}

/** Returns `showGoal` for a list. What has not changed keeps its identity, and is not drawn again. */
export function steadyGoals(): (goals: Goal[], queue: QueueState) => ShownGoal[] {
  const known = new WeakMap<Goal, { inputs: unknown[]; shown: ShownGoal }>();
  let last: ShownGoal[] = [];
  return (goals, queue) => {
    const days: Record<string, Day> = {};
    const list = goals.map((goal) => {
      const today = (days[goal.time_zone] ??= dayIn(Date.now(), goal.time_zone));
      const inputs = [today, queue.waits[goal.id], ...entriesIn(queue.jobs, goal.id)];
      let entry = known.get(goal);
      if (!entry || !shallowEqual(entry.inputs, inputs)) {
        known.set(goal, (entry = { inputs, shown: showGoal(goal, queue, today) }));
      }
      return entry.shown;
    });
    if (!shallowEqual(list, last)) last = list;
    return last;
  };
}
