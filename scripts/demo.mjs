import { prepare } from './setup.mjs';

await prepare();
// In this process, so that signals reach the server.
await import(new URL('../dist/demo.js', import.meta.url).href);
