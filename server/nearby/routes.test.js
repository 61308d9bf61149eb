import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetPoint } from '../../rules/geo.js';
import { walkRadiusMetres } from '../../rules/walk.js';
import { MODA } from '../testing/seeds.js';
import { serverFor } from '../testing/testServer.js';
import { offersReplySchema, pinsReplySchema } from './replies.js';
import { replaceCatalogue } from './testing/catalogues.js';

const VIEW = { bbox: '29,40.9,29.1,41.1', near: `${MODA.lat},${MODA.lon}`, zoom: '12' };

const north = (metres, fields) => ({ ...offsetPoint(MODA, { north: metres }), ...fields });

async function mapWith(t, cafes, options) {
  const server = await serverFor(t, options);
  await replaceCatalogue(server.db, cafes);
  const ask = (path, query) => server.call('GET', path, { query: { ...VIEW, ...query } });
  const listed = async (query) => (await ask('/offers', query)).body.offers.map(({ id }) => id);
  return { ...server, ask, listed };
}

test('the replies are what their schemas say', async (t) => {
  const { ask } = await mapWith(t, [north(0), north(10), north(5000)]);
  const [offers, pins] = [(await ask('/offers')).body, (await ask('/pins')).body];
  assert.deepEqual(offersReplySchema.parse(offers), offers);
  assert.deepEqual(pinsReplySchema.parse(pins), pins);
  assert.deepEqual([offers.offers.length, pins.pins.length], [3, 2]);
});

test('a filter comes before the cut at 100, and pins count past it', async (t) => {
  const coffees = Array.from({ length: 120 }, (_, index) => north(index));
  const { ask, listed } = await mapWith(t, [...coffees, north(900, { offers: [{ category: 'dessert' }] })]);
  assert.equal((await listed()).length, 100);
  assert.deepEqual(await listed({ category: 'dessert' }), ['c120-0']);
  assert.equal((await ask('/pins')).body.total, 121);
});

test('a millimetre decides the order, and whether a café is within the walk', async (t) => {
  const edge = walkRadiusMetres(5);
  const { listed } = await mapWith(t, [north(edge + 0.001), north(edge - 0.001), north(edge - 0.002)]);
  assert.deepEqual(await listed(), ['c2-0', 'c1-0', 'c0-0']);
  assert.deepEqual(await listed({ maxWalk: '5' }), ['c2-0', 'c1-0']);
});

test('empty values are no filter, and spaces and letter case do not matter', async (t) => {
  const { listed } = await mapWith(t, [north(0), north(9, { offers: [{ category: 'dessert' }] })]);
  const empty = { category: '', payment: ' ', openNow: '', maxWalk: '', limit: '', q: ' ?! ' };
  assert.deepEqual(await listed(empty), ['c0-0', 'c1-0']);
  const untidy = { bbox: ' 29, 40.9, 29.1, 41.1 ', category: ' DESSERT', payment: 'Cash', openNow: 'False' };
  assert.deepEqual(await listed(untidy), ['c1-0']);
});

test('longitudes past 180 wrap round', async (t) => {
  const { listed } = await mapWith(t, [north(0), { lat: 0, lon: -175 }]);
  assert.deepEqual(await listed({ bbox: '170,-90,190,90' }), ['c1-0']);
  assert.deepEqual(await listed({ bbox: '-200,-90,200,90' }), ['c0-0', 'c1-0']);
});

test('a bad value is refused by name', async (t) => {
  const { ask, call } = await mapWith(t, []);
  const bad = {
    bbox: ['', '1,2,3', '1,2,3,4,5', '1,,3,4', '1,4,3,2', '1,2,3,91', '0x1,2,3,4', '1,2,1e999,4'],
    near: ['41', '91,0', '0,181', '40,98,29,02', 'NaN,0'],
    zoom: ['', '-1', '25', 'far'],
    limit: ['0', '101', '1.5', 'ten'],
    category: ['tea', ['coffee', 'dessert']],
    payment: ['gold'],
    openNow: ['maybe'],
    maxWalk: ['0', '-5', '1441'],
    q: ['a'.repeat(101)],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      const { status, body } = await ask(name === 'zoom' ? '/pins' : '/offers', { [name]: value });
      assert.deepEqual([status, Object.keys(body.fields ?? {})], [400, [name]], `${name}=${value}`);
    }
  }
  assert.deepEqual(Object.keys((await call('GET', '/offers')).body.fields), ['bbox']);
});

test('a position is not logged, even when its request fails', async (t) => {
  let log = '';
  const logStream = { write: (line) => (log += line) };
  const { ask, clock } = await mapWith(t, [north(0)], { logStream });
  const near = '40.123456,29.654321';
  assert.equal((await ask('/offers', { near })).status, 200);
  assert.equal((await ask('/pins', { near, zoom: 'far' })).status, 400);
  const broken = t.mock.method(clock, 'now', () => NaN);
  assert.equal((await ask('/offers', { near })).status, 500);
  broken.mock.restore();
  assert.match(log, /GET \/offers/);
  assert.doesNotMatch(log, /123456|654321/);
});
