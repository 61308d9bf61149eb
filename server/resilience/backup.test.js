import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { ON_POSTGRES, ON_SQLITE, temporaryDatabaseFile } from '../testing/databases.js';
import { temporaryFolder } from '../testing/folders.js';
import { ON_POSIX, assertOneLineFailure } from '../testing/terminal.js';
import { deploymentFor } from './support/deployment.js';
import { Rush, assertKept } from './support/Rush.js';

describe('backup', ON_SQLITE, () => {
  test('taken under load, it restores whole', async (t) => {
    const deployment = await deploymentFor(t);
    const rush = await Rush.prepare(await deployment.connect());
    const running = rush.run(await deployment.serve());
    await rush.progress(100);

    const acknowledgedBefore = [...rush.acknowledged];
    const copy = temporaryDatabaseFile();
    const { status, stderr } = await deployment.run(['backup', copy]);
    assert.equal(status, 0, stderr);
    await rush.progress(1);
    rush.stop();
    assert.deepEqual(await running, []);
    assert.deepEqual(readdirSync(dirname(copy)), ['test.sqlite']);
    if (!ON_POSIX.skip) assert.equal(statSync(copy).mode & 0o777, 0o600);

    const restored = await deploymentFor(t, { url: copy });
    const { db } = await restored.connect();
    assert.deepEqual((await sql`pragma integrity_check`.execute(db.read)).rows, [{ integrity_check: 'ok' }]);
    await assertKept(db, acknowledgedBefore);
    const { call } = await restored.serve();
    assert.equal(
      (await call('GET', '/panel/offers', { as: rush.till })).body.offers.length,
      rush.offers.length,
    );
  });

  test('it replaces no file', async (t) => {
    const deployment = await deploymentFor(t);
    await deployment.connect();
    const earlier = temporaryDatabaseFile();
    writeFileSync(earlier, "Yesterday's");
    assertOneLineFailure(await deployment.run(['backup', earlier]), /exists already/);
    assert.equal(readFileSync(earlier, 'utf8'), "Yesterday's");
  });

  test('it names a missing database or folder, and creates neither', async (t) => {
    const deployment = await deploymentFor(t);
    assertOneLineFailure(await deployment.run(['backup', temporaryDatabaseFile()]), /no database/);
    assert.equal(existsSync(deployment.url), false);

    await deployment.connect();
    const lost = join(temporaryFolder(), 'nowhere', 'copy.sqlite');
    assertOneLineFailure(await deployment.run(['backup', lost]), /folder does not exist/);
  });

  test('one that runs out of room leaves no half copy', ON_POSIX, async (t) => {
    const deployment = await deploymentFor(t);
    await deployment.connect();
    const copy = temporaryDatabaseFile();
    assertOneLineFailure(
      await deployment.run(['backup', copy], {}, { maxFileBytes: 64 * 1024 }),
      /Cannot write/,
    );
    assert.deepEqual(readdirSync(dirname(copy)), []);
  });
});

test('backup points to pg_dump for PostgreSQL', ON_POSTGRES, async (t) => {
  const { run } = await deploymentFor(t);
  assertOneLineFailure(await run(['backup', temporaryDatabaseFile()]), /pg_dump/);
});
