import assert from 'node:assert/strict';
import { once } from 'node:events';
import { renameSync, statSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { ON_POSTGRES, ON_SQLITE, POSTGRES_URL } from '../testing/databases.js';
import { temporaryFolder } from '../testing/folders.js';
import { openDatabase } from './database.js';
import { locking } from './engines.js';
import { isDatabaseUnavailable } from './faults.js';
import { openPostgres } from './postgres.js';
import { addFact, databaseFor, factsIn } from './testing/facts.js';

/** Takes SQLite's write lock as an import in another process does. Returns what releases it. */
function holdWriteLock(path) {
  const other = new Sqlite(path).exec('begin immediate');
  return () => other.close();
}

test('a write that throws leaves nothing behind', async (t) => {
  const { db } = await databaseFor(t);
  const failing = db.write(async (tx) => {
    await addFact(tx, 'half done');
    throw new Error('No');
  });
  await assert.rejects(failing, /No/);
  assert.deepEqual(await factsIn(db), []);
});

test('of writes that arrive together, those that throw are undone and the rest are kept', async (t) => {
  const { db } = await databaseFor(t);
  const outcomes = await Promise.allSettled(
    ['bad first', 'a', 'bad between', 'b', 'a', 'c', 'bad last'].map((name) =>
      db.write(async (tx) => {
        await addFact(tx, name);
        if (name.startsWith('bad')) throw new Error('No');
        return name;
      }),
    ),
  );
  assert.deepEqual(outcomes.flatMap(({ value }) => value ?? []).sort(), ['a', 'b', 'c']);
  assert.deepEqual(await factsIn(db), ['a', 'b', 'c']);
});

test('no write of a group is acknowledged if its commit fails', ON_SQLITE, async (t) => {
  const { db } = await databaseFor(t);
  t.mock.method(performance, 'now', () => 0);
  const failAtCommit = async (tx) => {
    await sql`pragma defer_foreign_keys = on`.execute(tx);
    await tx.insertInto('sessions').values({ tokenHash: '', userId: 'nobody', lastUsedAt: 0 }).execute();
  };
  const writes = [(tx) => addFact(tx, 'a'), failAtCommit, (tx) => addFact(tx, 'b')];
  await Promise.all(writes.map((work) => assert.rejects(db.write(work), /FOREIGN KEY/)));
  await db.write((tx) => addFact(tx, 'later'));
  assert.deepEqual(await factsIn(db), ['later']);
});

test('reads go on during a write, and see none of it', async (t) => {
  const { db } = await databaseFor(t);
  const seen = await db.write((tx) => addFact(tx, 'new').then(() => factsIn(db)));
  assert.deepEqual([seen, await factsIn(db)], [[], ['new']]);
});

test(
  'a SQLite file is synced at each commit, in a folder that only its owner can open',
  ON_SQLITE,
  async () => {
    const path = join(temporaryFolder(), 'data', 'new.sqlite');
    const db = await openDatabase(path);
    const { rows } = await db.write((tx) =>
      sql`select * from pragma_synchronous, pragma_journal_mode`.execute(tx),
    );
    await db.close();
    assert.deepEqual(rows, [{ synchronous: 2, journal_mode: 'wal' }]);
    if (process.platform !== 'win32') assert.equal(statSync(dirname(path)).mode & 0o777, 0o700);
  },
);

test("writes wait for another process's lock, while reading and opening go on", ON_SQLITE, async (t) => {
  const { db, url } = await databaseFor(t);
  const release = holdWriteLock(url);
  const writes = ['a', 'b', 'c'].map((name) => db.write((tx) => addFact(tx, name)));
  await nextTurn();
  assert.deepEqual(await factsIn(db), []);
  await (await openDatabase(url)).close();

  release();
  await Promise.all(writes);
  assert.deepEqual(await factsIn(db), ['a', 'b', 'c']);
});

test('a write gives up on a lock that is held too long', ON_SQLITE, async (t) => {
  const { db, url } = await databaseFor(t);
  t.after(holdWriteLock(url));
  let elapsed = 0;
  t.mock.method(performance, 'now', () => (elapsed += 1000));
  await assert.rejects(
    db.write((tx) => addFact(tx, 'late')),
    isDatabaseUnavailable,
  );
});

test(
  'a SQLite file that is moved away accepts nothing until it is back',
  { skip: ON_SQLITE.skip || process.platform === 'win32' },
  async (t) => {
    const { db, url } = await databaseFor(t);
    renameSync(url, `${url}.moved`);
    await assert.rejects(
      db.write((tx) => addFact(tx, 'lost')),
      isDatabaseUnavailable,
    );
    renameSync(`${url}.moved`, url);
    await db.write((tx) => addFact(tx, 'kept'));
    assert.deepEqual(await factsIn(db), ['kept']);
  },
);

test('a write that loses a deadlock runs again', ON_POSTGRES, async (t) => {
  const { db } = await databaseFor(t);
  await db.write((tx) => addFact(tx, 'a').then(() => addFact(tx, 'b')));
  const locks = new EventTarget();
  const bothHoldOne = Promise.all([once(locks, 'a'), once(locks, 'b')]);
  let attempts = 0;
  const lockInOrder = (...names) =>
    db.write(async (tx) => {
      attempts += 1;
      for (const name of names) {
        await locking(tx, tx.selectFrom('facts').selectAll().where('name', '=', name), 'facts').execute();
        locks.dispatchEvent(new Event(name));
        await bothHoldOne;
      }
    });
  await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]);
  assert.ok(attempts > 2);
});

test(
  'a PostgreSQL that falls silent counts as unavailable, and is used again later',
  ON_POSTGRES,
  async (t) => {
    const { hostname, port } = new URL(POSTGRES_URL);
    const links = [];
    const relay = createServer((client) => {
      const database = connect(port || 5432, hostname);
      client.pipe(database).pipe(client);
      links.push(client, database);
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    const url = Object.assign(new URL(POSTGRES_URL), { host: `127.0.0.1:${relay.address().port}` });
    const { reader } = openPostgres(url.href, { silenceLimitMs: 2000 });
    t.after(async () => {
      await reader.destroy();
      links.forEach((link) => link.destroy());
      relay.close();
    });
    const ask = async () => (await sql`select 1 as one`.execute(reader)).rows;

    await ask();
    links.forEach((link) => link.unpipe());
    await assert.rejects(ask(), isDatabaseUnavailable);
    assert.deepEqual(await ask(), [{ one: 1 }]);
  },
);
