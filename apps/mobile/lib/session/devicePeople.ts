import type { SignIn, User } from '@ksg/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { secrets } from './secrets';

const KEY = 'people';

export const tokenKey = (userId: string): string => `token.${userId}`;

interface Stored {
  users: User[];
  currentId: string | null;
}

/** Everyone who is signed in on this device, and who had the app open last. */
export async function readPeople(): Promise<{ people: SignIn[]; currentId: string | null }> {
  const { users, currentId } = await AsyncStorage.getItem(KEY)
    .then((text) => JSON.parse(text ?? '') as Stored)
    .catch((): Stored => ({ users: [], currentId: null }));
  const people = await Promise.all(
    users.map(async (user) => {
      const token = await secrets.get(tokenKey(user.id)).catch(() => null);
      return token ? [{ user, token }] : [];
    }),
  );
  return { people: people.flat(), currentId };
}

export function writePeople(people: SignIn[], currentId: string | null): Promise<void> {
  const stored: Stored = { users: people.map(({ user }) => user), currentId };
  return AsyncStorage.setItem(KEY, JSON.stringify(stored));
}

/** Such a parent is never left open for whoever picks the device up next. */
export const sharesWithKid = (user: User, people: SignIn[]): boolean =>
  user.role === 'parent' && people.some((person) => person.user.role === 'kid');
