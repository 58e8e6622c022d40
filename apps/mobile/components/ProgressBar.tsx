import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Accent } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { motion } from '@/constants/motion';
import { moneyStyle } from '@/constants/typography';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

type Props = {
  /** A whole number from 0 to 100. */
  percent: number;
  label: string;
  /** The part of `percent` that gifts make up, drawn in violet. */
  giftPercent?: number;
  tone?: Accent;
  height?: number;
  showPercent?: boolean;
};

export function ProgressBar({
  percent,
  label,
  giftPercent = 0,
  tone = 'green',
  height = 8,
  showPercent = true,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <View style={[styles.track, { height }]}>
        {giftPercent > 0 && <Fill percent={percent} tone="violet" />}
        <Fill percent={Math.max(0, percent - giftPercent)} tone={tone} />
      </View>
      {showPercent && <Text style={styles.percent}>{`${percent}%`}</Text>}
    </View>
  );
}

function Fill({ percent, tone }: { percent: number; tone: Accent }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const growing = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.fillMs }),
  }));
  return <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, growing]} />;
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { flex: 1, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.thumb },
  fill: { position: 'absolute', height: '100%', borderRadius: radius.pill },
  percent: moneyStyle(14),
}));
