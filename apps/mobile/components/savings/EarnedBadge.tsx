import { BADGES, type BadgeTier } from '@ksg/core';
import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeMedal } from '@/components/art/BadgeMedal';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { BADGE_NAMES } from '@/lib/savings/entryWords';

const AT_REST = { scale: 1, rotate: '-8deg' };

export function EarnedBadge({ tier, calm }: { tier: BadgeTier; calm: boolean }): ReactElement {
  const goals = BADGES.find((badge) => badge.tier === tier)?.goals;
  return (
    <Card tone="amber" padding="row" aria-live="polite" style={styles.card}>
      <MotiView
        from={calm ? AT_REST : { scale: 0.2, rotate: '-70deg' }}
        animate={AT_REST}
        transition={{ type: 'spring', damping: 9, stiffness: 140, mass: 1 }}
      >
        <BadgeMedal tier={tier} size={88} />
      </MotiView>
      <View style={styles.words}>
        <Text variant="overline">You earned it</Text>
        <Text heading variant="section">{`${BADGE_NAMES[tier]} badge`}</Text>
        <Text variant="small">
          {goals === 1 ? 'For reaching your first goal' : `For reaching ${goals} goals`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
