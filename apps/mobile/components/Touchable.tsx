import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/layout';
import { motion } from '@/constants/motion';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { haptics } from '@/lib/haptics';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: big enough for a thumb, with a press that is seen and felt. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.dimmed,
        pressed && !reducedMotion && styles.shrunk,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  disabled: { opacity: 0.45 },
  dimmed: { opacity: motion.pressOpacity },
  shrunk: { transform: [{ scale: motion.pressScale }] },
});
