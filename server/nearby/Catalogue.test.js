import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WORLD_BOX } from '../../rules/geo.js';
import { eventually } from '../testing/waiting.js';
import { createTestServer, NOON, serverFor } from '../testing/testServer.js';
import { SMALL_CATALOGUE } from './Catalogue.js';
import { expectedOffers, readEverything } from './testing/bruteForce.js';
import { replaceCatalogue, toQueryText, totalOn } from './testing/catalogues.js';

const cafesInARow = (count, fields) =>
  Array.from({ length: count }, (_, index) => ({ lat: 41, lon: 29 + index / 1000, ...fields?.(index) }));

test('the map answers during a large reload, which drops the cafés that are gone', async (t) => {
  const server = await serverFor(t);
  const gone = { id: 'gone', offers: [{}, {}] };
  await replaceCatalogue(server.db, [gone]);
  assert.equal(await totalOn(server), 2);

  const count = 6 * SMALL_CATALOGUE;
  await replaceCatalogue(
    server.db,
    cafesInARow(count, (index) => ({ name: index === 7 ? 'Tek' : 'Martı' })),
  );
  const meanwhile = await totalOn(server);
  assert.ok(meanwhile >= SMALL_CATALOGUE && meanwhile < count, `${meanwhile} offers`);
  await eventually(async () => (await totalOn(server)) === count);

  // With this many cafés, "martı" and "latte" are common words and "tek" is a rare one.
  const everything = await readEverything(server.db);
  for (const q of ['mar', 'latte tek', 'marti tek']) {
    const query = { bbox: WORLD_BOX, near: { lat: 41, lon: 30 }, q };
    const { body } = await server.call('GET', '/offers', { query: toQueryText(query) });
    assert.deepEqual(body, expectedOffers(everything, query, NOON));
  }
});

test('a server closes cleanly in the middle of a reload', async () => {
  const server = await createTestServer();
  await replaceCatalogue(server.db, cafesInARow(4 * SMALL_CATALOGUE));
  await totalOn(server);
  await assert.doesNotReject(server.close());
});

test('the map answers while something due cannot be applied, and other routes do not', async (t) => {
  const server = await serverFor(t, { logStream: { write() {} } });
  server.app.context.timekeeper.addJob({
    nextDueAt: async () => NOON + 1,
    apply: () => Promise.reject(Object.assign(new Error('The disk is full'), { code: 'SQLITE_FULL' })),
  });
  await replaceCatalogue(server.db, cafesInARow(3));
  await server.app.ready();
  server.clock.advance(1);
  assert.equal(await totalOn(server), 3);
  assert.equal((await server.call('GET', '/cafes/c0')).status, 503);
});
