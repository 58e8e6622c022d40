import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fontFiles } from '@/constants/fontFiles';
import { size } from '@/constants/layout';
import { useStoredTheme } from '@/hooks/useStoredTheme';
import { ThemeContext, useTheme } from '@/hooks/useTheme';
import { CrashBoundary } from './CrashBoundary';
import { ToastHost } from './ToastHost';

void SplashScreen.preventAutoHideAsync();

type Props = { ready: boolean; children: ReactNode };

/** The splash stays, and the children wait, until the fonts, the theme and `ready` are there. */
export function AppFrame({ ready, children }: Props): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const theme = useStoredTheme();
  if (!ready || !theme || !(fontsLoaded || fontError)) return null;
  return (
    <ThemeContext value={theme}>
      <ThemedRoot>{children}</ThemedRoot>
    </ThemeContext>
  );
}

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors, scheme]);

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);

  return (
    <GestureHandlerRootView role="main" style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <CrashBoundary>{children}</CrashBoundary>
          {/* Under the header, so that Back and the buttons at the bottom stay in reach. */}
          <ToastHost top={size.header} />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
