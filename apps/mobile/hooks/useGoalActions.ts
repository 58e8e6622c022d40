import type { Goal } from '@ksg/core';
import { goalsApi } from '@/lib/api/goalsApi';
import { writeDraft } from '@/lib/goals/goalDrafts';
import { forgetPhoto } from '@/lib/photos/photoStore';
import { toast } from '@/lib/toast';
import { useSave } from './useSave';
import { useSignIn } from './useSession';

export interface GoalActions {
  archive: () => Promise<boolean>;
  restore: () => Promise<boolean>;
  remove: (onGone: () => void) => Promise<boolean>;
  busy: boolean;
}

export function useGoalActions({ id, name, photo_path }: Goal): GoalActions {
  const userId = useSignIn().user.id;
  const [changeGoal] = goalsApi.useChangeGoalMutation();
  const [deleteGoal] = goalsApi.useDeleteGoalMutation();

  const moving = useSave(async (status: 'active' | 'archived') => {
    await changeGoal({ id, status }).unwrap();
    toast.success(status === 'archived' ? `${name} is on the shelf.` : `${name} is back.`);
  });
  const deleting = useSave(async (onGone: () => void) => {
    await deleteGoal(id).unwrap();
    onGone();
    toast.success(`${name} was deleted.`);
    await writeDraft(userId, id, null);
    if (photo_path) await forgetPhoto(userId, photo_path);
  });

  return {
    archive: () => moving.save('archived'),
    restore: () => moving.save('active'),
    remove: deleting.save,
    busy: moving.saving || deleting.saving,
  };
}
