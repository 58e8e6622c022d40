import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** `CHROME_PATH`, else the machine's Chrome or Chromium, else the one that Playwright installed. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return (
    process.env.CHROME_PATH ||
    [
      ...NAMES.flatMap((name) => folders.map((folder) => join(folder, name))),
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
      '/Applications/Chromium.app/Contents/MacOS/Chromium',
      chromium.executablePath(),
    ].find(existsSync)
  );
}

export const launchOptions = (args: string[] = []): LaunchOptions => ({
  executablePath: findChromium(),
  // Skia needs WebGL, also on a machine with no graphics card.
  args: ['--disable-quic', '--enable-unsafe-swiftshader', ...args],
});
