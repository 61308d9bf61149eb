import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { newCafeRow } from '../cafes/rows.js';
import { recordChange } from '../live/changes.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { cafeFields, cafes, lattices, many, offers, queries, SEED } from './testing/arbitraries.js';
import { checkPins, expectedOffers, readEverything } from './testing/bruteForce.js';
import { insertCafes, offerRow, replaceCatalogue, toQueryText } from './testing/catalogues.js';

/** Resolves to how many offers the queries listed. */
async function checkQueries({ call, db, clock }, list) {
  const everything = await readEverything(db);
  let listed = 0;
  for (const query of list) {
    const ask = async (path) => (await call('GET', path, { query: toQueryText(query) })).body;
    const reply = await ask('/offers');
    assert.deepEqual(reply, expectedOffers(everything, query, clock.now()));
    checkPins(await ask('/pins'), everything, query, clock.now());
    listed += reply.offers.length;
  }
  return listed;
}

test('/offers and /pins equal brute force', async (t) => {
  const server = await serverFor(t);
  const worlds = lattices.chain((lattice) =>
    fc.tuple(many(cafes(lattice), 0, 190), many(queries(lattice), 25)),
  );
  let listed = 0;
  await fc.assert(
    fc.asyncProperty(worlds, async ([catalogue, list]) => {
      await replaceCatalogue(server.db, catalogue);
      listed += await checkQueries(server, list);
    }),
    { seed: SEED, numRuns: 40, endOnFailure: true },
  );
  assert.ok(listed > 5000, `the queries listed only ${listed} offers`);
});

const FIRST_CAFES = 40;
const cafeIds = fc.nat(FIRST_CAFES - 1).map((index) => `c${index}`);

const write = (kind, subject, change) => (server) =>
  server.db.write(async (tx) => {
    await change(tx);
    await recordChange(tx, kind, subject);
  });

const upsertOffer = ([cafeId, index, fields]) => {
  const row = offerRow({ id: `${cafeId}-${index}`, ...fields }, cafeId);
  return write('offer', row.id, (tx) =>
    tx
      .insertInto('offers')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute(),
  );
};

const editCafe = ([id, fields]) => {
  const { lat, lon, name, paymentOptions, hours, status } = newCafeRow(fields);
  return write('cafe', id, (tx) =>
    tx
      .updateTable('cafes')
      .set({ lat, lon, name, paymentOptions, hours, status })
      .where('id', '=', id)
      .execute(),
  );
};

const pauseOffers = (id) =>
  write('cafe', id, (tx) =>
    tx.updateTable('offers').set({ status: 'paused' }).where('cafeId', '=', id).execute(),
  );

const addCafe = ([id, cafe]) => write('cafe', id, (tx) => insertCafes(tx, [{ ...cafe, id }]));

const jumps = fc.tuple(fc.constantFrom(1, 30 * MINUTE, HOUR, 2 * HOUR, DAY), fc.constantFrom(1, 1, -1)).map(
  ([millis, direction]) =>
    (server) =>
      server.clock.advance(millis * direction),
);

const events = (lattice) =>
  fc.oneof(
    fc.tuple(cafeIds, fc.nat(5), offers).map(upsertOffer),
    fc.tuple(cafeIds, cafeFields(lattice)).map(editCafe),
    fc.tuple(fc.noBias(fc.uuid()), cafes(lattice)).map(addCafe),
    cafeIds.map(pauseOffers),
    { arbitrary: jumps, weight: 2 },
  );

test('they stay equal through writes, and jumps of the clock either way', async (t) => {
  const server = await serverFor(t);
  const histories = lattices.chain((lattice) =>
    fc.tuple(
      many(cafes(lattice), FIRST_CAFES),
      many(queries(lattice), 4),
      many(many(events(lattice), 1, 4), 10),
    ),
  );
  let listed = 0;
  await fc.assert(
    fc.asyncProperty(histories, async ([catalogue, list, rounds]) => {
      server.clock.advance(NOON - server.clock.now());
      await replaceCatalogue(server.db, catalogue);
      for (const round of rounds) {
        for (const happen of round) await happen(server);
        // The same queries each time, so that any sum kept from an earlier round would show.
        listed += await checkQueries(server, list);
      }
    }),
    { seed: SEED, numRuns: 20, endOnFailure: true },
  );
  assert.ok(listed > 2000, `the queries listed only ${listed} offers`);
});
