import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR } from '../../../rules/time.js';
import { toPublicCafe } from '../../cafes/rows.js';
import { NOON } from '../../testing/testServer.js';
import { findNearest } from '../nearest.js';
import { findPins } from '../pins.js';
import { offersBody, pinsBody } from '../replies.js';
import { cafes, lattices, many, offers, queries, SEED } from '../testing/arbitraries.js';
import { checkPins, expectedOffers } from '../testing/bruteForce.js';
import { cafeRow, offerRow } from '../testing/catalogues.js';
import { CafeIndex } from './CafeIndex.js';

// The routes' own tests hold too few cafés to split many leaves. Small leaves make a deep tree of the same few.

const CAFE_COUNT = 60;

/** An index, and beside it the rows that it was given. */
class World {
  now = NOON;
  #cafes = new Map();

  constructor(leafSize) {
    this.index = new CafeIndex(leafSize);
  }

  putCafe(id, fields) {
    const row = cafeRow({ ...fields, id, status: 'active' });
    const rows = fields.offers.map((offer, place) => offerRow({ ...offer, id: `${id}-${place}` }, id));
    this.#put(row, rows);
  }

  /** Puts the café as it was, with only its first offers. */
  keepOffers(id, count) {
    const held = this.#cafes.get(id);
    if (held) this.#put(held.row, held.rows.slice(0, count));
  }

  #put(row, rows) {
    this.#cafes.set(row.id, { row, cafe: toPublicCafe(row), rows });
    this.index.putCafe(row, rows);
  }

  removeCafe(id) {
    this.#cafes.delete(id);
    this.index.removeCafe(id);
  }

  editFirstOffer(id, change) {
    const rows = this.#cafes.get(id)?.rows;
    if (!rows?.length) return;
    rows[0] = { ...rows[0], ...change };
    this.index.putOffers(id, [rows[0]]);
  }

  /** Returns how many offers were listed. */
  check(query) {
    const { index, now } = this;
    const everything = [...this.#cafes.values()].flatMap(({ cafe, rows }) =>
      rows.map((offer) => ({ offer, cafe })),
    );
    const reply = JSON.parse(offersBody(findNearest(index, query, now), now, Buffer.alloc));
    assert.deepEqual(reply, expectedOffers(everything, query, now));
    checkPins(JSON.parse(pinsBody(findPins(index, query, now), now)), everything, query, now);
    return reply.offers.length;
  }
}

const ids = fc.nat(CAFE_COUNT - 1).map((index) => `c${index}`);

const edits = fc.oneof(
  // Some change the length of the JSON, and some leave it.
  fc.record({ totalUses: fc.constantFrom(5, 10, 14), usesClaimed: fc.nat(5) }),
  fc.record({ title: fc.constantFrom('Latte', 'Kekik') }),
  fc.record({ status: fc.constantFrom('live', 'paused') }),
  offers.map(({ startsAt }) => ({ startsAt })),
  offers.map(({ endsAt }) => ({ endsAt })),
  offers,
);

const events = (lattice) =>
  fc.oneof(
    fc.tuple(ids, cafes(lattice)).map((values) => (world) => world.putCafe(...values)),
    ids.map((id) => (world) => world.removeCafe(id)),
    fc.tuple(ids, fc.nat(3)).map((values) => (world) => world.keepOffers(...values)),
    fc.constantFrom(1, HOUR, -HOUR, DAY).map((millis) => (world) => (world.now += millis)),
    {
      arbitrary: fc.tuple(ids, edits).map((values) => (world) => world.editFirstOffer(...values)),
      weight: 6,
    },
  );

test('a tree of any depth equals brute force, through edits and time', () => {
  const histories = lattices.chain((lattice) =>
    fc.tuple(
      fc.constantFrom(1, 3, 20),
      many(cafes(lattice), CAFE_COUNT),
      many(queries(lattice), 6),
      many(many(events(lattice), 8), 5),
    ),
  );
  let listed = 0;
  fc.assert(
    fc.property(histories, ([leafSize, catalogue, list, rounds]) => {
      const world = new World(leafSize);
      catalogue.forEach((cafe, index) => world.putCafe(`c${index}`, cafe));
      for (const round of rounds) {
        for (const happen of round) happen(world);
        for (const query of list) listed += world.check(query);
      }
    }),
    { seed: SEED, numRuns: 60, endOnFailure: true },
  );
  assert.ok(listed > 5000, `the queries listed only ${listed} offers`);
});
