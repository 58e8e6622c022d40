import type { Goal, GoalFields } from '@ksg/core';
import { useEffect, useRef, useState } from 'react';
import { goalsApi } from '@/lib/api/goalsApi';
import { dropDraftPhoto, writeDraft, type GoalDraft } from '@/lib/goals/goalDrafts';
import {
  changedFrom,
  type CheckedGoalValues,
  type GoalFormState,
  type GoalValues,
} from '@/lib/goals/goalValues';
import { haptics } from '@/lib/haptics';
import { photoFiles } from '@/lib/photos/photoFiles';
import { forgetPhoto, isUploaded, keepPhoto, readyPhoto } from '@/lib/photos/photoStore';
import type { PhotoChoice } from './usePhotoChoice';
import { useSave } from './useSave';
import { useSignIn } from './useSession';

interface Options {
  form: GoalFormState;
  photo: PhotoChoice;
  /** What the form holds before any change. */
  base: GoalValues;
  draft: GoalDraft;
  edited?: Goal;
  onSaved: (goal: Goal) => void;
}

interface GoalSaving {
  submit: () => void;
  saving: boolean;
  /** Null unless the photo is on its way. */
  uploadPercent: number | null;
}

/** Keeps the form as a draft on the device until the API has the goal. */
export function useSaveGoal({ form, photo, base, draft, edited, onSaved }: Options): GoalSaving {
  const userId = useSignIn().user.id;
  const [uploadPhoto] = goalsApi.useUploadPhotoMutation();
  const [createGoal] = goalsApi.useCreateGoalMutation();
  const [changeGoal] = goalsApi.useChangeGoalMutation();
  const [uploadPercent, setUploadPercent] = useState<number | null>(null);
  const finished = useRef(false);

  async function keepDraft(): Promise<void> {
    if (finished.current) return;
    const changes = changedFrom(base, form.getValues());
    await writeDraft(userId, edited?.id, isEmpty(changes) ? null : { ...draft, changes });
  }
  useEffect(() => form.subscribe({ formState: { values: true }, callback: keepDraft }));

  async function upload(path: string | null): Promise<string | null> {
    const uri = path && !isUploaded(path) && readyPhoto(userId, path, 'full');
    if (!uri) return path;
    setUploadPercent(0);
    const jpeg = await photoFiles.read(uri);
    const { photo_path } = await uploadPhoto({ jpeg, onProgress: setUploadPercent }).unwrap();
    await keepPhoto(userId, photo_path, jpeg);
    return photo_path;
  }

  async function store({ target, photo: _, ...values }: CheckedGoalValues): Promise<void> {
    if (finished.current || !(await photo.prepared())) return;
    await keepDraft();
    const chosen = form.getValues('photo');
    const photo_path = await upload(chosen).finally(() => setUploadPercent(null));
    const fields: GoalFields = { ...values, target_cents: target, photo_path };

    const stored = edited ?? (await createGoal({ client_id: draft.client_id, ...fields }).unwrap());
    // A retried creation may find the goal as an earlier try stored it.
    const changes = changedFrom(stored, fields);
    const goal = isEmpty(changes)
      ? stored
      : await changeGoal({ id: stored.id, ...changes }).unwrap();

    finished.current = true;
    await writeDraft(userId, edited?.id, null);
    haptics.success();
    onSaved(goal);
    dropDraftPhoto(userId, chosen);
    if (stored.photo_path && stored.photo_path !== photo_path) {
      await forgetPhoto(userId, stored.photo_path);
    }
  }

  const { save, saving } = useSave(store, { form, fields: { target_cents: 'target' } });
  return { submit: () => void form.handleSubmit(save)(), saving, uploadPercent };
}

const isEmpty = (changes: object): boolean => Object.keys(changes).length === 0;
