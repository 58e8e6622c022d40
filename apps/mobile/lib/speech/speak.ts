import type { Band } from '@ksg/core';
import * as Speech from 'expo-speech';
import { COACH_LINES } from '@/lib/lessons/coachLines';
import { chooseVoice } from './voice';

/** Returns how to stop. A phone's voice may be a network one: never pass a kid's words or numbers. */
export function speak(lines: string[], band: Band): () => void {
  const voice = chooseVoice();
  if (!voice) return () => {};
  for (const line of lines) Speech.speak(line, { ...voice, ...COACH_LINES[band].voice });
  return () => void Speech.stop();
}
