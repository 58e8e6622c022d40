import type { View } from 'react-native';

export const moveFocus = (view: View): void =>
  (view as unknown as HTMLElement).focus({ preventScroll: true });
