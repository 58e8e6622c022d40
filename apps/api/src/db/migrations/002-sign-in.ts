import { addIndex, belongsTo, pointsTo, primaryKey, required, type Migration } from './columns';

export const createSignIn: Migration = async (db) => {
  await addIndex(db, 'users', ['email']);

  await db.schema
    .createTable('email_codes')
    .addColumn('email_hash', 'text', primaryKey)
    .addColumn('code_hash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expires_at', 'text', required)
    .execute();
  await addIndex(db, 'email_codes', ['expires_at']);

  await db.schema
    .createTable('family_codes')
    .addColumn('user_id', 'text', (column) => belongsTo('users')(column).primaryKey())
    .addColumn('kind', 'text', required)
    .addColumn('code_hash', 'text', (column) => column.notNull().unique())
    .addColumn('expires_at', 'text', required)
    .execute();
  await addIndex(db, 'family_codes', ['expires_at']);

  await db.schema
    .createTable('consents')
    .addColumn('kid_id', 'text', (column) => belongsTo('users')(column).primaryKey())
    .addColumn('parent_id', 'text', pointsTo('users'))
    .addColumn('notice', 'text', required)
    .addColumn('given_at', 'text', required)
    .execute();
  await addIndex(db, 'consents', ['parent_id']);

  await db.schema
    .createTable('apple_sign_ins')
    .addColumn('subject_hash', 'text', primaryKey)
    .addColumn('user_id', 'text', pointsTo('users'))
    .addColumn('refresh_token', 'text', required)
    .execute();
  await addIndex(db, 'apple_sign_ins', ['user_id']);
};
