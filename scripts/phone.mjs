import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

import { EXPO_ENV, prepare, ROOT, run } from './setup.mjs';

await prepare();

const onLocalNetwork = Object.values(networkInterfaces())
  .flat()
  .find((link) => link?.family === 'IPv4' && !link.internal)?.address;

const demo = spawn(process.execPath, [`${ROOT}dist/demo.js`], {
  env: { ...process.env, HOST: process.env.HOST || onLocalNetwork },
  stdio: ['ignore', 'pipe', 'inherit'],
});
demo.on('exit', (status) => status && process.exit(status));
process.on('exit', () => demo.kill());

/** @type {string} */
const apiAddress = await new Promise((resolve) => {
  createInterface({ input: demo.stdout }).on('line', (line) => {
    console.log(line);
    const printed = / is at (\S+)\/app\//.exec(line)?.[1];
    if (printed) resolve(printed);
  });
});

await run('expo', ['start', '--dev-client', ...process.argv.slice(2)], {
  cwd: 'apps/mobile',
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: apiAddress },
});
demo.kill();
