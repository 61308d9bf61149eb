import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { latToY, lonToX, worldPoints, xToLon, yToLat } from '../../rules/mercator.js';
import { seededRandom } from '../demo/random.js';
import { MODA } from '../testing/seeds.js';
import { serverFor } from '../testing/testServer.js';
import { eventually } from '../testing/waiting.js';
import { pointsApart } from './testing/bruteForce.js';
import { replaceCatalogue, totalOn } from './testing/catalogues.js';

/** The place that is this many screen points right of Moda and below it. */
const onScreen = (zoom, right, down) => ({
  lon: xToLon(lonToX(MODA.lon) + right / worldPoints(zoom)),
  lat: yToLat(latToY(MODA.lat) + down / worldPoints(zoom)),
});

async function pinsAround({ call }, zoom, right, down, reach) {
  const southWest = onScreen(zoom, right - reach, down + reach);
  const northEast = onScreen(zoom, right + reach, down - reach);
  const bbox = [southWest.lon, southWest.lat, northEast.lon, northEast.lat].join();
  return (await call('GET', '/pins', { query: { bbox, zoom } })).body.pins;
}

test('a small pan leaves the clusters away from the edges as they were', async (t) => {
  const server = await serverFor(t);
  const random = seededRandom(1);
  const zoom = 14.3;
  const spread = () => random.between(-300, 300) + random.between(-300, 300);
  const cafes = Array.from({ length: 900 }, () => onScreen(zoom, spread(), spread()));
  await replaceCatalogue(server.db, cafes);
  await eventually(async () => (await totalOn(server)) === cafes.length);
  const before = await pinsAround(server, zoom, 0, 0, 300);
  const inner = before.filter((pin) => pointsApart(pin, MODA, zoom) < 170);
  assert.ok(inner.filter(({ cafeCount }) => cafeCount > 1).length > 10);

  let changed = 0;
  for (let pan = 0; pan < 20; pan += 1) {
    const after = await pinsAround(server, zoom, random.between(-30, 30), random.between(-30, 30), 300);
    changed += inner.filter((pin) => !after.some((other) => isDeepStrictEqual(pin, other))).length;
  }
  assert.equal(changed, 0);
});

test('cafés 61 points apart keep their own pins at any zoom', async (t) => {
  const server = await serverFor(t);
  for (const zoom of [4, 12.39, 12.4, 16.7, 22]) {
    const diagonal = Array.from({ length: 12 }, (_, step) => onScreen(zoom, step * 43.2, step * 43.2));
    await replaceCatalogue(server.db, diagonal);
    assert.equal((await pinsAround(server, zoom, 240, 240, 300)).length, diagonal.length);
  }
});

test("a cluster's bounds list its cafés, across the antimeridian too", async (t) => {
  const { db, call } = await serverFor(t);
  await replaceCatalogue(db, [
    { lat: -16.8, lon: 179.999 },
    { lat: -16.801, lon: -179.999 },
  ]);
  const [{ bounds }] = (await call('GET', '/pins?bbox=179,-17,-179,-16&zoom=8')).body.pins;
  assert.deepEqual(bounds, [179.999, -16.801, -179.999, -16.8]);
  assert.equal((await call('GET', `/offers?bbox=${bounds}`)).body.cafes.length, 2);
});
