import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RewardCoin } from '@/components/art/RewardCoin';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { Pop } from '../Pop';

const TICK_MS = 60;

export function CoinsEarned({ coins }: { coins: number }): ReactElement {
  const [counted, setCounted] = useState(useReducedMotion() ? coins : 0);
  useEffect(() => {
    if (counted >= coins) return;
    const timer = setTimeout(() => setCounted(counted + 1), TICK_MS);
    return () => clearTimeout(timer);
  }, [counted, coins]);
  return (
    <View accessible role="img" aria-label={`${coins} coins earned`} style={styles.row}>
      <Pop>
        <RewardCoin size={44} />
      </Pop>
      <Text variant="title" tone="amber">{`+${Math.min(counted, coins)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
