import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { filesIn, hashFiles } from './stale';

/** Tells the service worker which files make up this build. Any change to them installs it anew. */
export function stampServiceWorker(folder: string): void {
  const worker = join(folder, 'sw.js');
  const paths = filesIn(folder);
  const files = paths
    .map((path) => relative(folder, path).split(sep).join('/'))
    .filter((file) => file !== 'sw.js' && file !== 'index.html');
  const build = { version: hashFiles(paths).slice(0, 16), files };
  writeFileSync(worker, `const BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, 'utf8')}`);
}
