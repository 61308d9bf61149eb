import { Migrator } from 'kysely';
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

export async function migrate(connection, engine) {
  const migrations = Object.fromEntries(
    Object.entries(STEPS).map(([name, step]) => [name, { up: (tx) => step(tx, engine) }]),
  );
  const migrator = new Migrator({ db: connection, provider: { getMigrations: async () => migrations } });
  const known = await migrator.getMigrations();
  if (known.some((migration) => !migration.executedAt)) {
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  }
  const applied = await connection.selectFrom('kysely_migration').select('name').execute();
  if (applied.some(({ name }) => !(name in STEPS))) {
    throw new OperatorError(
      'This database was written by a newer version of cafe-deals. Upgrade to open it.',
    );
  }
}
