import { addIndex, belongsTo, pointsTo, primaryKey, required, type Migration } from './columns';

export const createAllowances: Migration = async (db) => {
  await db.schema
    .createTable('allowances')
    .addColumn('id', 'text', primaryKey)
    .addColumn('client_id', 'text', required)
    .addColumn('family_id', 'text', belongsTo('families'))
    .addColumn('kid_id', 'text', belongsTo('users'))
    .addColumn('amount_cents', 'integer', required)
    .addColumn('cadence', 'text', required)
    .addColumn('first_due', 'text', required)
    .addColumn('next_due', 'text', required)
    .addColumn('active', 'integer', required)
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('allowances_once', ['family_id', 'client_id'])
    .execute();
  await addIndex(db, 'allowances', ['kid_id']);

  await db.schema
    .createTable('allowance_logs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('allowance_id', 'text', belongsTo('allowances'))
    .addColumn('due_date', 'text', required)
    .addColumn('amount_cents', 'integer', required)
    .addColumn('paid_at', 'text')
    .addUniqueConstraint('allowance_logs_once', ['allowance_id', 'due_date'])
    .execute();

  await db.schema
    .createTable('promises')
    .addColumn('id', 'text', primaryKey)
    .addColumn('client_id', 'text', required)
    .addColumn('family_id', 'text', belongsTo('families'))
    .addColumn('kid_id', 'text', belongsTo('users'))
    .addColumn('parent_id', 'text', pointsTo('users'))
    .addColumn('description', 'text', required)
    .addColumn('amount_cents', 'integer', required)
    .addColumn('due_date', 'text')
    .addColumn('status', 'text', required)
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('promises_once', ['family_id', 'client_id'])
    .execute();
  await addIndex(db, 'promises', ['kid_id']);
  await addIndex(db, 'promises', ['parent_id']);
};
