import type { SpeechOptions } from 'expo-speech';

const browser: SpeechSynthesis | undefined = globalThis.speechSynthesis;

/** Only a voice marked local, since the others send their text to a server. */
export function chooseVoice(): SpeechOptions | null {
  const local = (browser?.getVoices() ?? []).filter(
    ({ localService, lang }) => localService && lang.startsWith('en'),
  );
  const american = local.filter(({ lang }) => /^en.US/.test(lang));
  const voice = local.find((each) => each.default) ?? american[0] ?? local[0];
  return voice ? { voice: voice.voiceURI, language: voice.lang } : null;
}

export function watchVoices(onChange: () => void): () => void {
  browser?.addEventListener('voiceschanged', onChange);
  return () => browser?.removeEventListener('voiceschanged', onChange);
}
