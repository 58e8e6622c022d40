import type { SignIn } from '@ksg/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { forgetPhoto, isUploaded, loadPhoto } from '@/lib/photos/photoStore';
import { personKey } from '@/lib/store/personStorage';
import type { GoalValues } from './goalValues';

export interface GoalDraft {
  /** Kept with the draft, so that a retry after a restart still makes one goal. */
  client_id: string;
  /** The starter idea that it began from. */
  starter?: string;
  changes: Partial<GoalValues>;
}

const keyOf = (userId: string, goalId: string | undefined): string =>
  personKey(userId, `goalDraft.${goalId ?? 'new'}`);

export async function readDraft(person: SignIn, goalId?: string): Promise<GoalDraft | null> {
  const stored = await AsyncStorage.getItem(keyOf(person.user.id, goalId));
  const draft = stored ? (JSON.parse(stored) as GoalDraft) : null;
  // A phone that is short of space may have cleared the photo.
  if (draft?.changes.photo && !(await loadPhoto(person, draft.changes.photo, 'full'))) {
    delete draft.changes.photo;
  }
  return draft;
}

/** Null removes the draft. With the disk full the form still works, so a failure passes. */
export async function writeDraft(
  userId: string,
  goalId: string | undefined,
  draft: GoalDraft | null,
): Promise<void> {
  const key = keyOf(userId, goalId);
  const writing = draft
    ? AsyncStorage.setItem(key, JSON.stringify(draft))
    : AsyncStorage.removeItem(key);
  await writing.catch(() => undefined);
}

export function dropDraftPhoto(userId: string, photo: string | null | undefined): void {
  if (photo && !isUploaded(photo)) void forgetPhoto(userId, photo);
}
