import { chmodSync, closeSync, mkdirSync, openSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { Database } from '../db/database';
import { migrate } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import type { Settings } from './settings';

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'kids-savings-goal.sqlite');

function openPrivateSqlite(dataDir: string): Database {
  const file = sqliteFileIn(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // A folder that also holds other things keeps its own mode; our files are private either way.
  if (readdirSync(dataDir).every((name) => name.startsWith(basename(file))))
    chmodSync(dataDir, 0o700);
  // SQLite gives its log files the mode of the database.
  closeSync(openSync(file, 'a', 0o600));
  chmodSync(file, 0o600);
  return openSqlite(file);
}

/** The database that the settings name, made if missing and brought up to date. */
export async function openStorage({ databaseUrl, dataDir }: Settings): Promise<Database> {
  try {
    const db = databaseUrl ? openPostgres(databaseUrl) : openPrivateSqlite(dataDir);
    await migrate(db);
    return db;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new Error(`Could not open the database ${place}: ${message || code}`);
  }
}
