import { primaryKey, required } from './columns.js';

export async function createPlaces({ schema }) {
  // Facts about the database itself, such as that it is a demo's.
  await schema
    .createTable('facts')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();
}
