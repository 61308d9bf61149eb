import { setTimeout as sleep } from 'node:timers/promises';
import { isLockConflict } from './faults.js';
import { migrate } from './migrate.js';
import { isPostgresUrl, openPostgres } from './postgres.js';
import { IN_MEMORY, openSqlite } from './sqlite.js';
import { WriteThread } from './WriteThread.js';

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
  #driver;
  #writeThread;

  constructor(url, driver) {
    this.engine = driver.engine;
    /** Kysely, for reads outside a transaction. */
    this.read = driver.reader;
    /** Another thread cannot reach a database in memory. */
    this.canWriteApart = url !== IN_MEMORY;
    this.#driver = driver;
    this.#writeThread = new WriteThread(url);
  }

  /** Runs `work(tx)`, all or nothing. It may run again after a conflict, so it must touch only `tx`. */
  write(work) {
    return this.#followUp(retryingLockConflicts(() => this.#driver.transact(work)));
  }

  /** See apart.js. */
  async writeApart(call, clock) {
    const thread = await this.#writeThread.open();
    return this.#followUp(this.#driver.lend(() => thread.ask('write', { ...call, now: clock.now() })));
  }

  async #followUp(writing) {
    const result = await writing;
    for (const step of this.afterCommit) await step();
    return result;
  }

  migrate() {
    return retryingLockConflicts(() =>
      this.#driver.withMigrator((connection) => migrate(connection, this.engine)),
    );
  }

  async close() {
    await this.#writeThread.close();
    await this.#driver.close();
  }
}

/**
 * Opens a SQLite path, `:memory:` or a postgres:// address, and brings it up to this version.
 * A missing file is made, unless `options.mustExist`.
 */
export async function openDatabase(url, options) {
  const open = isPostgresUrl(url) ? openPostgres : openSqlite;
  const db = new Database(url, await retryingLockConflicts(() => open(url, options)));
  try {
    await db.migrate();
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
