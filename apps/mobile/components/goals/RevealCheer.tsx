import { REVEAL_STEPS, type Milestone } from '@ksg/core';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { Coach } from '@/components/art/Coach';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/layout';
import { motion } from '@/constants/motion';
import { reveal, revealColors } from '@/constants/reveal';
import type { Sweep } from '@/hooks/useSweep';

const CHEERS: Partial<Record<Milestone, string>> = {
  25: 'A quarter of the way!',
  50: 'Halfway there!',
  75: 'Three quarters done!',
};

export function RevealCheer({ sweep }: { sweep: Sweep }): ReactElement {
  const pieces = sweep.to - sweep.from;
  const cheer = CHEERS[sweep.milestone];
  const words = cheer ?? (pieces === 1 ? 'A new piece!' : `${pieces} new pieces!`);
  const size = useSharedValue(0);
  const popping = useAnimatedStyle(() => ({ transform: [{ scale: size.get() }] }));

  useEffect(() => {
    size.set(withDelay(reveal.pauseMs + reveal.sweepMs / 2, withSpring(1, motion.spring)));
    AccessibilityInfo.announceForAccessibility(`${words} Step ${sweep.to} of ${REVEAL_STEPS}.`);
  }, [size, words, sweep.to]);

  return (
    // It keeps clear of the new piece.
    <View style={[styles.stage, sweep.to > 4 ? styles.low : styles.high]}>
      <Animated.View style={[styles.plate, popping]}>
        {!!cheer && <Coach mood="cheering" size={40} />}
        <Text variant="strong" maxFontSizeMultiplier={1.3} style={styles.words}>
          {words}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  high: { top: '25%' },
  low: { bottom: space.lg },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: revealColors.plate,
  },
  words: { color: revealColors.light, paddingHorizontal: space.md, paddingVertical: space.xs },
});
