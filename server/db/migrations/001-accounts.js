import { sql } from 'kysely';
import { belongsTo, primaryKey, required } from './columns.js';

async function createUserTables(schema) {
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
  await schema.createIndex('sessions_by_last_use').on('sessions').column('lastUsedAt').execute();

  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsTo('users.id'))
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .execute();
  await schema.createIndex('identities_by_user').on('identities').column('userId').execute();
}

/** Rows that are found by a hash, and deleted once they expire. */
async function createExpiringTable(schema, name, addColumns = (table) => table) {
  const table = schema
    .createTable(name)
    .addColumn('keyHash', 'text', primaryKey)
    .addColumn('expiresAt', 'bigint', required);
  await addColumns(table).execute();
  await schema.createIndex(`${name}_by_expiry`).on(name).column('expiresAt').execute();
}

export async function createAccounts({ schema }) {
  await createUserTables(schema);
  await createExpiringTable(schema, 'signInCodes', (table) =>
    table.addColumn('codeHash', 'text', required).addColumn('wrongTries', 'integer', required),
  );
  await createExpiringTable(schema, 'allowances', (table) => table.addColumn('usedAt', 'text', required));
  await createExpiringTable(schema, 'usedIdentityTokens');
}
