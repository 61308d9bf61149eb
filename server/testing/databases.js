import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import pg from 'pg';
import { temporaryFolder } from './folders.js';

/** With this set to a PostgreSQL server, each test gets a database of its own there. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Resolves to { url, drop } for an empty database: on PostgreSQL if there is one, else at `sqlitePath`. */
export async function createTestDatabase(sqlitePath = ':memory:') {
  if (!POSTGRES_URL) return { url: sqlitePath, drop: async () => {} };
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

/** A path for a SQLite database that does not exist yet. */
export const temporaryDatabaseFile = () => join(temporaryFolder(), 'test.sqlite');

/** Options for a node:test case that means something on one engine only. */
export const ON_POSTGRES = { skip: !POSTGRES_URL && 'needs TEST_POSTGRES_URL' };
export const ON_SQLITE = { skip: Boolean(POSTGRES_URL) && 'runs on SQLite' };
