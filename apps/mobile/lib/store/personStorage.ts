import AsyncStorage from '@react-native-async-storage/async-storage';

/** An AsyncStorage key that is erased when this person signs out. */
export const personKey = (userId: string, name: string): string => `person.${userId}.${name}`;

export async function erasePersonStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const theirs = keys.filter((key) => key.startsWith(personKey(userId, '')));
  if (theirs.length > 0) await AsyncStorage.multiRemove(theirs);
}
