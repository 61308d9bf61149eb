import { sql } from 'kysely';
import { belongsTo, primaryKey, required } from './columns.js';

export async function createAccounts({ schema }) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    // Apple may withhold the address.
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('role', 'text', required)
    .addColumn('notifyEnabled', 'integer', required)
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addCheckConstraint('users_role', sql`role in ('customer', 'owner', 'admin')`)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addColumn('lastUsedAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('userId').execute();
}
