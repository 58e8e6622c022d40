import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Accent } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type Props = { icon: LucideIcon; tone?: Accent; size?: number };

export function IconWell({ icon: Icon, tone, size = 40 }: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone ? tint(colors[tone]) : colors.raised;
  return (
    <View aria-hidden style={[styles.well, { width: size, height: size, backgroundColor }]}>
      <Icon size={size / 2} color={colors[tone ?? 'text']} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
