import { createTestDatabase, temporaryDatabaseFile } from '../../testing/databases.js';
import { openDatabase } from '../database.js';

export async function databaseFor(t) {
  const { url, drop } = await createTestDatabase(temporaryDatabaseFile());
  const db = await openDatabase(url);
  t.after(() => db.close().then(drop));
  return { db, url };
}

export const addFact = (tx, name) => tx.insertInto('facts').values({ name, value: '' }).execute();

export async function factsIn(db) {
  const rows = await db.read.selectFrom('facts').select('name').orderBy('name').execute();
  return rows.map(({ name }) => name);
}
