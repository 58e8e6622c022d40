import { formatCents, type Cents, type Goal } from '@ksg/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useMe } from '@/hooks/useMe';
import { useUndoEntry } from '@/hooks/useUndoEntry';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import type { ShownEntry } from '@/lib/offline/history';
import { EntrySheet } from './EntrySheet';

type Props = { goal: Goal; entry: ShownEntry | null; onClose: () => void };

/** The menu of the chosen entry, and what follows from it. */
export function EntryActions({ goal, entry, onClose }: Props): ReactElement {
  const [fixing, setFixing] = useState<ShownEntry | null>(null);
  const [undoing, setUndoing] = useState<ShownEntry | null>(null);
  const { save: undo, saving } = useUndoEntry();
  const guardByOwnPlan = useWriteGuard();
  const isOurs = goal.owner_family_id === useMe().user.family_id;
  // Another family's goal follows their plan, which only the API knows.
  const guard = isOurs ? guardByOwnPlan : (write: () => void) => write();

  const fixAction: MenuAction = {
    label: 'Fix the amount',
    icon: Pencil,
    onPress: () => guard(() => setFixing(entry)),
  };
  const undoAction: MenuAction = {
    label: 'Undo this entry',
    icon: Undo2,
    danger: true,
    onPress: () => setUndoing(entry),
  };

  return (
    <>
      <ActionMenu
        visible={!!entry}
        title={entry ? `${formatCents(entry.amount_cents)} by ${entry.display_name}` : ''}
        actions={entry?.waiting ? [undoAction] : [fixAction, undoAction]}
        onClose={onClose}
      />
      {fixing && (
        <EntrySheet
          goal={goal}
          kind={fixing.kind}
          fixing={fixing}
          onClose={() => setFixing(null)}
        />
      )}
      {undoing && (
        <ConfirmDialog
          visible
          danger
          icon={Undo2}
          title={`Undo ${formatCents(undoing.amount_cents)}?`}
          message="It stays in the history, crossed out, and no longer counts."
          confirmLabel="Undo it"
          cancelLabel="Keep it"
          loading={saving}
          onConfirm={() => {
            // One that waited when it was chosen may have been sent since, and has no id here.
            const { client_id, goal_id, kind, amount_cents } = undoing;
            const sent = { client_id, goal_id, kind, amount_cents: amount_cents as Cents };
            void undo(undoing.waiting ? sent : undoing).then(() => setUndoing(null));
          }}
          onCancel={() => setUndoing(null)}
        />
      )}
    </>
  );
}
