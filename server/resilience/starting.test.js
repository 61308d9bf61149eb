import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { ON_SQLITE } from '../testing/databases.js';
import { assertOneLineFailure } from '../testing/terminal.js';
import { deploymentFor } from './support/deployment.js';
import { times } from './support/Rush.js';

const migrationsOf = (db) => db.read.selectFrom('kysely_migration').select('name').orderBy('name').execute();

test('servers that start together on an empty database migrate it once', async (t) => {
  const deployment = await deploymentFor(t);
  const servers = await times(4, () => deployment.serve());
  for (const { call } of servers) assert.equal((await call('GET', '/health')).status, 200);

  const startedAlone = await (await deploymentFor(t)).connect();
  const { db } = await deployment.connect();
  assert.deepEqual(await migrationsOf(db), await migrationsOf(startedAlone.db));
});

test('connections that open an empty database in the same instant all succeed', async (t) => {
  const deployment = await deploymentFor(t);
  const connections = await times(6, () => deployment.connect());
  await Promise.all(connections.map(({ addUser }) => addUser()));
  assert.equal((await connections[0].db.read.selectFrom('users').select('id').execute()).length, 6);
});

test('a database from a newer version is refused, and left as it was', async (t) => {
  const deployment = await deploymentFor(t);
  const { db } = await deployment.connect();
  // Renamed, so that this version would also think that it had a step of its own to apply.
  const { name } = (await migrationsOf(db)).at(-1);
  await db.write((tx) =>
    tx.updateTable('kysely_migration').set({ name: '999-later' }).where('name', '=', name).execute(),
  );
  const before = await migrationsOf(db);

  for (const args of [['serve'], ['grant-admin', 'admin@example.com']]) {
    assertOneLineFailure(await deployment.run(args), /newer version/);
  }
  assert.deepEqual(await migrationsOf(db), before);
  assert.deepEqual(await db.read.selectFrom('users').select('id').execute(), []);
});

test('a file that is not a database is refused in one line, and left as it was', ON_SQLITE, async (t) => {
  const { url, run } = await deploymentFor(t);
  writeFileSync(url, 'A shopping list');
  assertOneLineFailure(await run(['serve']), /not a database/);
  assert.equal(readFileSync(url, 'utf8'), 'A shopping list');
});
