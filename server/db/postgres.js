import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;

export const isPostgresUrl = (url) => /^postgres(ql)?:\/\//.test(url);

// Times and counts are bigints, which pg would return as text.
const getTypeParser = (oid, format) =>
  oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format);

export function openPostgres(url) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: { getTypeParser },
  });
  // A dropped connection fails its own query; unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const connection = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return { engine: 'postgres', reader: connection, writer: connection };
}
