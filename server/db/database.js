import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isLockConflict } from './faults.js';
import { migrate } from './migrate.js';
import { isPostgresUrl, openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

const LOCK_PATIENCE_MS = 10_000;
const LOCK_RETRY_MS = 10;

async function retryingLockConflicts(attempt) {
  const giveUpAt = performance.now() + LOCK_PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!isLockConflict(error) || performance.now() > giveUpAt) throw error;
      await sleep(LOCK_RETRY_MS * (1 + Math.random()));
    }
  }
}

/** One interface over SQLite and PostgreSQL. Emits `commit` after each write of this process. */
class Database extends EventEmitter {
  #writer;

  constructor({ engine, reader, writer }) {
    super();
    this.engine = engine;
    /** Kysely, for reads outside a transaction. */
    this.read = reader;
    this.#writer = writer;
  }

  /** Runs `work(tx)` as one transaction. It may run again after a conflict, so it must touch only `tx`. */
  async write(work) {
    const result = await retryingLockConflicts(() => this.#writer.transaction().execute(work));
    this.emit('commit');
    return result;
  }

  /** Holds the rows that `query` selects from `table` until commit. SQLite's writer is alone already. */
  locking(query, table) {
    return this.engine === 'postgres' ? query.forNoKeyUpdate(table) : query;
  }

  migrate() {
    return retryingLockConflicts(() => migrate(this.#writer, this.engine));
  }

  async close() {
    await this.read.destroy();
    if (this.#writer !== this.read) await this.#writer.destroy();
  }
}

/** Opens a SQLite path, `:memory:` or a postgres:// address, and brings it up to this version. */
export async function openDatabase(url) {
  const db = new Database(isPostgresUrl(url) ? openPostgres(url) : openSqlite(url));
  try {
    await db.migrate();
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
