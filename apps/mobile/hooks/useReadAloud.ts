import type { Band } from '@ksg/core';
import { useEffect, useSyncExternalStore } from 'react';
import { speak } from '@/lib/speech/speak';
import { chooseVoice, watchVoices } from '@/lib/speech/voice';
import { toast } from '@/lib/toast';
import { useBand } from './useBand';
import { useGymNotes } from './useGymNotes';

export function useReadAloud(): { on: boolean; toggle: () => void } {
  const [{ readAloud }, note] = useGymNotes();
  const isYoung = useBand() === '6-9';
  const hasVoice = useSyncExternalStore(watchVoices, () => !!chooseVoice());
  const on = hasVoice && (readAloud ?? isYoung);
  return {
    on,
    toggle: () =>
      hasVoice
        ? note({ readAloud: !on })
        : toast.info('This browser has no English voice of its own, so Pip can’t read aloud.'),
  };
}

/** Reads these lines whenever they or `take` change. */
export function useSpoken(lines: (string | undefined)[], band: Band, take: number = 0): void {
  const { on } = useReadAloud();
  const script = lines.filter(Boolean).join('\n');
  useEffect(() => (on ? speak(script.split('\n'), band) : undefined), [on, script, band, take]);
}
