import { mkdirSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { GroupCommit } from './GroupCommit.js';

export const IN_MEMORY = ':memory:';

// better-sqlite3 waits for a lock synchronously, so the writer never waits and `write` retries.
// A reader meets a lock only while another process recovers or removes the write-ahead log.
const WRITER_WAIT_MS = 0;
const READER_WAIT_MS = 5000;
const MAX_CACHED_STATEMENTS = 500;
const OWNER_ONLY = 0o700;

/** With a write-ahead log, SQLite goes on accepting writes to a file that was deleted or replaced. */
function fileCheckFor(path) {
  if (path === IN_MEMORY) return () => {};
  const { ino } = statSync(path);
  return () => {
    if (statSync(path, { throwIfNoEntry: false })?.ino === ino) return;
    throw new Sqlite.SqliteError('the database file was moved or deleted', 'SQLITE_READONLY_DBMOVED');
  };
}

class CarefulDriver extends SqliteDriver {
  #checkFile;

  constructor(database, checkFile) {
    super({ database });
    this.#checkFile = checkFile;
  }

  async acquireConnection() {
    this.#checkFile();
    return super.acquireConnection();
  }

  // A deferred transaction that reads first can fail when it comes to write.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// Migrating in a transaction makes it all or nothing, and once only among processes.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function withStatementCache(connection) {
  const statements = new Map();
  return {
    // Kysely reads this to learn that SQLite has rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
        statements.set(text, connection.prepare(text));
      }
      return statements.get(text);
    },
  };
}

function connect(path, options) {
  const connection = new Sqlite(path, options);
  try {
    connection.pragma('journal_mode = WAL');
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    // Savepoints and large statements keep undo logs, which would spill to a file.
    connection.pragma('temp_store = MEMORY');
  } catch (error) {
    connection.close();
    throw error;
  }
  return connection;
}

function withKysely(connection) {
  const database = withStatementCache(connection);
  const dialect = Object.assign(new SqliteDialect(), {
    createDriver: () => new CarefulDriver(database, fileCheckFor(connection.name)),
    createAdapter: () => new TransactionalAdapter(),
  });
  return { database, kysely: new Kysely({ dialect }) };
}

/** A file gets two connections, so that reads go on while a transaction is open. */
export function openSqlite(path, { mustExist = false } = {}) {
  if (path !== IN_MEMORY && !mustExist) mkdirSync(dirname(path), { recursive: true, mode: OWNER_ONLY });
  const waits = path === IN_MEMORY ? [WRITER_WAIT_MS] : [WRITER_WAIT_MS, READER_WAIT_MS];
  const connections = waits.map((timeout) => connect(path, { timeout, fileMustExist: mustExist }));
  const [writer, reader = writer] = connections.map(withKysely);
  const groups = new GroupCommit(writer.database, writer.kysely);
  return {
    engine: 'sqlite',
    reader: reader.kysely,
    transact: (work) => groups.transact(work),
    lend: (write) => groups.lend(write),
    withMigrator: (work) => work(writer.kysely),
    // Kysely's own `destroy` leaves open a connection that it never used.
    close: async () => connections.forEach((connection) => connection.close()),
  };
}
