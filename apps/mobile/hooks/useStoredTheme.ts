import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '@/constants/colors';
import type { Theme, ThemeChoice } from './useTheme';

const STORAGE_KEY = 'theme';

/** The theme chosen on this device, or null until it has been read. */
export function useStoredTheme(): Theme | null {
  const [choice, setChoice] = useState<ThemeChoice | null>(null);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (stored) => setChoice(stored === 'light' || stored === 'system' ? stored : 'dark'),
      () => setChoice('dark'),
    );
  }, []);

  return useMemo(() => {
    if (!choice) return null;
    const scheme = choice === 'system' ? systemScheme : choice;
    return {
      colors: palettes[scheme],
      scheme,
      choice,
      setChoice(next: ThemeChoice): void {
        setChoice(next);
        void AsyncStorage.setItem(STORAGE_KEY, next);
      },
    };
  }, [choice, systemScheme]);
}
