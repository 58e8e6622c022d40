import type { Contribution, User } from '@ksg/core';
import type { QueuedEntry } from './queued';

/** A row of the history on screen. One that still waits has its `client_id` as its `id`. */
export type ShownEntry = Contribution & { waiting?: true };

function newestFirst(a: Contribution, b: Contribution): number {
  if (a.occurred_at === b.occurred_at) return b.revision - a.revision;
  return a.occurred_at < b.occurred_at ? 1 : -1;
}

/** Joins two readings of a history. An undo is for good, so it holds whichever reading is older. */
export function mergeEntries(known: Contribution[], arrived: Contribution[]): Contribution[] {
  const byId = new Map(known.map((entry) => [entry.id, entry]));
  for (const entry of arrived) {
    const undone_at = byId.get(entry.id)?.undone_at;
    byId.set(entry.id, undone_at ? { ...entry, undone_at, can_change: false } : entry);
  }
  return [...byId.values()].sort(newestFirst);
}

/** The stored entries and the queued ones, each once. */
export function showHistory(
  stored: Contribution[],
  queued: QueuedEntry[],
  author: Pick<User, 'id' | 'display_name'>,
): ShownEntry[] {
  const rows = new Map<string, ShownEntry>(stored.map((entry) => [entry.client_id, entry]));
  for (const { entry, cancelled, place } of queued) {
    const row: ShownEntry = rows.get(entry.client_id) ?? {
      ...entry,
      id: entry.client_id,
      user_id: author.id,
      display_name: author.display_name,
      replaces_id: null,
      revision: place.position,
      undone_at: null,
      created_at: entry.occurred_at,
      can_change: true,
      waiting: true,
    };
    rows.set(
      entry.client_id,
      cancelled ? { ...row, undone_at: entry.occurred_at, can_change: false } : row,
    );
  }
  return [...rows.values()].sort(newestFirst);
}
