import type { PhotoSize } from '@ksg/core';
import { useEffect, useState } from 'react';
import { loadPhoto, readyPhoto } from '@/lib/photos/photoStore';
import { useSignIn } from './useSession';

const AHEAD_DELAY_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 30_000;

/** A photo's address on this device, once it is here. The card copy stands in for the full one. */
export function usePhoto(path: string | null, size: PhotoSize): string | undefined {
  const person = useSignIn();
  const [, setArrived] = useState<string>();

  useEffect(() => {
    if (!path) return;
    let wanted = true;
    let retry: ReturnType<typeof setTimeout>;
    const load = async (waitMs: number): Promise<void> => {
      const best = await loadPhoto(person, path, size);
      const uri = best ?? (size === 'full' ? await loadPhoto(person, path, 'card') : null);
      if (!wanted) return;
      if (uri) setArrived(uri);
      if (!best) retry = setTimeout(() => load(Math.min(2 * waitMs, LONGEST_RETRY_MS)), waitMs);
    };
    void load(FIRST_RETRY_MS);
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [person, path, size]);

  if (!path) return undefined;
  return readyPhoto(person.user.id, path, size) ?? readyPhoto(person.user.id, path, 'card');
}

/** Fetches card photos one by one behind the screen, so that they are there to scroll to, offline too. */
export function usePhotosAhead(paths: (string | null)[]): void {
  const person = useSignIn();
  const wanted = paths.filter(Boolean).join(' ');
  useEffect(() => {
    const waiting = wanted ? wanted.split(' ') : [];
    const start = setTimeout(async () => {
      for (let path; (path = waiting.shift());) {
        if (!(await loadPhoto(person, path, 'card'))) return;
      }
    }, AHEAD_DELAY_MS);
    return () => {
      clearTimeout(start);
      waiting.length = 0;
    };
  }, [person, wanted]);
}
