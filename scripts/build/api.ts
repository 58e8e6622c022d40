import { build } from 'esbuild';

import manifest from '../../package.json';
import { ROOT } from '../setup.mjs';
import { DIST } from './stale';

// The bundled CommonJS packages load Node's own modules with `require`.
const PRELUDE = `#!/usr/bin/env node
import { createRequire as createRequireForBundle } from 'node:module';
const require = createRequireForBundle(import.meta.url);`;

/** Everything goes into the bundle but the native packages, which the root package depends on. */
export async function buildApi(): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: { main: 'apps/api/src/main.ts', demo: 'apps/api/src/demo/main.ts' },
    outdir: DIST,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: PRELUDE },
  });
}
