import { runScript } from '../../scripts/setup.mjs';

export default async function buildWebAppIfStale(): Promise<void> {
  await runScript('scripts/build/index.ts', ['--quick']);
}
