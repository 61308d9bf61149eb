import { setTimeout as sleep } from 'node:timers/promises';
import { isLockConflict } from './faults.js';
import { migrate } from './migrate.js';
import { isPostgresUrl, openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

const LOCK_PATIENCE_MS = 10_000;
const LONGEST_PAUSE_MS = 100;

async function retryingLockConflicts(attempt) {
  const giveUpAt = performance.now() + LOCK_PATIENCE_MS;
  for (let pause = 1; ; pause = Math.min(2 * pause, LONGEST_PAUSE_MS)) {
    try {
      return await attempt();
    } catch (error) {
      if (!isLockConflict(error) || performance.now() > giveUpAt) throw error;
      await sleep(pause * (1 + Math.random()));
    }
  }
}

/** One interface over SQLite and PostgreSQL. */
class Database {
  /** Async functions that never reject. Each write of this process waits for them after its commit. */
  afterCommit = new Set();
  #transact;
  #withMigrator;
  #close;

  constructor({ engine, reader, transact, withMigrator, close }) {
    this.engine = engine;
    /** Kysely, for reads outside a transaction. */
    this.read = reader;
    this.#transact = transact;
    this.#withMigrator = withMigrator;
    this.#close = close;
  }

  /** Runs `work(tx)`, all or nothing. It may run again after a conflict, so it must touch only `tx`. */
  async write(work) {
    const result = await retryingLockConflicts(() => this.#transact(work));
    for (const followUp of this.afterCommit) await followUp();
    return result;
  }

  migrate() {
    return retryingLockConflicts(() => this.#withMigrator((connection) => migrate(connection, this.engine)));
  }

  async close() {
    await this.#close();
  }
}

/** Opens a SQLite path, `:memory:` or a postgres:// address, and brings it up to this version. */
export async function openDatabase(url) {
  const open = isPostgresUrl(url) ? openPostgres : openSqlite;
  const db = new Database(await retryingLockConflicts(() => open(url)));
  try {
    await db.migrate();
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
