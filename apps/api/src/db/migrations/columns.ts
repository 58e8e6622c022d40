import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

import type { Database } from '../database';

// Ids, days and instants are text and flags are 0 or 1, so both engines store and sort them alike.

export type Migration = (db: Kysely<unknown>, engine: Database['engine']) => Promise<void>;

type ColumnRule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const primaryKey: ColumnRule = (column) => column.primaryKey().notNull();
export const required: ColumnRule = (column) => column.notNull();
export const startsAtZero: ColumnRule = (column) => column.notNull().defaultTo(0);

/** The row goes when the row that it belongs to goes. */
export const belongsTo =
  (table: string): ColumnRule =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row stays, and forgets the row that it pointed to. */
export const pointsTo =
  (table: string): ColumnRule =>
  (column) =>
    column.references(`${table}.id`).onDelete('set null');

/** Every column that points to another table needs one, or deleting there scans this table. */
export async function addIndex(
  db: Kysely<unknown>,
  table: string,
  columns: string[],
): Promise<void> {
  await db.schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();
}
