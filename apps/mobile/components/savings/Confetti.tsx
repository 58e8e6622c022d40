import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { palettes } from '@/constants/colors';

const DURATION_MS = 4200;
const { green, violet, orange, amber, red } = palettes.dark;
const COLORS = [green, violet, orange, amber, red];

const between = (least: number, most: number): number => least + Math.random() * (most - least);

/** Thrown up from the two bottom corners. Distances are fractions of the screen. */
const PIECES = Array.from({ length: 64 }, (_, index) => ({
  side: index % 2,
  reach: between(0.05, 0.95),
  peak: between(0.55, 1.02),
  delay: between(0, 0.22),
  turns: between(-5, 5),
  sway: between(6, 22),
  look: {
    width: between(7, 12),
    height: between(9, 17),
    borderRadius: index % 3 === 0 ? 9 : 2,
    backgroundColor: COLORS[index % COLORS.length],
  },
}));

const FLIGHT = 0.78;
const RISING = 0.2;

export function Confetti(): ReactElement {
  const { width, height } = useWindowDimensions();
  const time = useSharedValue(0);
  useEffect(
    () => time.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    [time],
  );
  return (
    <View aria-hidden testID="confetti" style={styles.sky}>
      {PIECES.map((piece, index) => (
        <Piece key={index} piece={piece} time={time} width={width} height={height} />
      ))}
    </View>
  );
}

type PieceProps = {
  piece: (typeof PIECES)[number];
  time: SharedValue<number>;
  width: number;
  height: number;
};

function Piece({ piece, time, width, height }: PieceProps): ReactElement {
  const { side, reach, peak, delay, turns, sway, look } = piece;
  const flying = useAnimatedStyle(() => {
    const flown = Math.min(1, Math.max(0, (time.get() - delay) / FLIGHT));
    const risen = 1 - (1 - Math.min(1, flown / RISING)) ** 2;
    const fallen = (Math.max(0, flown - RISING) / (1 - RISING)) ** 1.5;
    const across = reach * risen * width + Math.sin(flown * turns * 4) * sway;
    return {
      opacity: flown > 0 && flown < 1 ? 1 : 0,
      transform: [
        { translateX: side ? width - across : across },
        { translateY: height * (1 - peak * (risen - fallen)) },
        { rotate: `${flown * turns * 360}deg` },
        { scaleY: Math.cos(flown * turns * 9) },
      ],
    };
  });
  return <Animated.View style={[styles.piece, look, flying]} />;
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 0, left: 0 },
});
