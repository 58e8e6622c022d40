import type { Role } from '@ksg/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { radius } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** The size of a row's icon, so that names line up with the other titles. */
const SIZE = 36;

/** Stands for a person, and is something that a kid who cannot read yet can find. */
export function Initial({ name, role }: { name: string; role: Role }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: colors[role === 'kid' ? 'green' : 'violet'] }]}
    >
      <Text variant="section" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
