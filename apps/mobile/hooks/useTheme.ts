import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from '@/constants/colors';

export type ThemeChoice = Scheme | 'system';

export type Theme = {
  colors: Colors;
  scheme: Scheme;
  choice: ThemeChoice;
  setChoice: (choice: ThemeChoice) => void;
};

export const ThemeContext = createContext<Theme>({
  colors: palettes.dark,
  scheme: 'dark',
  choice: 'dark',
  setChoice: () => {},
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that returns these styles in the current theme. Each theme's are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): T {
    return sheetFor(useTheme().scheme);
  };
}
