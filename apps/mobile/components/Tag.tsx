import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Accent } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

type Props = { label: string; tone?: Accent; icon?: LucideIcon };

/** A status that is read, not tapped. */
export function Tag({ label, tone, icon: Icon }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  // The light theme's accents are too faint for small text on their own tint.
  const textTone = scheme === 'dark' ? tone : 'text';
  return (
    <View style={[styles.tag, { backgroundColor: tone ? tint(colors[tone]) : colors.raised }]}>
      {Icon && <Icon size={14} color={colors[tone ?? 'text']} />}
      <Text variant="caption" tone={textTone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  label: { flexShrink: 1 },
});
