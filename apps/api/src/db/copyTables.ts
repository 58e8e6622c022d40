import { sql, type Kysely, type Transaction } from 'kysely';

import type { Database } from './database';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { openSqlite } from './sqlite';

type Row = Record<string, unknown>;
type AnyTables = Record<string, Row>;

// Few, since a row may hold a photo.
const ROWS_AT_ONCE = 100;

/** The tables that the migrations make, each after those that it points to. */
async function listTables(): Promise<string[]> {
  const empty = openSqlite(':memory:');
  await migrate(empty);
  const { rows: links } = await sql<{ name: string; parent: string | null }>`
    select tables.name, keys."table" as parent
    from sqlite_schema as tables left join pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and tables.name not like 'kysely%' and tables.name not like 'sqlite%'
  `.execute(empty.read);
  await empty.close();

  const withParents = (table: string): string[] => [
    ...links.flatMap(({ name, parent }) =>
      name === table && parent && parent !== table ? withParents(parent) : [],
    ),
    table,
  ];
  return [...new Set(links.flatMap(({ name }) => withParents(name)))];
}

async function* rowsOf(
  source: Kysely<AnyTables>,
  engine: Database['engine'],
  table: string,
): AsyncGenerator<Row> {
  const everything = source.selectFrom(table).selectAll();
  if (engine === 'sqlite') return yield* everything.stream();

  await sql`declare walk cursor for ${everything}`.execute(source);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from walk`.execute(source);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close walk`.execute(source);
}

async function insertAll(
  target: Kysely<AnyTables>,
  table: string,
  rows: AsyncIterable<Row>,
): Promise<number> {
  const batch: Row[] = [];
  const insertBatch = (): Promise<unknown> =>
    target.insertInto(table).values(batch.splice(0)).execute();
  let count = 0;
  for await (const row of rows) {
    count++;
    if (batch.push(row) === ROWS_AT_ONCE) await insertBatch();
  }
  if (batch.length > 0) await insertBatch();
  return count;
}

const untyped = (tx: object): Transaction<AnyTables> => tx as Transaction<AnyTables>;

/** Copies one moment of `from` into `to`, which holds nobody yet: all of it or none. Counts the rows. */
export async function copyTables(from: Database, to: Database): Promise<number> {
  const tables = await listTables();
  const snapshot = from.read.transaction().setIsolationLevel('repeatable read');

  return snapshot.execute(async (reading) => {
    const source = untyped(reading);
    const applied = await source.selectFrom('kysely_migration').select('name').execute();
    if (applied.length !== Object.keys(MIGRATIONS).length) {
      throw new Error('This database belongs to another version. Use the version that serves it.');
    }
    return to.write(async (tx) => {
      if (await tx.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
        throw new Error(
          'The target database already has accounts, so nothing was copied. Use an empty one.',
        );
      }
      let count = 0;
      for (const table of tables) {
        await untyped(tx).deleteFrom(table).execute();
        count += await insertAll(untyped(tx), table, rowsOf(source, from.engine, table));
      }
      return count;
    });
  });
}
