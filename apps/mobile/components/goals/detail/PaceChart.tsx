import { daysBetween, formatCents, type Day, type Goal, type TrendPoint } from '@ksg/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { tint } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 120;
const MARGIN = 7;

type Props = { goal: Goal; points: TrendPoint[]; start: Day; end: Day };

/** What was saved over time, against the straight line from nothing to the target. */
export function PaceChart({ goal, points, start, end }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const span = Math.max(1, daysBetween(start, end));
  const x = (day: Day): number => MARGIN + ((width - 2 * MARGIN) * daysBetween(start, day)) / span;
  const y = (cents: number): number =>
    HEIGHT - MARGIN - (HEIGHT - 2 * MARGIN) * Math.min(1, cents / goal.target_cents);

  const origin = `M${x(start)} ${y(0)}`;
  const saved = origin + points.map((point) => `L${x(point.day)} ${y(point.total_cents)}`).join('');
  const now = { cx: x(points.at(-1)?.day ?? start), cy: y(goal.total_cents) };
  const target = { cx: x(goal.target_date), cy: y(goal.target_cents) };

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of savings over time, up to ${formatCents(goal.total_cents)} today`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`${origin}H${x(end)}`} stroke={colors.controlOutline} />
          <Path d={`${saved}V${y(0)}Z`} fill={tint(colors.green, 0.18)} />
          <Path
            d={`${origin}L${target.cx} ${target.cy}`}
            stroke={colors.secondary}
            strokeWidth={1.5}
            strokeDasharray="4 5"
          />
          <Path
            d={saved}
            fill="none"
            stroke={colors.green}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle {...target} r={4} fill={colors.card} stroke={colors.secondary} strokeWidth={2} />
          <Circle {...now} r={5.5} fill={colors.green} stroke={colors.card} strokeWidth={2} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
