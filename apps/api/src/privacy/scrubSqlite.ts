import { sql } from 'kysely';

import type { Reader } from '../db/database';

async function emptyLog(db: Reader): Promise<boolean> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  return rows[0]?.busy === 0;
}

/**
 * SQLite zeroes a deleted row, but not the copies left in its log or in pages that were once split.
 * This rewrites the file without them. Returns false while a reader, such as a backup, is in the way.
 */
export function scrubSqlite(database: Reader): Promise<boolean> {
  return database.connection().execute(async (db) => {
    if (!(await emptyLog(db))) return false;
    // The working copy holds every photo, which may not fit in memory.
    await sql`pragma temp_store = file`.execute(db);
    try {
      await sql`vacuum`.execute(db);
    } finally {
      await sql`pragma temp_store = memory`.execute(db);
    }
    return emptyLog(db);
  });
}
