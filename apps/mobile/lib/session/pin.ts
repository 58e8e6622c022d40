import type { SignIn } from '@ksg/core';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { secrets } from './secrets';

export const PIN_LENGTH = 4;
const MOST_TRIES = 5;

interface StoredPin {
  hash: string;
  triesLeft: number;
}

const pinKey = (userId: string): string => `pin.${userId}`;

const hashPin = ({ token }: SignIn, pin: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, token + pin);

async function readPin(userId: string): Promise<StoredPin> {
  const text = await secrets.get(pinKey(userId));
  return text ? (JSON.parse(text) as StoredPin) : { hash: '', triesLeft: 0 };
}

const writePin = (userId: string, pin: StoredPin): Promise<void> =>
  secrets.set(pinKey(userId), JSON.stringify(pin));

/** False too once the tries are used up. No wait brings them back, so a clock cannot be cheated. */
export const hasPin = async (userId: string): Promise<boolean> =>
  (await readPin(userId)).triesLeft > 0;

export const erasePin = (userId: string): Promise<void> => secrets.remove(pinKey(userId));

export async function choosePin(parent: SignIn, pin: string): Promise<void> {
  await writePin(parent.user.id, { hash: await hashPin(parent, pin), triesLeft: MOST_TRIES });
}

/** The try is stored before it is judged, so closing the app saves none. */
export async function tryPin(
  parent: SignIn,
  pin: string,
): Promise<{ right: boolean; triesLeft: number }> {
  const { hash, triesLeft } = await readPin(parent.user.id);
  if (triesLeft === 0) return { right: false, triesLeft };
  await writePin(parent.user.id, { hash, triesLeft: triesLeft - 1 });
  if (hash !== (await hashPin(parent, pin))) return { right: false, triesLeft: triesLeft - 1 };
  await writePin(parent.user.id, { hash, triesLeft: MOST_TRIES });
  return { right: true, triesLeft: MOST_TRIES };
}
