import { copyFileSync, existsSync, renameSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { EXPO_ENV, ROOT, run } from '../setup.mjs';
import { stampServiceWorker } from './serviceWorker';
import { DIST, filesIn } from './stale';

export const WEB = join(DIST, 'web');

const EXPORTED = join(ROOT, 'apps/mobile/dist');
const COMPRESSIBLE = /\.(js|css|html|json|wasm|ttf|svg|ico)$/;

export async function buildWeb(): Promise<void> {
  console.log('Building the web app. This takes a minute or two.');
  await run('expo', ['export', '--platform', 'web'], {
    cwd: 'apps/mobile',
    // The web app calls the server that it came from, whatever phones are told.
    env: {
      ...EXPO_ENV,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: undefined,
    },
  });
  const canvasKit = createRequire(import.meta.url).resolve(
    'canvaskit-wasm/bin/full/canvaskit.wasm',
  );
  copyFileSync(canvasKit, join(EXPORTED, 'canvaskit.wasm'));
  rmSync(join(EXPORTED, 'metadata.json'));
  stampServiceWorker(EXPORTED);

  rmSync(WEB, { recursive: true, force: true });
  renameSync(EXPORTED, WEB);
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  // Quality 11 is a tenth smaller and twenty times slower.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
}

export async function compressWeb(): Promise<void> {
  const files = filesIn(WEB).filter((file) => COMPRESSIBLE.test(file) && !existsSync(`${file}.br`));
  await Promise.all(files.map(compress));
}
