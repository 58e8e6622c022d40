import { addIndex, belongsTo, primaryKey, required, type Migration } from './columns';

export const createReports: Migration = async (db) => {
  await db.schema
    .createTable('weekly_reports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kid_id', 'text', belongsTo('users'))
    .addColumn('week_start', 'text', required)
    .addColumn('save_count', 'integer', required)
    .addColumn('furthest_milestone', 'integer', required)
    .addColumn('starters', 'text', required)
    .addColumn('goal_tallies', 'text', required)
    .addUniqueConstraint('weekly_reports_once', ['kid_id', 'week_start'])
    .execute();

  await db.schema
    .alterTable('users')
    .addColumn('report_due_at', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await addIndex(db, 'users', ['role', 'report_due_at']);
};
