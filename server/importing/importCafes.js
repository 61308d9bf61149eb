import { sql } from 'kysely';
import { OperatorError } from '../OperatorError.js';
import { toCafeEntry, unreadFields } from './cafeEntry.js';
import { readJsonLines } from './jsonLines.js';
import { openSpool } from './spool.js';
import { storeCafes } from './storeCafes.js';

const ROWS_A_LIST = 5000;
const MAX_UNREAD_FIELDS = 10;
const SQLITE_CACHE_KIB = 256 * 1024;

/** Random ids land all over each index, so the indexes are kept in memory. */
async function giveSqliteRoom(tx) {
  await sql`pragma cache_size = ${sql.lit(-SQLITE_CACHE_KIB)}`.execute(tx);
}

async function checkInto(spool, path, { now, onProgress }) {
  const tally = { cafes: 0, offers: 0, unreadFields: new Set() };
  let entries = [];
  let rowsSpooled = 0;
  for await (const record of readJsonLines(path)) {
    const entry = toCafeEntry(record, now);
    entries.push(entry);
    tally.cafes += 1;
    tally.offers += entry.offers.length;
    for (const field of unreadFields(record.value)) {
      if (tally.unreadFields.size < MAX_UNREAD_FIELDS) tally.unreadFields.add(field);
    }
    if (tally.cafes + tally.offers - rowsSpooled >= ROWS_A_LIST) {
      await spool.add(entries);
      entries = [];
      rowsSpooled = tally.cafes + tally.offers;
      onProgress({ checked: tally.cafes, stored: 0 });
    }
  }
  await spool.add(entries);
  return tally;
}

async function* reporting(entryLists, checked, onProgress) {
  let stored = 0;
  for await (const entries of entryLists) {
    yield entries;
    stored += entries.length;
    onProgress({ checked, stored });
  }
}

/**
 * Loads a JSON Lines file, all or nothing, and resolves to { cafes, offers, unreadFields }.
 * The whole file is checked before the transaction opens, so a running server's writes wait only for the storing.
 */
export async function importCafes(db, path, { now = Date.now(), onProgress = () => {} } = {}) {
  const spool = await openSpool();
  try {
    const tally = await checkInto(spool, path, { now, onProgress });
    if (tally.cafes === 0) throw new OperatorError(`${path} holds no cafés`);
    await db.write(async (tx) => {
      if (db.engine === 'sqlite') await giveSqliteRoom(tx);
      await storeCafes(tx, reporting(spool.read(), tally.cafes, onProgress), now);
    });
    return tally;
  } finally {
    await spool.close();
  }
}
