import { sql } from 'kysely';
import { primaryKey, required } from './columns.js';

export async function createChanges({ schema }, engine) {
  const table = schema
    .createTable('changes')
    .addColumn('kind', 'text', required)
    .addColumn('subject', 'text')
    .addColumn('writtenAt', 'bigint', required);

  if (engine === 'postgres') {
    await table
      .addColumn('id', 'bigserial', primaryKey)
      .addColumn('txid', sql`xid8`, (column) => column.notNull().defaultTo(sql`pg_current_xact_id()`))
      .execute();
    await schema.createIndex('changes_by_transaction').on('changes').column('txid').execute();
  } else {
    await table.addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement()).execute();
  }
}
