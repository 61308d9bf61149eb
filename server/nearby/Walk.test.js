import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';
import { cafeRow, insertCafes } from './testing/catalogues.js';
import { CafeIndex } from './tree/CafeIndex.js';
import { PAGE_SIZE, Walk } from './Walk.js';

async function listedWalk(t, cafes, index = new CafeIndex()) {
  const { db } = await serverFor(t);
  await db.write((tx) => insertCafes(tx, cafes));
  const walk = new Walk(db.read.selectFrom('cafes'), index);
  while (!walk.isListed) await walk.listNextPage();
  return walk;
}

test('a walk over several pages gives each café once, with those that the index lacks first', async (t) => {
  const cafes = Array.from({ length: PAGE_SIZE + 1 }, (_, n) => ({ id: `c${n}`, lon: n / 100, offers: [] }));
  const index = new CafeIndex();
  index.putCafe(cafeRow(cafes[1000]), []);
  const walk = await listedWalk(t, cafes, index);
  const given = [];
  while (await walk.readNext(70, (ids) => given.push(...ids)));
  assert.deepEqual(given.toSorted(), cafes.map(({ id }) => id).sort());
  assert.equal(given.at(-1), 'c1000');
});

test('a batch that could not be read is given again', async (t) => {
  const walk = await listedWalk(t, [{ id: 'only' }]);
  await assert.rejects(walk.readNext(1, () => Promise.reject(new Error('The database is gone'))));
  const read = t.mock.fn();
  assert.equal(await walk.readNext(1, read), false);
  assert.deepEqual(read.mock.calls[0].arguments, [['only']]);
});
