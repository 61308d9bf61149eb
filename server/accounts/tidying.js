import { sql } from 'kysely';
import { SESSION_IDLE_LIMIT } from './sessions.js';

const ROWS_PER_BATCH = 1000;
const EXPIRING_TABLES = ['signInCodes', 'allowances', 'usedIdentityTokens'];

/** Deletes the rows whose `column` is before `time`, a batch to a transaction. `key` lists the primary key. */
export async function deleteOlder(db, { table, key, column }, time) {
  const keyColumns = sql`(${sql.join(key.map(sql.ref))})`;
  const batch = db.read.selectFrom(table).select(key).where(column, '<', time).limit(ROWS_PER_BATCH);
  while (await batch.limit(1).executeTakeFirst()) {
    // The time is checked again, for a row that another transaction renews meanwhile.
    await db.write((tx) =>
      tx.deleteFrom(table).where(keyColumns, 'in', batch).where(column, '<', time).execute(),
    );
  }
}

export async function tidyAccounts(db, now) {
  await deleteOlder(
    db,
    { table: 'sessions', key: ['tokenHash'], column: 'lastUsedAt' },
    now - SESSION_IDLE_LIMIT,
  );
  for (const table of EXPIRING_TABLES) {
    await deleteOlder(db, { table, key: ['keyHash'], column: 'expiresAt' }, now);
  }
}
