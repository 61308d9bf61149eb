import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  boxCentre,
  boxContains,
  boxWidthDegrees,
  distanceMetres,
  EARTH_RADIUS_METRES,
  offsetPoint,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from './geo.js';
import { between, holds, pointsWithin } from './testing/properties.js';

function toVector({ lat, lon }) {
  const [up, round] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  return [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up)];
}

test('a degree of latitude is 111,195 m', () => {
  assert.equal(Math.round(distanceMetres({ lat: 40, lon: 29 }, { lat: 41, lon: 29 })), 111_195);
});

test('a distance is the arc over the straight line through the Earth', () => {
  holds(pointsWithin(90), pointsWithin(90), (a, b) => {
    const chord = Math.hypot(...toVector(a).map((part, axis) => part - toVector(b)[axis]));
    const arc = 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, chord / 2));
    assert.ok(Math.abs(distanceMetres(a, b) - arc) < 1);
  });
});

test('opposite points are half the world apart', () => {
  holds(pointsWithin(90), (point) => {
    const metres = distanceMetres(point, { lat: -point.lat, lon: point.lon + 180 });
    assert.ok(Math.abs(metres - Math.PI * EARTH_RADIUS_METRES) < 1);
  });
});

test('a wrapped longitude is in range, and is the same meridian', () => {
  holds(fc.integer({ min: -2000, max: 2000 }), (lon) => {
    assert.ok(Math.abs(wrapLongitude(lon)) <= 180);
    assert.equal(Math.abs(wrapLongitude(lon) - lon) % 360, 0);
  });
});

test('an offset within a city lands that far away, to a part in a thousand', () => {
  holds(pointsWithin(70), between(-3000, 3000), between(-3000, 3000), (point, north, east) => {
    const [moved, metres] = [offsetPoint(point, { north, east }), Math.hypot(north, east)];
    assert.ok(Math.abs(distanceMetres(point, moved) - metres) <= metres / 1000 + 1e-6);
    assert.equal(Math.sign(moved.lat - point.lat), Math.sign(north));
  });
});

test('a box holds its edges and what lies between them, across the antimeridian too', () => {
  const degrees = (min, max) => fc.integer({ min, max });
  holds(degrees(-179, 179), degrees(0, 358), degrees(0, 359), (west, width, eastward) => {
    const box = [west, 40, wrapLongitude(west + width), 42];
    const holdsAt = (lat, offset) => boxContains(box, { lat, lon: wrapLongitude(west + offset) });
    assert.equal(boxWidthDegrees(box), width);
    assert.equal(holdsAt(41, eastward), eastward <= width);
    assert.deepEqual(
      [holdsAt(40, 0), holdsAt(42, width), holdsAt(39.9, 0), holdsAt(42.1, 0)],
      [true, true, false, false],
    );
    assert.deepEqual(boxCentre(box), { lat: 41, lon: wrapLongitude(west + width / 2) });
  });
});
