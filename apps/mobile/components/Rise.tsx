import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '@/constants/motion';

/** Its content rises into place when it appears. */
export function Rise({ style, ...props }: ViewProps): ReactElement {
  const offset = useSharedValue(motion.rise);
  useEffect(() => {
    offset.set(withTiming(0, { duration: motion.pageMs, easing: Easing.out(Easing.cubic) }));
  }, [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, rising]} {...props} />;
}
