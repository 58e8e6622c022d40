import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Coach } from '@/components/art/Coach';
import { Text } from '@/components/Text';
import { tint } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';

/** Shown until someone's first entry. */
export function RecordOnlyNote({ gift }: { gift: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Coach mood="kind" size={size.touch} still />
      <Text variant="small" style={styles.words}>
        {gift
          ? 'No money moves. Hand over the gift yourself, and the app keeps the record.'
          : 'Your real money stays in your jar. The app just keeps the record.'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: tint(colors.green),
  },
  words: { flex: 1 },
}));
