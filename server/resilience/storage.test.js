import assert from 'node:assert/strict';
import { renameSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { ON_POSTGRES, ON_SQLITE } from '../testing/databases.js';
import { ON_POSIX } from '../testing/terminal.js';
import { serverFor } from '../testing/testServer.js';
import { UNLIMITED_RATE, deploymentFor } from './support/deployment.js';
import { Rush, assertKept } from './support/Rush.js';

const ON_POSIX_SQLITE = { skip: ON_POSIX.skip || ON_SQLITE.skip };
const MAP = '/offers?bbox=29,40,30,41';

function assertUnavailable(replies) {
  assert.ok(replies.length > 0);
  for (const { status, body } of replies) assert.deepEqual([status, body.error], [503, 'unavailable']);
}

async function assertWorksAgain(rush, server, db) {
  const running = rush.run(server);
  await rush.progress(20);
  rush.stop();
  assert.deepEqual(await running, []);
  await assertKept(db, rush.acknowledged);
}

const execute = (db, statement) => db.write((tx) => sql.raw(statement).execute(tx));

test(
  'when its files cannot grow, writes get 503, the map stays and nothing is lost',
  ON_POSIX_SQLITE,
  async (t) => {
    const deployment = await deploymentFor(t);
    const seeds = await deployment.connect();
    const rush = await Rush.prepare(seeds);
    await seeds.db.close();

    const cramped = await deployment.serve({ maxFileBytes: 2 * 1024 * 1024 });
    assertUnavailable(await rush.run(cramped));
    assert.ok(rush.acknowledged.length > 0);
    assert.equal((await cramped.call('GET', MAP)).body.offers.length, rush.offers.length);
    await cramped.stop('SIGKILL');

    await assertWorksAgain(rush, await deployment.serve(), (await deployment.connect()).db);
  },
);

test('a full SQLite database gives 503, and works again once there is room', ON_SQLITE, async (t) => {
  const server = await serverFor(t, { env: UNLIMITED_RATE, logStream: { write() {} } });
  const rush = await Rush.prepare(server);

  // SQLite raises the same error at this limit as on a full disk. It cannot be set below the present size.
  await execute(server.db, 'pragma max_page_count = 1');
  assertUnavailable(await rush.run(server));
  await execute(server.db, 'pragma max_page_count = 1000000');
  await assertWorksAgain(rush, server, server.db);
});

test("PostgreSQL's error for a full disk gives 503, and undoes the whole write", ON_POSTGRES, async (t) => {
  const server = await serverFor(t, { env: UNLIMITED_RATE, logStream: { write() {} } });
  const rush = await Rush.prepare(server);

  // A change row is the last thing that a claim writes.
  await execute(
    server.db,
    `create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end';
     create trigger disk_is_full before insert on changes execute function refuse()`,
  );
  assertUnavailable(await rush.run(server));
  assert.deepEqual(await server.db.read.selectFrom('codes').select('id').execute(), []);
  await execute(server.db, 'drop trigger disk_is_full on changes');
  await assertWorksAgain(rush, server, server.db);
});

test('a SQLite file that goes missing gives 503 until it is back', ON_POSIX_SQLITE, async (t) => {
  const deployment = await deploymentFor(t);
  const seeds = await deployment.connect();
  const rush = await Rush.prepare(seeds);
  const server = await deployment.serve();
  const running = rush.run(server);
  await rush.progress(20);

  renameSync(deployment.url, `${deployment.url}.moved`);
  assertUnavailable([...(await running), await server.call('GET', '/health')]);
  renameSync(`${deployment.url}.moved`, deployment.url);
  await assertWorksAgain(rush, server, seeds.db);
});
