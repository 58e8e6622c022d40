import {
  addIndex,
  belongsTo,
  pointsTo,
  primaryKey,
  required,
  startsAtZero,
  type Migration,
} from './columns';

export const createAccess: Migration = async (db) => {
  await db.schema
    .createTable('families')
    .addColumn('id', 'text', primaryKey)
    .addColumn('time_zone', 'text', required)
    .addColumn('plan_status', 'text', required)
    .addColumn('trial_ends_at', 'text', required)
    .addColumn('created_at', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('auth_subject', 'text', (column) => column.unique())
    .addColumn('email', 'text')
    .addColumn('role', 'text', required)
    .addColumn('family_id', 'text', pointsTo('families'))
    .addColumn('display_name', 'text', required)
    .addColumn('birth_year', 'integer')
    .addColumn('had_birthday', 'integer', startsAtZero)
    .addColumn('status', 'text', required)
    .addColumn('time_zone', 'text', required)
    .addColumn('link_code', 'text', (column) => column.unique())
    .addColumn('link_code_expires_at', 'text')
    .addColumn('created_at', 'text', required)
    .execute();
  await addIndex(db, 'users', ['family_id']);
  await addIndex(db, 'users', ['status', 'created_at']);

  await db.schema
    .createTable('kid_stats')
    .addColumn('kid_id', 'text', (column) => belongsTo('users')(column).primaryKey())
    .addColumn('coins', 'integer', startsAtZero)
    .addColumn('streak_days', 'integer', startsAtZero)
    .addColumn('best_streak', 'integer', startsAtZero)
    .addColumn('last_lesson_date', 'text')
    .addColumn('completed_goals', 'integer', startsAtZero)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', primaryKey)
    .addColumn('user_id', 'text', belongsTo('users'))
    .addColumn('created_at', 'text', required)
    .addColumn('last_used_at', 'text', required)
    .execute();
  await addIndex(db, 'sessions', ['user_id']);
  await addIndex(db, 'sessions', ['last_used_at']);

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('ends_at', 'text', required)
    .execute();
  await addIndex(db, 'attempts', ['ends_at']);

  await db.schema
    .createTable('outbox')
    .addColumn('id', 'text', primaryKey)
    .addColumn('about_id', 'text', belongsTo('users'))
    .addColumn('mail', 'text', required)
    .addColumn('tries', 'integer', startsAtZero)
    .addColumn('due_at', 'text', required)
    .execute();
  await addIndex(db, 'outbox', ['about_id']);
  await addIndex(db, 'outbox', ['due_at']);
};
