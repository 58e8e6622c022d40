import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { Button } from './Button';
import { IconWell } from './IconWell';
import { Text } from './Text';

type Props = {
  icon?: LucideIcon;
  /** A picture in place of the icon. */
  art?: ReactNode;
  tone?: Accent;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({
  icon,
  art,
  tone = 'green',
  title,
  message,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      {icon ? <IconWell icon={icon} tone={tone} size={64} /> : art}
      <View style={styles.words}>
        <Text heading variant="section" center>
          {title}
        </Text>
        {!!message && (
          <Text tone="secondary" center>
            {message}
          </Text>
        )}
      </View>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  words: { width: '100%', maxWidth: size.dialog, gap: space.sm },
  action: { paddingHorizontal: space.xl },
});
