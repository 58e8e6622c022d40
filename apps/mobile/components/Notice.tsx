import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Accent } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { Text } from './Text';

type Props = {
  message: string;
  title?: string;
  tone?: Accent;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
};

export function Notice({
  message,
  title,
  tone = 'amber',
  icon: Icon = Info,
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: tint(colors[tone]) }]}>
      <View style={styles.row}>
        <Icon size={size.icon} color={colors[tone]} />
        <View style={styles.words}>
          {!!title && <Text variant="rowTitle">{title}</Text>}
          <Text variant="small">{message}</Text>
        </View>
      </View>
      {action && (
        <Button
          variant="secondary"
          label={action.label}
          onPress={action.onPress}
          style={{ borderColor: tint(colors[tone], 0.5) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.md, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
