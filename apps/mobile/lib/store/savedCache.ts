import AsyncStorage from '@react-native-async-storage/async-storage';
import { cacheRestored, type ApiState } from '@/lib/api/baseApi';
import { isApiFailure } from '@/lib/api/failure';
import { personKey } from './personStorage';
import type { AppStore, RootState } from './store';

/** At three bytes a character, still under the 2 MB that Android reads from one row. */
const MOST_CHARACTERS = 600_000;
const SAVE_DELAY_MS = 400;

export interface SavedCache {
  saveNow: () => Promise<void>;
  stop: () => void;
}

/** The freshest answers that fit. One whose refresh failed is kept, unless the record is gone. */
function serialize({ queries, provided }: RootState['api']): string {
  const answers = Object.entries(queries)
    .flatMap(([key, entry]) => (entry?.data === undefined ? [] : [{ key, entry }]))
    .filter(({ entry }) => !(isApiFailure(entry.error) && entry.error.status === 404))
    .sort((a, b) => (b.entry.fulfilledTimeStamp ?? 0) - (a.entry.fulfilledTimeStamp ?? 0));

  const rows: string[] = [];
  let room = MOST_CHARACTERS;
  for (const { key, entry } of answers) {
    const { endpointName, originalArgs, requestId, data, fulfilledTimeStamp } = entry;
    const row = JSON.stringify({
      key,
      tags: provided.keys[key as keyof typeof provided.keys] ?? [],
      entry: { endpointName, originalArgs, requestId, data, fulfilledTimeStamp },
    });
    if (row.length >= room) continue;
    room -= row.length + 1;
    rows.push(row);
  }
  return `[${rows.join()}]`;
}

function parse(text: string): ApiState {
  const rows = JSON.parse(text) as { key: string; tags: unknown; entry: object }[];
  return {
    queries: Object.fromEntries(
      rows.map(({ key, entry }) => [key, { ...entry, status: 'fulfilled' }]),
    ),
    provided: { keys: Object.fromEntries(rows.map(({ key, tags }) => [key, tags])) },
    mutations: {},
  } as ApiState;
}

/** Fills the store with what this person last saw, and keeps that copy up to date. */
export async function keepCache(store: AppStore, userId: string): Promise<SavedCache> {
  const key = personKey(userId, 'cache');
  // The server has everything, so a copy that cannot be read or written is only a slower start.
  await AsyncStorage.getItem(key)
    .then((text) => text && store.dispatch(cacheRestored(parse(text))))
    .catch(() => undefined);

  let saved = store.getState().api.queries;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function saveNow(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const { api } = store.getState();
    if (stopped || api.queries === saved) return;
    saved = api.queries;
    await AsyncStorage.setItem(key, serialize(api))
      .catch(() => AsyncStorage.removeItem(key))
      .catch(() => undefined);
  }

  const unsubscribe = store.subscribe(() => {
    timer ??= setTimeout(() => void saveNow(), SAVE_DELAY_MS);
  });
  return {
    saveNow,
    stop() {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
