import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { copyTables } from '../db/copyTables';
import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import type { Settings } from './settings';
import { openStorage, sqliteFileIn } from './storage';

/** Copies one moment of a SQLite file that may be in use, without holding up its writers. */
function snapshotSqlite(file: string, copy: string): void {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    // This also refuses a file that is some other program's.
    sqlite.prepare('select name from kysely_migration');
    sqlite.prepare('vacuum into ?').run(copy);
  } catch (error) {
    throw new Error(
      `Could not copy ${file} as a Kids Savings Goal database: ${(error as Error).message}`,
    );
  } finally {
    sqlite.close();
  }
}

/** Brings the SQLite side up to date first, since it is either new or an older backup. */
async function copyAndClose(from: Database, to: Database, file: Database): Promise<number> {
  try {
    await migrate(file);
    return await copyTables(from, to);
  } finally {
    await Promise.all([from.close(), to.close()]);
  }
}

async function inPrivateFolder<T>(parent: string, work: (file: string) => Promise<T>): Promise<T> {
  const folder = mkdtempSync(join(parent, '.ksg-'));
  try {
    const file = join(folder, 'copy.sqlite');
    writeFileSync(file, '', { mode: 0o600 });
    return await work(file);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Whatever the engine, a backup is one SQLite file. It appears only once it is whole. */
export async function backUp({ databaseUrl, dataDir }: Settings, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  await inPrivateFolder(dirname(file), async (partial) => {
    if (databaseUrl) {
      const copy = openSqlite(partial);
      await copyAndClose(openPostgres(databaseUrl), copy, copy);
    } else {
      snapshotSqlite(sqliteFileIn(dataDir), partial);
    }
    renameSync(partial, file);
  });
}

/** Fills the empty database that the settings name from a SQLite file, which is left as it is. */
export function restore(settings: Settings, file: string): Promise<number> {
  return inPrivateFolder(tmpdir(), async (snapshot) => {
    snapshotSqlite(file, snapshot);
    const to = await openStorage(settings);
    const from = openSqlite(snapshot);
    return copyAndClose(from, to, from);
  });
}
