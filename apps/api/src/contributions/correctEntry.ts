import { randomUUID } from 'node:crypto';

import { instantOf, type AmountFix, type NewEntry } from '@ksg/core';

import { lockGoal, type VisibleGoal } from '../access/goalAccess';
import { requirePlan, type Person } from '../access/person';
import type { Tx } from '../db/database';
import { conflict, notFound } from '../errors';
import { applyChange } from './applyChange';
import { mayChange, type Outcome } from './presentEntry';
import { findEntry, markUndone, type AuthoredEntry } from './queries';
import { clientIdTaken, draftRow, isSameEntry, storeRow } from './recordEntry';

interface LockedEntry {
  entry: AuthoredEntry;
  goal: VisibleGoal;
}

async function lockEntry(tx: Tx, caller: Person, id: string): Promise<LockedEntry> {
  const unlocked = await findEntry(tx, 'id', id);
  if (!unlocked || !mayChange(unlocked, caller)) throw notFound();
  const goal = await lockGoal(tx, caller, unlocked.goal_id);
  // Read again: another device may have undone it while this call waited for the lock.
  return { goal, entry: (await findEntry(tx, 'id', id)) ?? unlocked };
}

async function strikeOut(
  tx: Tx,
  { entry, goal }: LockedEntry,
  now: number,
): Promise<AuthoredEntry> {
  requirePlan(goal, now);
  const undone_at = instantOf(now);
  await markUndone(tx, entry.id, undone_at);
  return { ...entry, undone_at };
}

export async function undoEntry(tx: Tx, caller: Person, id: string, now: number): Promise<Outcome> {
  const locked = await lockEntry(tx, caller, id);
  if (locked.entry.undone_at) return { ...locked, badge: null };
  const undone = await strikeOut(tx, locked, now);
  return { entry: undone, ...(await applyChange(tx, locked.goal, { undone }, now)) };
}

/** Undoes an entry and replaces it with one of the same author, note and date. */
export async function fixEntry(
  tx: Tx,
  caller: Person,
  id: string,
  fix: AmountFix,
  now: number,
): Promise<Outcome & { replaced: AuthoredEntry }> {
  const { entry, goal } = await lockEntry(tx, caller, id);
  const stored = await findEntry(tx, 'client_id', fix.client_id);
  if (stored) {
    if (stored.replaces_id !== id || stored.amount_cents !== fix.amount_cents) {
      throw clientIdTaken();
    }
    return { entry: stored, replaced: entry, goal, badge: null, repeated: true };
  }
  if (entry.undone_at) throw conflict('already_undone', 'That entry was already undone or fixed.');

  const undone = await strikeOut(tx, { entry, goal }, now);
  const added = {
    ...entry,
    ...fix,
    id: randomUUID(),
    replaces_id: id,
    revision: goal.revision,
    created_at: instantOf(now),
  };
  await storeRow(tx, added);
  return {
    entry: added,
    replaced: undone,
    ...(await applyChange(tx, goal, { added, undone }, now)),
  };
}

/**
 * Undoes an entry that may or may not have arrived. One that has not is stored as undone, so that
 * a copy still on its way is taken for a repeat.
 */
export async function cancelEntry(
  tx: Tx,
  caller: Person,
  sent: NewEntry,
  now: number,
): Promise<Outcome> {
  const goal = await lockGoal(tx, caller, sent.goal_id);
  let entry = await findEntry(tx, 'client_id', sent.client_id);
  let undone: AuthoredEntry | undefined;
  if (!entry) {
    entry = { ...draftRow(sent, goal, caller, now), undone_at: instantOf(now) };
    await storeRow(tx, entry);
  } else if (!isSameEntry(entry, sent, caller)) {
    throw clientIdTaken();
  } else if (!entry.undone_at) {
    entry = undone = await strikeOut(tx, { entry, goal }, now);
  }
  return { entry, ...(await applyChange(tx, goal, { undone, queue: sent.queue }, now)) };
}
