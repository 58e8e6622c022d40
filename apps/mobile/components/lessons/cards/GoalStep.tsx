import {
  addDays,
  formatCentsShort,
  formatDay,
  percentSaved,
  type Band,
  type Goal,
} from '@ksg/core';
import type { GoalCard } from '@ksg/lessons';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LessonPicture } from '@/components/art/LessonPicture';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useGoals } from '@/hooks/useGoals';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useToday';
import { countOf } from '@/lib/lessons/coachLines';
import { Step, type CardProps } from '../player/Step';
import { Pop } from '../Pop';

const EXAMPLES: Record<Band, Pick<Goal, 'name' | 'total_cents' | 'target_cents'>> = {
  '6-9': { name: 'A kite', total_cents: 200, target_cents: 1200 },
  '10-13': { name: 'Headphones', total_cents: 1000, target_cents: 6000 },
  '14-18': { name: 'A laptop', total_cents: 12_000, target_cents: 60_000 },
};

/** The goal's name and figures are shown, and never read aloud. */
export function GoalStep(props: CardProps<GoalCard>): ReactElement {
  const { tryOut, amounts_cents, after } = props.card;
  const today = useToday();
  const isKid = useMe().user.role === 'kid';
  const goals = useGoals();
  const own = goals.data?.find(
    (goal) => isKid && goal.status === 'active' && goal.type === 'personal',
  );
  const { name, total_cents, target_cents } = own ?? EXAMPLES[props.band];
  const [cents, setCents] = useState(0);
  const weekly = tryOut === 'weekly';
  const left = target_cents - total_cents;
  const percent = percentSaved(total_cents, target_cents);
  const moved = weekly ? percent : percentSaved(total_cents + cents, target_cents);
  const labelOf = (amount: number): string =>
    `${formatCentsShort(amount)}${weekly ? ' a week' : ''}`;

  function outcome(): [string, string] {
    if (!cents) return [`${formatCentsShort(left)} to go`, 'Pick an amount. It’s only pretend.'];
    if (!weekly)
      return [
        `${percent}% → ${moved}%`,
        cents >= left
          ? 'That would finish it!'
          : `${formatCentsShort(left - cents)} would be left to go.`,
      ];
    const weeks = Math.ceil(left / cents);
    return [
      countOf(weeks, 'week'),
      `You would get there on ${formatDay(addDays(today, weeks * 7), today)}.`,
    ];
  }
  const [headline, detail] = outcome();

  return (
    <Step
      {...props}
      alsoRead={cents ? [] : amounts_cents.map(labelOf)}
      reply={cents ? { text: after, mood: 'proud' } : undefined}
      done={cents > 0}
    >
      {/* Unseen until it is known whose goal to show. */}
      <Card
        key={name}
        padding="row"
        tone="green"
        style={[styles.card, isKid && goals.isLoading && styles.unseen]}
      >
        <View style={styles.row}>
          <LessonPicture name={weekly && cents ? 'calendar' : 'flag'} size={48} />
          <View style={styles.words}>
            <Text variant="caption">{own ? 'Your goal' : 'An example goal'}</Text>
            <Text variant="strong">{name}</Text>
          </View>
        </View>
        <ProgressBar percent={moved} giftPercent={moved - percent} height={14} label={name} />
        <View accessible aria-live="polite">
          <Pop key={cents}>
            <Text variant="title" center>
              {headline}
            </Text>
          </Pop>
          <Text variant="small" center>
            {detail}
          </Text>
        </View>
      </Card>
      <View role="radiogroup" aria-label="Amount to try" style={styles.amounts}>
        {amounts_cents.map((amount) => (
          <Chip
            key={amount}
            label={labelOf(amount)}
            selected={amount === cents}
            onPress={() => setCents(amount)}
          />
        ))}
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  unseen: { opacity: 0 },
  words: { flex: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
