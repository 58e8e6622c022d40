import { install, run, runScript } from './setup.mjs';

/** @type {Record<string, (args: string[]) => Promise<void>>} */
const SUITES = {
  unit: (args) => run('vitest', ['run', ...args]),
  app: (args) => run('jest', args, { cwd: 'apps/mobile' }),
  browser: async (args) => {
    await runScript('scripts/installBrowser.ts');
    await run('playwright', ['test', ...args]);
  },
};

const [asked, ...args] = process.argv.slice(2);
const chosen = Object.entries(SUITES).filter(([name]) => !asked || name === asked);
if (chosen.length === 0) {
  console.error(`Usage: npm test [-- ${Object.keys(SUITES).join('|')} [arguments for its runner]]`);
  process.exit(1);
}

await install();
for (const [, suite] of chosen) await suite(args);
