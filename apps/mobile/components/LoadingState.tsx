import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator accessible aria-label={label} size="large" color={colors.green} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
});
