import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '@/constants/motion';

/** Springs to its full size when it appears, after those with a lower `order`. */
export function Pop({ order = 0, style, ...props }: ViewProps & { order?: number }): ReactElement {
  const scale = useSharedValue(0.6);
  useEffect(
    () => scale.set(withDelay(order * motion.quickMs, withSpring(1, motion.spring))),
    [order, scale],
  );
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, growing]} {...props} />;
}
