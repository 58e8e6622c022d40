import { addIndex, belongsTo, primaryKey, required, type Migration } from './columns';

export const createPortal: Migration = async (db) => {
  await db.schema
    .createTable('notices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('parent_id', 'text', belongsTo('users'))
    .addColumn('about_id', 'text', belongsTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('goal_id', 'text')
    .addColumn('created_at', 'text', required)
    .addColumn('read_at', 'text')
    .execute();
  await addIndex(db, 'notices', ['parent_id', 'created_at']);
  await addIndex(db, 'notices', ['about_id']);
};
