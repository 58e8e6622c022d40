import {
  addIndex,
  belongsTo,
  pointsTo,
  primaryKey,
  required,
  startsAtZero,
  type Migration,
} from './columns';

export const createGoals: Migration = async (db, engine) => {
  const bytes = engine === 'postgres' ? 'bytea' : 'blob';
  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', primaryKey)
    .addColumn('owner_id', 'text', belongsTo('users'))
    .addColumn('created_at', 'text', required)
    .addColumn('expires_at', 'text')
    .addColumn('card_jpeg', bytes, required)
    .addColumn('full_jpeg', bytes, required)
    .execute();
  await addIndex(db, 'photos', ['owner_id', 'expires_at']);
  await addIndex(db, 'photos', ['expires_at']);

  await db.schema
    .createTable('goals')
    .addColumn('id', 'text', primaryKey)
    .addColumn('client_id', 'text', required)
    .addColumn('owner_id', 'text', belongsTo('users'))
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('photo_id', 'text', pointsTo('photos'))
    .addColumn('illustration', 'text', required)
    .addColumn('target_cents', 'integer', required)
    .addColumn('target_date', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('reached_at', 'text')
    .addColumn('counted_at', 'text')
    .addColumn('invite_code', 'text', (column) => column.unique())
    .addColumn('own_cents', 'bigint', startsAtZero)
    .addColumn('gift_cents', 'bigint', startsAtZero)
    .addColumn('revision', 'integer', startsAtZero)
    .addColumn('queue_marks', 'text', (column) => column.notNull().defaultTo('{}'))
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('goals_once', ['owner_id', 'client_id'])
    .execute();
  await addIndex(db, 'goals', ['photo_id']);

  await db.schema
    .createTable('goal_members')
    .addColumn('goal_id', 'text', belongsTo('goals'))
    .addColumn('user_id', 'text', belongsTo('users'))
    .addColumn('status', 'text', required)
    .addColumn('joined_at', 'text', required)
    .addPrimaryKeyConstraint('goal_members_once', ['goal_id', 'user_id'])
    .execute();
  await addIndex(db, 'goal_members', ['user_id']);
};
