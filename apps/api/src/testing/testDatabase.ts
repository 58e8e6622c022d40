import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import type { Database } from '../db/database';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';

export interface TestDatabase {
  /** Each call is a connection of its own, as another process would have. */
  open: () => Database;
  /** `DATABASE_URL` or `DATA_DIR`, for an API in a child process. */
  env: Record<string, string>;
  drop: () => Promise<void>;
}

/** An empty SQLite file, or an empty PostgreSQL schema when `TEST_DATABASE_URL` is set. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) {
    const folder = mkdtempSync(join(tmpdir(), 'ksg-test-'));
    return {
      open: () => openSqlite(join(folder, 'kids-savings-goal.sqlite')),
      env: { DATA_DIR: folder },
      drop: async () => rmSync(folder, { recursive: true, force: true }),
    };
  }

  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = openPostgres(serverUrl);
  await sql`create schema ${sql.id(schema)}`.execute(admin.read);
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    open: () => openPostgres(url.href),
    env: { DATABASE_URL: url.href },
    drop: async () => {
      await sql`drop schema ${sql.id(schema)} cascade`.execute(admin.read);
      await admin.close();
    },
  };
}
