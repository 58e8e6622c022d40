import { belongsTo, primaryKey, required, type Migration } from './columns';

export const createSupport: Migration = async (db) => {
  await db.schema
    .createTable('support_messages')
    .addColumn('id', 'text', primaryKey)
    .addColumn('client_id', 'text', required)
    .addColumn('user_id', 'text', belongsTo('users'))
    .addColumn('subject', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('created_at', 'text', required)
    .addUniqueConstraint('support_messages_once', ['user_id', 'client_id'])
    .execute();
};
