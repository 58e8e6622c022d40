import { install, runScript } from './setup.mjs';

await install();
await runScript('scripts/build/index.ts');
await import(new URL('../dist/main.js', import.meta.url).href);
