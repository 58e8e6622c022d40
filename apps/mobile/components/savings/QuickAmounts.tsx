import { formatCents } from '@ksg/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MoneyText } from '@/components/MoneyText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { tint } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import type { QuickAmount } from '@/lib/savings/quickAmounts';

type Props = { amounts: QuickAmount[]; chosen?: number; onPick: (cents: number) => void };

export function QuickAmounts({ amounts, chosen, onPick }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {amounts.map(({ cents, reason }) => (
        <Touchable
          key={cents}
          aria-label={[formatCents(cents), reason].filter(Boolean).join(', ')}
          onPress={() => onPick(cents)}
          style={[styles.amount, cents === chosen && styles.chosen]}
        >
          <MoneyText cents={cents} />
          {!!reason && (
            <Text variant="caption" tone={cents === chosen ? 'text' : 'secondary'} center>
              {reason}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  amount: {
    flexGrow: 1,
    minWidth: '26%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
  chosen: { borderColor: colors.green, backgroundColor: tint(colors.green) },
}));
