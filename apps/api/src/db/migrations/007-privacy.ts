import { addIndex, pointsTo, primaryKey, required, type Migration } from './columns';

export const createPrivacy: Migration = async (db) => {
  await db.schema
    .createTable('deletion_requests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', (column) => pointsTo('users')(column).unique())
    .addColumn('requested_at', 'text', required)
    .addColumn('due_at', 'text', required)
    .execute();
  await addIndex(db, 'deletion_requests', ['due_at']);
};
