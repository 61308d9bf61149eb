import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { readConfig } from '../../config.js';
import { openDatabase } from '../../db/database.js';
import { isDatabaseUnavailable } from '../../db/faults.js';
import { isPostgresUrl } from '../../db/postgres.js';
import { IN_MEMORY } from '../../db/sqlite.js';
import { OperatorError } from '../../OperatorError.js';

const DEFAULT_FILE = 'data/cafe-deals.sqlite';

/** The database's name as it may be printed: an address loses its password and its options. */
function describe(url) {
  if (url === IN_MEMORY) return url;
  if (!url.includes('://')) return resolve(url);
  if (!isPostgresUrl(url) || !URL.canParse(url)) {
    throw new OperatorError("DATABASE_URL: must be a file's path, a postgres:// address or :memory:");
  }
  return Object.assign(new URL(url), { password: '', search: '' }).href;
}

// A connection that tried several addresses fails with a code and no message.
const reasonFor = (error) => error.message || error.code;

/**
 * Runs `work(db, config)` on the database that the settings name, then closes it.
 * `config.DATABASE_URL` is always set.
 */
export async function withDatabase({ mustExist = false, defaultFile = DEFAULT_FILE }, work) {
  const config = readConfig(process.env);
  const url = (config.DATABASE_URL ??= defaultFile);
  const name = describe(url);
  if (mustExist && !isPostgresUrl(url) && !existsSync(url)) {
    throw new OperatorError(`There is no database at ${name}. Set DATABASE_URL to the one that you mean.`);
  }
  console.log(`Database: ${name}`);

  const db = await openDatabase(url).catch((error) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot open the database at ${name}: ${reasonFor(error)}`);
  });
  try {
    return await work(db, config);
  } catch (error) {
    if (!isDatabaseUnavailable(error)) throw error;
    throw new OperatorError(`The database at ${name} is unavailable: ${reasonFor(error)}`);
  } finally {
    await db.close();
  }
}
