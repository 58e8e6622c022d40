import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tint } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

export function GreenWash(): ReactElement {
  const { green } = useTheme().colors;
  return (
    <LinearGradient
      colors={[tint(green, 0.2), tint(green, 0.04), tint(green, 0)]}
      locations={[0, 0.3, 0.55]}
      style={styles.wash}
    />
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
