import type { Outfit } from '@ksg/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { observable, type Observable } from '@/lib/offline/observable';
import { onSignOut } from '@/lib/session/session';
import { personKey } from '@/lib/store/personStorage';
import type { Place } from './place';

/** What this device remembers of one person's Gym. */
export interface GymNotes {
  ready: boolean;
  /** Unset until the mute button is used. */
  readAloud?: boolean;
  outfit: Outfit;
  /** Where each unfinished lesson was left, by its id. */
  places: Partial<Record<string, Place>>;
}

interface Notebook extends Observable<GymNotes> {
  note: (changes: Partial<GymNotes>) => void;
}

const notebooks = new Map<string, Notebook>();
onSignOut(async (userId) => void notebooks.delete(userId));

export function notebookOf(userId: string): Notebook {
  const opened = notebooks.get(userId);
  if (opened) return opened;

  const key = personKey(userId, 'gym');
  const [state, set] = observable<GymNotes>({ ready: false, outfit: 'none', places: {} });
  // Notes that cannot be read or written only cost a lesson's place.
  void AsyncStorage.getItem(key)
    .then((text) => set({ ...JSON.parse(text ?? '{}'), ready: true }))
    .catch(() => set({ ready: true }));
  const note = (changes: Partial<GymNotes>): void => {
    set(changes);
    AsyncStorage.setItem(key, JSON.stringify(state.get())).catch(() => undefined);
  };
  const notebook = { ...state, note };
  notebooks.set(userId, notebook);
  return notebook;
}
