import { primaryKey, required } from './columns.js';

export async function createPlaces({ schema }) {
  // Facts about the database itself, such as that it is a demo's.
  await schema
    .createTable('facts')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('mapFeatures')
    // A digest of the layer and the geometry, so that a feature loaded twice is stored once.
    .addColumn('id', 'text', primaryKey)
    .addColumn('layer', 'text', required)
    .addColumn('kind', 'text')
    .addColumn('name', 'text')
    .addColumn('geometry', 'text', required)
    .execute();
}
