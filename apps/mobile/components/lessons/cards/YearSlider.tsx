import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/IconButton';
import { radius, size, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';

const KNOB = 32;

type Props = { year: number; most: number; onChange: (year: number) => void };

/** The track is for a finger. The two buttons do the same for a keyboard or screen reader. */
export function YearSlider({ year, most, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [travel, setTravel] = useState(1);
  const moveTo = (to: number): void => onChange(Math.max(0, Math.min(most, Math.round(to))));
  const follow = ({ x }: { x: number }): void => moveTo(((x - KNOB / 2) / travel) * most);
  const slide = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);
  const left = (travel * year) / most;
  return (
    <View style={styles.row}>
      <IconButton icon={Minus} label="One year less" onPress={() => moveTo(year - 1)} />
      <GestureDetector gesture={slide}>
        <View
          testID="years"
          collapsable={false}
          onLayout={({ nativeEvent }) => setTravel(Math.max(1, nativeEvent.layout.width - KNOB))}
          style={styles.area}
        >
          <View style={styles.track} />
          <View style={[styles.track, styles.passed, { width: left + KNOB / 2 }]} />
          <View style={[styles.knob, { left }]} />
        </View>
      </GestureDetector>
      <IconButton icon={Plus} label="One year more" onPress={() => moveTo(year + 1)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm },
  area: { flex: 1, height: size.touch, justifyContent: 'center' },
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colors.controlOutline },
  passed: { position: 'absolute', backgroundColor: colors.green },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.green,
    backgroundColor: colors.card,
  },
}));
