import { prepare, runScript } from './setup.mjs';

// An install from git runs only `prepare`, which also follows every plain `npm ci`. This variable
// tells the two apart, so that `npm ci` builds nothing.
if (process.env._PACOTE_NO_PREPARE_) await runScript('scripts/build/index.ts');
else if (process.env.npm_lifecycle_event === 'prepack') await prepare();
