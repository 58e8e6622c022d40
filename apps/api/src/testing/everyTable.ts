import { sql } from 'kysely';

import type { TestApi } from './testApi';

/** The tables that the database really has, so that a new one cannot be overlooked. */
export async function tableNames({ ctx: { db } }: TestApi): Promise<string[]> {
  const names =
    db.engine === 'sqlite'
      ? sql<{ name: string }>`select name from sqlite_schema where type = 'table'`
      : sql<{
          name: string;
        }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  const { rows } = await names.execute(db.read);
  return rows.map(({ name }) => name).filter((name) => !/^(kysely|sqlite)_/.test(name));
}

/** The tables in which any of the texts appears. */
export async function tablesHolding(api: TestApi, texts: string[]): Promise<string[]> {
  const found: string[] = [];
  for (const name of await tableNames(api)) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(api.ctx.db.read);
    const contents = JSON.stringify(rows);
    if (texts.some((text) => contents.includes(text))) found.push(name);
  }
  return found;
}
