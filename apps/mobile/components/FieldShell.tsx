import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { Text } from './Text';

type Props = { label: string; error?: string; hint?: string; children: ReactNode };

/** The label above any input, and its error or hint below. */
export function FieldShell({ label, error, hint, children }: Props): ReactElement {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <Text variant="overline">{label}</Text>
      {children}
      {!!error && (
        <Text role="alert" variant="small" tone="red">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
