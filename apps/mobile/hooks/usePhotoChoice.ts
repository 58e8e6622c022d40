import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { dropDraftPhoto } from '@/lib/goals/goalDrafts';
import type { GoalFormState } from '@/lib/goals/goalValues';
import { discardPicked, framePhoto } from '@/lib/photos/framePhoto';
import { CENTERED, type Framing, type Size } from '@/lib/photos/framing';
import { keepPhoto } from '@/lib/photos/photoStore';
import { pickPhoto, type PhotoSource } from '@/lib/photos/pickPhoto';
import { useSignIn } from './useSession';

/** The whole photo that was just picked, which can still be framed another way. */
export interface PickedPhoto {
  uri: string;
  size: Size;
  framing: Framing;
}

export interface PhotoChoice {
  picked: PickedPhoto | null;
  refused: PhotoSource | null;
  preparing: boolean;
  pick: (source: PhotoSource) => Promise<void>;
  frame: (uri: string, framing: Framing) => Promise<void>;
  clear: () => void;
  /** Resolves to false if the photo that was being prepared could not be opened. */
  prepared: () => Promise<boolean>;
}

/** Fills the form's `photo` with a small JPEG that waits on the device until the goal is saved. */
export function usePhotoChoice(form: GoalFormState): PhotoChoice {
  const userId = useSignIn().user.id;
  const [picked, setPicked] = useState<PickedPhoto | null>(null);
  const [refused, setRefused] = useState<PhotoSource | null>(null);
  const [preparing, setPreparing] = useState(false);
  const underWay = useRef<Promise<boolean>>(null);

  const pickedUri = picked?.uri;
  useEffect(() => (pickedUri ? () => discardPicked(pickedUri) : undefined), [pickedUri]);

  function setPhoto(photo: string | null, whole: PickedPhoto | null): void {
    dropDraftPhoto(userId, form.getValues('photo'));
    form.setValue('photo', photo);
    form.clearErrors('photo');
    setPicked(whole);
    setRefused(null);
  }

  function showUnreadable(): false {
    form.setError('photo', { message: 'That file won’t open as a photo. Try a JPEG or a PNG.' });
    return false;
  }

  async function prepare(uri: string, framing: Framing): Promise<true> {
    const { jpeg, size } = await framePhoto(uri, framing);
    const name = `draft/${randomUUID()}`;
    await keepPhoto(userId, name, jpeg);
    setPhoto(name, { uri, size, framing });
    return true;
  }

  async function frame(uri: string, framing: Framing): Promise<void> {
    setPreparing(true);
    await (underWay.current = prepare(uri, framing).catch(showUnreadable));
    underWay.current = null;
    setPreparing(false);
  }

  async function pick(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source).catch(showUnreadable);
    if (photo === 'refused') setRefused(source);
    else if (photo) await frame(photo.uri, CENTERED);
  }

  return {
    picked,
    refused,
    preparing,
    pick,
    frame,
    clear: () => setPhoto(null, null),
    prepared: async () => underWay.current ?? true,
  };
}
