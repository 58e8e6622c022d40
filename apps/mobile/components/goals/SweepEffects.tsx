import { REVEAL_STEPS } from '@ksg/core';
import { LinearGradient } from 'expo-linear-gradient';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { tint } from '@/constants/colors';
import { reveal, revealColors } from '@/constants/reveal';
import type { Sweep } from '@/hooks/useSweep';

const SPARKS = Array.from({ length: 14 }, (_, index) => index);
const [LIGHT, NO_LIGHT] = [tint(revealColors.light, 0.85), tint(revealColors.light, 0)];

type Props = { sweep: Sweep; level: SharedValue<number>; width: number; height: number };

/** The waterline glows as it rises, then a shine crosses the new piece and leaves sparks behind. */
export function SweepEffects({ sweep, level, width, height }: Props): ReactElement {
  const band = height / REVEAL_STEPS;
  const time = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: 2.2 * reveal.sweepMs, easing: Easing.linear };
    time.set(withDelay(reveal.pauseMs, withTiming(1, timing)));
  }, [time]);

  const glowing = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), [0, 0.12, 0.4, 0.65], [0, 1, 1, 0], 'clamp'),
    transform: [{ translateY: band * (1 - level.get()) }],
  }));
  const shining = useAnimatedStyle(() => ({
    height: band * Math.max(0, level.get() - sweep.from),
    transform: [
      { translateX: interpolate(time.get(), [0.25, 0.7], [-width / 2, width * 1.2], 'clamp') },
      { skewX: '-20deg' },
    ],
  }));

  return (
    <>
      <Animated.View style={[styles.glow, { height: 2 * band }, glowing]}>
        <LinearGradient
          colors={[tint(revealColors.fill, 0), tint(revealColors.fill, 0.5), LIGHT, NO_LIGHT]}
          locations={[0, 0.38, 0.5, 0.8]}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        style={[styles.piece, { bottom: band * sweep.from, width: width / 3 }, shining]}
      >
        <LinearGradient
          colors={[NO_LIGHT, LIGHT, NO_LIGHT]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fill}
        />
      </Animated.View>
      {SPARKS.map((index) => (
        <Spark key={index} index={index} time={time} band={band} step={sweep.to} />
      ))}
    </>
  );
}

type SparkProps = { index: number; time: SharedValue<number>; band: number; step: number };

function Spark({ index, time, band, step }: SparkProps): ReactElement {
  const across = (index + 0.2) / SPARKS.length;
  // Multiples of the golden ratio scatter evenly, and the same way each time.
  const scatter = (index * 0.618) % 1;
  const start = 0.25 + 0.35 * across;
  const flying = useAnimatedStyle(() => {
    const life = interpolate(time.get(), [start, start + 0.4], [0, 1], 'clamp');
    return {
      transform: [
        { translateY: -band * (0.6 + 2.4 * scatter) * life * (2 - life) },
        { rotate: `${life * 120}deg` },
        { scale: Math.sin(life * Math.PI) },
      ],
    };
  });
  const color = index % 3 === 0 ? revealColors.light : revealColors.spark;
  const place = { left: `${across * 100}%`, bottom: band * (Math.min(step, 8) - 1) } as const;
  return (
    <Animated.View style={[styles.piece, place, flying]}>
      <Sparkle size={14 + 7 * (index % 3)} color={color} fill={color} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  piece: { position: 'absolute' },
  fill: { flex: 1 },
});
