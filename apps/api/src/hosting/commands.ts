import { resolve } from 'node:path';

import manifest from '../../package.json' with { type: 'json' };
import { backUp, restore } from './backup';
import { readSettings } from './settings';
import { start } from './start';
import { sqliteFileIn } from './storage';

const USAGE = `Usage: kids-savings-goal [command]

  (no command)       serve the API and the web app
  backup FILE        copy the database to FILE, also while it is being served
  restore FILE       fill an empty database from FILE
  copy-to-postgres   fill the empty database at DATABASE_URL from the one in DATA_DIR
  --version

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL and
the others in docs/hosting.md.`;

export async function runCommand(args: string[], env: NodeJS.ProcessEnv): Promise<void> {
  const [command, name, ...extra] = args;
  if (command === '--help' || command === '-h') return console.log(USAGE);
  if (command === '--version') return console.log(manifest.version);

  const settings = readSettings(env);
  if (!command) return start(settings);

  // npm runs scripts from the project's root, and tells us where the user stood.
  const file =
    name && extra.length === 0 && !name.startsWith('-') && resolve(env.INIT_CWD ?? '', name);
  if (command === 'backup' && file) {
    await backUp(settings, file);
    return console.log(`Backed up to ${file}. Keep it for 21 days at most.`);
  }
  if (command === 'restore' && file) {
    return console.log(`Restored ${await restore(settings, file)} rows.`);
  }
  if (command === 'copy-to-postgres' && !name) {
    if (!settings.databaseUrl) throw new Error('Set DATABASE_URL to the database to copy into.');
    return console.log(`Copied ${await restore(settings, sqliteFileIn(settings.dataDir))} rows.`);
  }
  throw new Error(USAGE);
}

/** Ends the process with the message alone; whoever typed the command has no use for a stack. */
export function exitWith({ message, code }: NodeJS.ErrnoException): never {
  console.error(message || code);
  process.exit(1);
}
