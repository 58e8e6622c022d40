import type { SignIn, User } from '@ksg/core';
import { callApi } from '@/lib/api/client';
import { erasePersonStorage } from '@/lib/store/personStorage';
import { keepCache, type SavedCache } from '@/lib/store/savedCache';
import { makeStore, type AppStore } from '@/lib/store/store';
import { toast } from '@/lib/toast';
import { readPeople, sharesWithKid, tokenKey, writePeople } from './devicePeople';
import { erasePin } from './pin';
import { secrets } from './secrets';

export interface Session {
  ready: boolean;
  /** Everyone who is signed in on this device. */
  people: SignIn[];
  /** Who has the app open. It passes through null between two people. */
  current: SignIn | null;
  store: AppStore;
}

type Cleanup = (userId: string) => unknown;

let session: Session = { ready: false, people: [], current: null, store: makeStore() };
let cache: SavedCache | undefined;
const listeners = new Set<() => void>();
const cleanups = new Set<Cleanup>([
  erasePersonStorage,
  erasePin,
  (id) => secrets.remove(tokenKey(id)),
]);

export const getSession = (): Session => session;

export function watchSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Registers what to erase from the device when someone signs out or the API refuses them. */
export function onSignOut(cleanup: Cleanup): void {
  cleanups.add(cleanup);
}

/** Writes the open person's cache without the usual short delay. */
export const saveCacheNow = async (): Promise<void> => cache?.saveNow();

async function change(changes: Partial<Session>): Promise<void> {
  session = { ...session, ...changes };
  for (const listener of listeners) listener();
  // If the disk is full the app still works until it is closed.
  await writePeople(session.people, session.current?.user.id ?? null).catch(() => undefined);
}

/** Takes someone off this device, and returns whether they had the app open. */
export async function forget({ user, token }: SignIn): Promise<boolean> {
  const people = session.people.filter((person) => person.token !== token);
  if (people.length === session.people.length) return false;
  const wasOpen = session.current?.token === token;
  if (wasOpen) cache?.stop();
  await Promise.allSettled([
    change({ people, ...(wasOpen && { current: null, store: makeStore() }) }),
    ...[...cleanups].map(async (cleanup) => cleanup(user.id)),
  ]);
  return wasOpen;
}

async function refuse(person: SignIn): Promise<void> {
  if (!(await forget(person))) return;
  toast.info(
    person.user.status === 'pending_approval'
      ? 'That account was not approved. You can start again with a parent.'
      : 'You were signed out. Sign in to carry on.',
  );
}

/** Opens the app for someone who is on this device. The caller has checked any PIN. */
export async function openPerson(person: SignIn): Promise<void> {
  const { token, user } = person;
  const store = makeStore({ userId: user.id, token, onRefused: () => void refuse(person) });
  const restored = await keepCache(store, user.id);
  cache?.stop();
  cache = restored;
  await change({ ready: true, current: person, store });
}

export async function restoreSession(): Promise<void> {
  const { people, currentId } = await readPeople();
  const last = people.find(({ user }) => user.id === currentId);
  session = { ...session, people };
  if (last && !sharesWithKid(last.user, people)) await openPerson(last);
  else await change({ ready: true, current: null });
}

const endOnServer = (token: string): void =>
  void callApi(token, { url: '/auth/sign-out', method: 'POST' });

export async function signInWith({ token, user }: SignIn): Promise<void> {
  await secrets.set(tokenKey(user.id), token);
  // Signing in afresh is the way back from a forgotten PIN.
  await erasePin(user.id);
  const earlier = session.people.find((person) => person.user.id === user.id);
  if (earlier && earlier.token !== token) endOnServer(earlier.token);
  const person = { token, user };
  session = { ...session, people: [...session.people.filter((p) => p !== earlier), person] };
  await openPerson(person);
}

/** Closes the open person's app and leaves them signed in, so that someone else can take a turn. */
export async function stepAway(): Promise<void> {
  const saving = cache?.saveNow();
  cache?.stop();
  await Promise.all([saving, change({ current: null, store: makeStore() })]);
}

/** Works offline too. Entries that wait to be sent stay on the device for the next sign-in. */
export async function signOut({ tellServer = true } = {}): Promise<void> {
  const person = session.current;
  if (!person) return;
  if (tellServer) endOnServer(person.token);
  await forget(person);
}

/** Keeps the device's note of someone in step with the API. */
export async function noteUser(user: User): Promise<void> {
  const known = session.people.find((person) => person.user.id === user.id);
  if (!known || JSON.stringify(known.user) === JSON.stringify(user)) return;
  const person = { ...known, user };
  await change({
    people: session.people.map((other) => (other === known ? person : other)),
    current: session.current?.user.id === user.id ? person : session.current,
  });
}
