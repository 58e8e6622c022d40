import { addIndex, belongsTo, pointsTo, primaryKey, required, type Migration } from './columns';

export const createLessons: Migration = async (db) => {
  await db.schema
    .createTable('lesson_completions')
    .addColumn('kid_id', 'text', belongsTo('users'))
    .addColumn('client_id', 'text', required)
    .addColumn('lesson_id', 'text', required)
    .addColumn('coins_earned', 'integer', required)
    .addColumn('day', 'text', required)
    .addColumn('occurred_at', 'text', required)
    .addPrimaryKeyConstraint('lesson_completions_key', ['kid_id', 'client_id'])
    .execute();
  await addIndex(db, 'lesson_completions', ['kid_id', 'day']);

  await db.schema
    .createTable('lesson_progress')
    .addColumn('kid_id', 'text', belongsTo('users'))
    .addColumn('lesson_id', 'text', required)
    .addColumn('completed_at', 'text', required)
    .addPrimaryKeyConstraint('lesson_progress_key', ['kid_id', 'lesson_id'])
    .execute();

  await db.schema
    .createTable('lesson_assignments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kid_id', 'text', belongsTo('users'))
    .addColumn('lesson_id', 'text', required)
    .addColumn('parent_id', 'text', pointsTo('users'))
    .addColumn('assigned_at', 'text', required)
    .addColumn('completed_at', 'text')
    .addUniqueConstraint('lesson_assignments_once', ['kid_id', 'lesson_id'])
    .execute();
  await addIndex(db, 'lesson_assignments', ['parent_id']);
};
