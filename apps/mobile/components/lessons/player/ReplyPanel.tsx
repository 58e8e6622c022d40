import type { Band } from '@ksg/core';
import type { CoachMood } from '@ksg/lessons';
import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Coach } from '@/components/art/Coach';
import { Text } from '@/components/Text';
import { tint } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useGymNotes } from '@/hooks/useGymNotes';
import { useTheme } from '@/hooks/useTheme';
import { haptics } from '@/lib/haptics';
import { reaction } from '@/lib/lessons/coachLines';

export interface Reply {
  title?: string;
  text: string;
  /** Unset where no answer is wrong. */
  right?: boolean;
  mood?: CoachMood;
}

export const moodOf = ({ mood, right }: Reply): CoachMood => mood ?? (right ? 'cheering' : 'kind');

export const verdict = (band: Band, right: boolean, text: string): Reply => ({
  title: reaction(band, right),
  text,
  right,
});

export function ReplyPanel({
  reply,
  withCoach,
}: {
  reply?: Reply;
  withCoach: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const [{ outfit }] = useGymNotes();
  const maxHeight = useWindowDimensions().height * 0.35;
  const { title = '', text, right } = reply ?? {};
  useEffect(() => {
    if (right) haptics.success();
    // iOS has no live regions.
    if (text && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(`${title} ${text}`);
  }, [title, text, right]);

  const color = colors[right === undefined ? 'violet' : right ? 'green' : 'amber'];
  return (
    <View aria-live="polite">
      {reply && (
        <ScrollView
          testID="reply"
          style={[styles.panel, { maxHeight, backgroundColor: tint(color), borderColor: color }]}
          contentContainerStyle={styles.row}
        >
          {withCoach && <Coach mood={moodOf(reply)} size={36} outfit={outfit} />}
          <View style={styles.words}>
            {!!title && <Text variant={withCoach ? 'strong' : 'section'}>{title}</Text>}
            <Text variant={withCoach ? 'small' : 'body'}>{text}</Text>
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card, borderWidth: 1 },
  row: { flexDirection: 'row', gap: space.sm, padding: space.md },
  words: { flex: 1 },
});
