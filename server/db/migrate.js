import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { OperatorError } from '../OperatorError.js';
import { createAccounts } from './migrations/001-accounts.js';
import { createCafes } from './migrations/002-cafes.js';
import { createCodes } from './migrations/003-codes.js';
import { createChanges } from './migrations/004-changes.js';
import { createPlaces } from './migrations/005-places.js';

// Times are epoch milliseconds, flags are 0 or 1, and lists are JSON text, so one schema serves both engines.
const STEPS = {
  '001-accounts': createAccounts,
  '002-cafes': createCafes,
  '003-codes': createCodes,
  '004-changes': createChanges,
  '005-places': createPlaces,
};

async function appliedSteps(connection) {
  const tables = await connection.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const rows = await connection.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  return rows.map(({ name }) => name);
}

/** Writes nothing to a database that is up to date, so that a server can start during an import. */
export async function migrate(connection, engine) {
  const applied = await appliedSteps(connection);
  if (applied.some((name) => !(name in STEPS))) {
    throw new OperatorError(
      'This database was written by a newer version of cafe-deals. Upgrade to open it.',
    );
  }
  if (applied.length === Object.keys(STEPS).length) return;

  const migrations = Object.fromEntries(
    Object.entries(STEPS).map(([name, step]) => [name, { up: (tx) => step(tx, engine) }]),
  );
  const migrator = new Migrator({ db: connection, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
