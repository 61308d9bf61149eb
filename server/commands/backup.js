import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { isPostgresUrl } from '../db/postgres.js';
import { OperatorError } from '../OperatorError.js';
import { withDatabase } from './support/withDatabase.js';

const OWNER_ONLY = 0o600;

/** The copy gets its name only when it is whole, so that a failed backup is never taken for a good one. */
async function writeCopy(db, path) {
  const unfinished = `${path}.${process.pid}.unfinished`;
  try {
    writeFileSync(unfinished, '', { mode: OWNER_ONLY });
    // One read transaction. SQLite's page-by-page backup would start again at each write of the server's.
    await sql`vacuum into ${unfinished}`.execute(db.read);
    renameSync(unfinished, path);
  } catch (error) {
    if (existsSync(unfinished)) rmSync(unfinished);
    const reason = error.code === 'ENOENT' ? 'its folder does not exist' : error.message;
    throw new OperatorError(`Cannot write ${path}: ${reason}`);
  }
}

async function backUp(file) {
  const path = resolve(file);
  if (isPostgresUrl(readConfig(process.env).DATABASE_URL)) {
    throw new OperatorError('backup copies SQLite files only. For PostgreSQL, use pg_dump.');
  }
  await withDatabase({ mustExist: true }, async (db) => {
    if (existsSync(path)) throw new OperatorError(`${path} exists already. Choose a new name.`);
    await writeCopy(db, path);
  });
  console.log(`Backed up to ${path}`);
}

export default (program) =>
  program
    .command('backup')
    .description('write a consistent copy of a running SQLite database')
    .argument('<file>', 'a file that does not exist yet')
    .action(backUp);
