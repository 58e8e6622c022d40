import type { EntryKind, Goal } from '@ksg/core';
import { useState } from 'react';
import { useMe } from './useMe';
import { useWriteGuard } from './useWriteGuard';

interface EntrySheet {
  goalId: string | undefined;
  open: (goal: Goal, kind?: EntryKind) => void;
  sheet: { kind: EntryKind; visible: boolean; onClose: () => void };
}

/** Opens the Add Savings sheet, unless the plan that governs the goal is known to have expired. */
export function useEntrySheet(): EntrySheet {
  const { family_id } = useMe().user;
  const guard = useWriteGuard();
  const [goalId, setGoalId] = useState<string>();
  const [kind, setKind] = useState<EntryKind>('saving');
  const [visible, setVisible] = useState(false);

  function open(goal: Goal, asKind: EntryKind = 'saving'): void {
    const show = (): void => {
      setGoalId(goal.id);
      setKind(asKind);
      setVisible(true);
    };
    if (goal.owner_family_id === family_id) guard(show);
    else show();
  }

  return { goalId, open, sheet: { kind, visible, onClose: () => setVisible(false) } };
}
