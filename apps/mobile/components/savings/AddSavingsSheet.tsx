import type { EntryKind, Goal } from '@ksg/core';
import type { ReactElement } from 'react';
import { useCadence } from '@/hooks/useCadence';
import { useLastAmounts } from '@/hooks/useLastAmounts';
import { quickAmounts } from '@/lib/savings/quickAmounts';
import { EntrySheet } from './EntrySheet';
import { RecordOnlyNote } from './RecordOnlyNote';

type Props = { goal: Goal | undefined; visible: boolean; onClose: () => void; kind?: EntryKind };

/** Records a saving, a gift or a take-out, and opens the celebration if that reaches the goal. */
export function AddSavingsSheet({
  goal,
  visible,
  onClose,
  kind = 'saving',
}: Props): ReactElement | null {
  const [lastAmounts, remember] = useLastAmounts(visible);
  const [cadence] = useCadence(goal?.id ?? '');
  if (!visible || !goal) return null;
  if (kind === 'take_out')
    return <EntrySheet key={kind} goal={goal} kind={kind} onClose={onClose} />;

  const isFirst = lastAmounts && Object.keys(lastAmounts).length === 0;
  return (
    <EntrySheet
      key={goal.id}
      goal={goal}
      kind={kind}
      quickAmounts={quickAmounts(goal, cadence, lastAmounts?.[goal.id])}
      intro={isFirst && <RecordOnlyNote gift={kind === 'gift'} />}
      onRecorded={(cents) => remember(goal.id, cents)}
      onClose={onClose}
    />
  );
}
