import { addIndex, belongsTo, pointsTo, primaryKey, required, type Migration } from './columns';

export const createLedger: Migration = async (db) => {
  await db.schema
    .createTable('contributions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('client_id', 'text', (column) => column.notNull().unique())
    .addColumn('goal_id', 'text', belongsTo('goals'))
    .addColumn('user_id', 'text', pointsTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('amount_cents', 'integer', required)
    .addColumn('note', 'text')
    .addColumn('target_cents', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('replaces_id', 'text')
    .addColumn('occurred_at', 'text', required)
    .addColumn('undone_at', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndex(db, 'contributions', ['goal_id', 'occurred_at', 'revision']);
  await addIndex(db, 'contributions', ['user_id', 'occurred_at']);

  await db.schema
    .createTable('badges')
    .addColumn('user_id', 'text', belongsTo('users'))
    .addColumn('tier', 'text', required)
    .addColumn('goal_id', 'text')
    .addColumn('earned_at', 'text', required)
    .addPrimaryKeyConstraint('badges_once', ['user_id', 'tier'])
    .execute();

  await db.schema
    .createTable('celebrations')
    .addColumn('user_id', 'text', belongsTo('users'))
    .addColumn('goal_id', 'text', belongsTo('goals'))
    .addPrimaryKeyConstraint('celebrations_once', ['user_id', 'goal_id'])
    .execute();
  await addIndex(db, 'celebrations', ['goal_id']);
};
