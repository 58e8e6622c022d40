import { CADENCES, formatCents, type SavingPlan } from '@ksg/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { moneyStyle } from '@/constants/typography';

type Props = { plan: SavingPlan | null; hasTarget: boolean };

export function PlanPreview({ plan, hasTarget }: Props): ReactElement {
  const missing = hasTarget ? 'Pick a date to see your plan' : 'Add a target to see your plan';
  return (
    <View aria-live="polite" style={styles.preview}>
      <Text variant="small" center>
        {plan ? 'To get there, put aside any one of these' : missing}
      </Text>
      <View style={styles.amounts}>
        {CADENCES.map((cadence) => (
          <Text key={cadence} variant="caption" center style={styles.amount}>
            <Text style={styles.money}>{plan ? formatCents(plan[`${cadence}_cents`]) : '$?'}</Text>
            {`/${cadence}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  amount: { flexGrow: 1 },
  money: moneyStyle(16),
});
