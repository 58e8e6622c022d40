import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { personKey } from '@/lib/store/personStorage';
import { useSignIn } from './useSession';

type LastAmounts = Partial<Record<string, number>>;

/**
 * The cents last recorded on each goal from this device, undefined until read. Several sheets are
 * mounted at once, so each reads them again when it opens or closes.
 */
export function useLastAmounts(
  open: boolean,
): [LastAmounts | undefined, (goalId: string, cents: number) => void] {
  const key = personKey(useSignIn().user.id, 'lastAmounts');
  const [amounts, setAmounts] = useState<LastAmounts>();

  useEffect(() => {
    AsyncStorage.getItem(key)
      .then((text) => setAmounts(JSON.parse(text ?? '{}') as LastAmounts))
      .catch(() => undefined);
  }, [key, open]);

  function remember(goalId: string, cents: number): void {
    const next = { ...amounts, [goalId]: cents };
    setAmounts(next);
    AsyncStorage.setItem(key, JSON.stringify(next)).catch(() => undefined);
  }
  return [amounts, remember];
}
