import { AccessibilityInfo, type View } from 'react-native';

export const moveFocus = (view: View): void =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
