import { PostgresIntrospector } from 'kysely';

/** `connection` is `db.read` or a transaction. */
export const engineOf = (connection) =>
  connection.introspection instanceof PostgresIntrospector ? 'postgres' : 'sqlite';

/** Holds the rows that `query` selects from `table` until commit. SQLite's writer is alone already. */
export const locking = (tx, query, table) =>
  engineOf(tx) === 'postgres' ? query.forNoKeyUpdate(table) : query;
