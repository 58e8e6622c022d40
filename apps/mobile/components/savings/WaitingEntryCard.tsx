import { formatCents } from '@ksg/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MoneyText } from '@/components/MoneyText';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import type { ShownGoal } from '@/hooks/useGoals';
import { useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { useUndoEntry } from '@/hooks/useUndoEntry';
import type { WaitingEntry } from '@/hooks/useWaitingEntries';
import { WAIT_WORDS } from '@/lib/savings/entryWords';
import { toast } from '@/lib/toast';
import { GiftChoices } from './GiftChoices';
import { GoalChoices } from './GoalChoices';

export function WaitingEntryCard({ job, reason }: WaitingEntry): ReactElement {
  const { kind, amount_cents, note } = job.entry;
  const amount = formatCents(amount_cents);
  const { queue } = useRecords();
  const [asking, setAsking] = useState<'goal' | 'discard' | null>(null);
  const close = (): void => setAsking(null);
  const { save: undo } = useUndoEntry();
  const { save: move } = useSave(async (goal: ShownGoal) => {
    await queue.move(job, goal);
    close();
    toast.success(`${amount} moved to ${goal.name}`);
  });

  return (
    <Card style={styles.card}>
      <View>
        <MoneyText cents={amount_cents} size={24} tone={kind === 'gift' ? 'violet' : 'text'} />
        <Text variant="strong">{`${kind === 'gift' ? 'Gift' : 'Put aside'} for ${job.goalName}`}</Text>
        {!!note && <Text variant="small">{note}</Text>}
      </View>
      <Text variant="small" tone="amber">
        {WAIT_WORDS[reason]}
      </Text>
      {(reason === 'gone' || reason === 'refused') && (
        <Button label="Choose another goal" onPress={() => setAsking('goal')} />
      )}
      <Button variant="secondary" label="Discard" onPress={() => setAsking('discard')} />

      <Sheet visible={asking === 'goal'} title={`Where does ${amount} go?`} onClose={close}>
        {kind === 'gift' ? (
          <GiftChoices onChoose={move} />
        ) : (
          <GoalChoices kind={kind} onChoose={move} />
        )}
      </Sheet>
      <ConfirmDialog
        visible={asking === 'discard'}
        danger
        icon={Trash2}
        title={`Discard ${amount}?`}
        message="It won’t count toward any goal. The real money stays where it is."
        confirmLabel="Discard it"
        cancelLabel="Keep it"
        onConfirm={() => void undo(job.entry).then(close)}
        onCancel={close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
