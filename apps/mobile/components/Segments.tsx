import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { radius, space } from '@/constants/layout';
import { motion } from '@/constants/motion';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const index = options.findIndex((option) => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.track}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
    >
      {trackWidth > 0 && index >= 0 && <Thumb index={index} width={trackWidth / options.length} />}
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="rowTitle"
            tone={option.value === value ? 'text' : 'secondary'}
            maxFontSizeMultiplier={1.5}
            center
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function Thumb({ index, width }: { index: number; width: number }): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(index * width, motion.spring) }],
  }));
  return <Animated.View style={[styles.thumb, { width: width - 2 * space.xs }, slide]} />;
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.card + 2, backgroundColor: colors.track },
  thumb: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.xs,
    borderRadius: radius.card - 2,
    backgroundColor: colors.thumb,
  },
  segment: { flex: 1, justifyContent: 'center', padding: space.sm, borderRadius: radius.card },
}));
