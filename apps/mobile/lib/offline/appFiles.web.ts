/** Long enough for the first screen to have loaded what it needs. */
const DELAY_MS = 2000;

/** Keeps the app's own files for use offline, through `public/sw.js`. */
export function keepAppFiles(): void {
  if (__DEV__) return;
  setTimeout(() => {
    // Without it the app works as before, online.
    navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/sw.js`).catch(() => undefined);
  }, DELAY_MS);
}
