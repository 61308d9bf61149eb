import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

export const IN_MEMORY = ':memory:';

// better-sqlite3 waits for a lock synchronously, so it waits briefly and `write` retries.
const BUSY_TIMEOUT_MS = 5;
const OPEN_TIMEOUT_MS = 5000;
const MAX_CACHED_STATEMENTS = 500;

// A deferred transaction that reads first can fail when it comes to write.
class ImmediateDriver extends SqliteDriver {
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
    close: () => connection.close(),
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
        statements.set(text, connection.prepare(text));
      }
      return statements.get(text);
    },
  };
}

function connect(path) {
  const connection = new Sqlite(path, { timeout: OPEN_TIMEOUT_MS });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  const config = { database: withStatementCache(connection) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
  return new Kysely({ dialect });
}

/** A file gets two connections, so that reads go on while a transaction is open. */
export function openSqlite(path) {
  if (path !== IN_MEMORY) mkdirSync(dirname(path), { recursive: true });
  const writer = connect(path);
  return { engine: 'sqlite', writer, reader: path === IN_MEMORY ? writer : connect(path) };
}
