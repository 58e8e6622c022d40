import { dateForSaving, formatDay, parseAmount, type Cadence, type Day } from '@ksg/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/Field';
import { Segments } from '@/components/Segments';
import { space } from '@/constants/layout';
import { useToday } from '@/hooks/useToday';

const EACH = [
  { value: 'day', label: 'a day' },
  { value: 'week', label: 'a week' },
  { value: 'month', label: 'a month' },
] as const;

type Props = { remainingCents: number; onDate: (day: Day) => void };

/** The plan the other way round: "I can save $5 a week" picks the date. */
export function SavingOffer({ remainingCents, onDate }: Props): ReactElement {
  const today = useToday();
  const [typed, setTyped] = useState('');
  const [cadence, setCadence] = useState<Cadence>('week');
  const each = parseAmount(typed);
  const known = each.ok && remainingCents > 0;
  const day = known ? dateForSaving(remainingCents, each.cents, cadence, today) : null;

  const pick = useEffectEvent(onDate);
  useEffect(() => {
    if (day) pick(day);
  }, [day]);

  // "0." is on its way to an amount, and no mistake yet.
  const unreadable = !each.ok && /[^$0.\s]/.test(typed) ? each.message : undefined;
  const tooSlow = known && !day ? 'That would take over 20 years. Try a little more.' : undefined;
  return (
    <View style={styles.offer}>
      <Field
        label="I can save"
        placeholder="$5"
        inputMode="decimal"
        autoFocus
        value={typed}
        onChangeText={setTyped}
        error={unreadable ?? tooSlow}
        hint={day ? `You’ll get there by ${formatDay(day)}.` : 'The date will follow from this.'}
      />
      <Segments label="How often" options={EACH} value={cadence} onChange={setCadence} />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.sm, paddingTop: space.sm } });
