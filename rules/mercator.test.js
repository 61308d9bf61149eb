import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { latToY, lonToX, worldPoints, xToLon, yToLat } from './mercator.js';
import { holds, pointsWithin } from './testing/properties.js';

test('İstanbul is on the tile that web maps give it', () => {
  const tileOf = (share) => Math.floor((share * worldPoints(10)) / 256);
  assert.deepEqual([tileOf(lonToX(28.98)), tileOf(latToY(41.01))], [594, 383]);
});

test('a place comes back from the square as it went in', () => {
  holds(pointsWithin(85), ({ lat, lon }) => {
    assert.ok(Math.abs(yToLat(latToY(lat)) - lat) < 1e-9);
    assert.ok(Math.abs(xToLon(lonToX(lon)) - lon) < 1e-9);
  });
});

test('further north is never further down, and the poles stay on the square', () => {
  holds(fc.integer({ min: -90, max: 89 }), (lat) => {
    const [lower, upper] = [latToY(lat), latToY(lat + 1)];
    assert.ok(-1e-9 < upper && upper <= lower && lower < 1 + 1e-9);
  });
});
