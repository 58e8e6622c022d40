import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/layout';

/** Centres a page's content, and stops it from stretching across a tablet. */
export const pageColumn = {
  width: '100%',
  maxWidth: size.page,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
} satisfies ViewStyle;

/** How much of the bottom of the screen the home bar and the floating tab bar cover. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return Math.max(bottom, space.md) + (inTabs ? size.tabBar : 0);
}

/** The `contentContainerStyle` of a list that fills a Screen. */
export function useContentInsets({ actionButton = false, footer = false } = {}): ViewStyle {
  const clearance = useBottomClearance();
  const floating = actionButton ? size.actionButton + space.lg : 0;
  return {
    ...pageColumn,
    flexGrow: 1,
    paddingTop: space.sm,
    paddingBottom: space.lg + floating + (footer ? 0 : clearance),
  };
}
