import type { SpeechOptions } from 'expo-speech';

/** The voice to read with, or null if there is none that may be used. */
export const chooseVoice = (): SpeechOptions | null => ({ language: 'en-US' });

export const watchVoices = (_onChange: () => void) => (): void => {};
