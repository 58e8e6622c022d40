import type { CoachMood } from '@ksg/lessons';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useReducedMotion } from '@/hooks/useReducedMotion';

interface Motion {
  beatMs: number;
  /** How far Pip rises, as a share of the picture's size. */
  lift: number;
  /** Degrees. */
  lean: number;
  wag: number;
  /** Added to the scale. */
  swell: number;
}

const MOTIONS: Record<CoachMood, Motion> = {
  happy: { beatMs: 1400, lift: 0.02, lean: 0, wag: 5, swell: 0 },
  thinking: { beatMs: 2800, lift: 0, lean: -4, wag: -3, swell: 0 },
  surprised: { beatMs: 1100, lift: 0.01, lean: 0, wag: -7, swell: 0.045 },
  cheering: { beatMs: 620, lift: 0.07, lean: 0, wag: 8, swell: 0 },
  proud: { beatMs: 2200, lift: 0, lean: 1.5, wag: 4, swell: 0.03 },
  kind: { beatMs: 2600, lift: 0.005, lean: 3, wag: 3, swell: 0 },
};

// Pip settles after each change of mood, so a screen left open spends no battery on him.
const PLAY_MS = 5000;
const BLINK_MS = 2400;
const BLINK_SHARE = 0.04;

type MotionStyles = Record<'body' | 'tail' | 'eyes', AnimatedStyle<ViewStyle>>;

export function useCoachMotion(mood: CoachMood, size: number, still: boolean): MotionStyles {
  const reduced = useReducedMotion();
  const beat = useSharedValue(0);
  const blink = useSharedValue(0);
  const { beatMs, lift, lean, wag, swell } = MOTIONS[mood];

  useEffect(() => {
    beat.set(0);
    blink.set(0);
    if (still || reduced) return;
    const sway = withTiming(1, { duration: beatMs / 2, easing: Easing.inOut(Easing.sin) });
    beat.set(withRepeat(sway, 2 * Math.round(PLAY_MS / beatMs), true));
    blink.set(withRepeat(withTiming(1, { duration: BLINK_MS, easing: Easing.linear }), 2));
    return () => {
      cancelAnimation(beat);
      cancelAnimation(blink);
    };
  }, [beat, beatMs, blink, reduced, still]);

  const body = useAnimatedStyle(() => ({
    transform: [
      { translateY: -beat.get() * lift * size },
      { rotate: `${beat.get() * lean}deg` },
      { scale: 1 + beat.get() * swell },
    ],
  }));
  const tail = useAnimatedStyle(() => ({ transform: [{ rotate: `${beat.get() * wag}deg` }] }));
  const eyes = useAnimatedStyle(() => {
    const openness = Math.abs(blink.get() - 0.5) / BLINK_SHARE;
    return { transform: [{ scaleY: Math.min(1, 0.1 + openness) }] };
  });
  return { body, tail, eyes };
}
