import { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SECOND } from '../../rules/time.js';

const CONNECTIONS_PER_POOL = 8;
const CONNECT_TIMEOUT_MS = 10 * SECOND;
const SILENCE_LIMIT_MS = 30 * SECOND;
const NO_LIMIT = 0;

export const isPostgresUrl = (url) => /^postgres(ql)?:\/\//.test(url);

// Times and counts are bigints, which pg would return as text.
const getTypeParser = (oid, format) =>
  oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format);

// pg's own query timeout would hand the stuck connection back to the pool.
function socketClosedBySilence(limitMs) {
  const socket = new Socket();
  return socket.setTimeout(limitMs, () => socket.destroy());
}

/** A machine that vanishes closes nothing, so each end gives up on the other after `silenceLimitMs`. */
function connect(url, silenceLimitMs) {
  const pool = new pg.Pool({
    connectionString: url,
    max: CONNECTIONS_PER_POOL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    stream: () => socketClosedBySilence(silenceLimitMs),
    idle_in_transaction_session_timeout: silenceLimitMs,
    types: { getTypeParser },
  });
  // A dropped connection fails its own query; unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Reads have a pool of their own, so that the map never queues behind claims that wait for one row. */
export function openPostgres(url, { silenceLimitMs = SILENCE_LIMIT_MS } = {}) {
  const [reader, writer] = [connect(url, silenceLimitMs), connect(url, silenceLimitMs)];
  return {
    engine: 'postgres',
    reader,
    transact: (work) => writer.transaction().execute(work),
    lend: (write) => write(),
    close: () => Promise.all([reader.destroy(), writer.destroy()]),
    // A migration may be one long statement, or wait for another server's.
    withMigrator(work) {
      const connection = connect(url, NO_LIMIT);
      return work(connection).finally(() => connection.destroy());
    },
  };
}
