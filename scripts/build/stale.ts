import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, relative } from 'node:path';

import { ROOT } from '../setup.mjs';

export const DIST = join(ROOT, 'dist');

const NOT_SOURCE =
  /^(\..*|node_modules|dist|ios|android|testing|expo-env\.d\.ts)$|\.(test\.tsx?|tsbuildinfo)$/;

const SHARED_SOURCES = ['packages', 'package-lock.json', 'scripts/build'];

export function filesIn(path: string, skip?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name), skip));
}

export function hashFiles(files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `build` unless `output` was last made from sources with the same content. */
export async function buildIfStale(
  output: string,
  source: string,
  build: () => Promise<void>,
): Promise<void> {
  const stampFile = join(DIST, `.${output}.stamp`);
  const stamp = hashFiles(
    [source, ...SHARED_SOURCES].flatMap((path) => filesIn(join(ROOT, path), NOT_SOURCE)),
  );
  const isBuilt = existsSync(join(DIST, output)) && existsSync(stampFile);
  if (isBuilt && readFileSync(stampFile, 'utf8') === stamp) return;

  mkdirSync(DIST, { recursive: true });
  rmSync(stampFile, { force: true });
  await build();
  writeFileSync(stampFile, stamp);
}
