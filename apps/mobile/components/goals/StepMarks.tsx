import { REVEAL_STEPS } from '@ksg/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { radius, space } from '@/constants/layout';
import { reveal, revealColors } from '@/constants/reveal';

const LINE = 3;
const MARKS = Array.from({ length: REVEAL_STEPS - 1 }, (_, index) => index + 1);

type Props = {
  height: number;
  step: number;
  level: SharedValue<number>;
  /** How far the next piece is saved for, from 0 to 1. */
  towardNext: number;
};

/** The scale of a measuring jar, and its waterline, which fills toward the next piece. */
export function StepMarks({ height, step, level, towardNext }: Props): ReactElement {
  const band = height / REVEAL_STEPS;
  const rising = useAnimatedStyle(() => ({
    opacity: Math.min(1, REVEAL_STEPS - level.get()),
    transform: [{ translateY: -Math.max(0, level.get() * band - LINE / 2) }],
  }));
  const filling = useAnimatedStyle(() => ({
    width: withTiming(`${towardNext * 100}%` as const, { duration: reveal.sweepMs }),
  }));
  return (
    <>
      {MARKS.filter((mark) => mark < REVEAL_STEPS - step).map((mark) => (
        <View key={mark} style={[styles.seam, { top: mark * band }]} />
      ))}
      {MARKS.map((mark) => (
        <View
          key={mark}
          style={[styles.mark, mark === REVEAL_STEPS / 2 && styles.half, { top: mark * band - 1 }]}
        />
      ))}
      <Animated.View style={[styles.waterline, rising]}>
        <Animated.View style={[styles.fill, filling]} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: -2,
    width: space.md,
    height: 2,
    borderRadius: radius.pill,
    backgroundColor: revealColors.mark,
  },
  seam: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: revealColors.seam,
  },
  half: { width: space.card },
  waterline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: LINE,
    backgroundColor: revealColors.mark,
  },
  fill: { height: LINE, backgroundColor: revealColors.fill },
});
