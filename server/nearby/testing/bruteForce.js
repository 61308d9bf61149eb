import assert from 'node:assert/strict';
import { passesFilters } from '../../../rules/filters.js';
import { boxCentre, boxContains, boxWidthDegrees, distanceMetres } from '../../../rules/geo.js';
import { latToY, lonToX, worldPoints } from '../../../rules/mercator.js';
import { CATEGORIES, compareNearest, isVisible, LIST_LIMIT } from '../../../rules/offers.js';
import { toIso } from '../../../rules/time.js';
import { toPublicCafe } from '../../cafes/rows.js';
import { toPublicOffer } from '../../offers/rows.js';

// What the two routes must answer, worked out from the database's rows and rules/ alone.

export async function readEverything(db) {
  const cafes = await db.read.selectFrom('cafes').selectAll().execute();
  const offers = await db.read.selectFrom('offers').selectAll().execute();
  const cafesById = new Map(cafes.map((row) => [row.id, toPublicCafe(row)]));
  return offers.map((offer) => ({ offer, cafe: cafesById.get(offer.cafeId) }));
}

function matching(everything, query, now) {
  const near = query.near ?? boxCentre(query.bbox);
  return everything
    .filter(({ offer, cafe }) => isVisible(offer, cafe, now) && boxContains(query.bbox, cafe))
    .map((entry) => ({ ...entry, metres: distanceMetres(near, entry.cafe) }))
    .filter((entry) => passesFilters(entry, query, now));
}

const cafesOf = (entries) => [...new Set(entries.map(({ cafe }) => cafe))];

export function expectedOffers(everything, query, now) {
  const nearest = matching(everything, query, now)
    .sort(compareNearest)
    .slice(0, query.limit ?? LIST_LIMIT);
  return {
    offers: nearest.map(({ offer }) => toPublicOffer(offer, now)),
    cafes: cafesOf(nearest),
    now: toIso(now),
  };
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const byCategory = (count) => Object.fromEntries(CATEGORIES.map((name) => [name, count(name)]));

const countsOf = (entries) =>
  byCategory((name) => entries.filter(({ offer }) => offer.category === name).length);

export function pointsApart(a, b, zoom) {
  const across = Math.abs(lonToX(a.lon) - lonToX(b.lon));
  return Math.hypot(Math.min(across, 1 - across), latToY(a.lat) - latToY(b.lat)) * worldPoints(zoom);
}

function shownZoom({ bbox, zoom }) {
  const side = Math.max(boxWidthDegrees(bbox) / 360, latToY(bbox[1]) - latToY(bbox[3]));
  return Math.min(zoom, Math.log2(2048 / (side * worldPoints(0))));
}

function checkCafePin(pin, entries) {
  const own = entries.filter(({ cafe }) => cafe.id === pin.cafeId);
  const [{ cafe, offer }] = own;
  assert.deepEqual(pin, {
    id: cafe.id,
    lat: cafe.lat,
    lon: cafe.lon,
    offerCount: own.length,
    cafeCount: 1,
    counts: countsOf(own),
    cafeId: cafe.id,
    ...(own.length === 1 && { offerId: offer.id }),
  });
}

function checkClusters(clusters, cafes, zoom) {
  for (const { bounds, cafeCount, cafeId, offerId, ...pin } of clusters) {
    assert.deepEqual([cafeId, offerId], [undefined, undefined]);
    const inside = cafes.filter((cafe) => boxContains(bounds, cafe));
    assert.ok(inside.length >= cafeCount, 'the bounds hold every café of the cluster');
    assert.ok(
      inside.every((cafe) => pointsApart(cafe, pin, zoom) < 300),
      'the bounds are tight',
    );
  }
  for (const cafe of cafes) assert.ok(clusters.some(({ bounds }) => boxContains(bounds, cafe)));
}

/** Pins can be placed in many right ways, so this checks each promise that the route makes. */
export function checkPins({ pins, total, counts }, everything, query, now) {
  const entries = matching(everything, query, now);
  const cafes = cafesOf(entries);
  const zoom = shownZoom(query);

  assert.equal(total, entries.length);
  assert.deepEqual(counts, countsOf(matching(everything, { ...query, category: undefined }, now)));
  assert.deepEqual(
    byCategory((name) => sum(pins.map((pin) => pin.counts[name]))),
    countsOf(entries),
  );
  assert.equal(sum(pins.map((pin) => pin.cafeCount)), cafes.length);
  assert.equal(new Set(pins.map(({ id }) => id)).size, pins.length);

  pins.forEach((pin, index) => {
    assert.equal(sum(Object.values(pin.counts)), pin.offerCount);
    if (pin.cafeCount === 1) checkCafePin(pin, entries);
    for (const other of pins.slice(0, index)) assert.ok(pointsApart(pin, other, zoom) >= 44, 'pins overlap');
  });
  for (const cafe of cafes) assert.ok(pins.some((pin) => pointsApart(pin, cafe, zoom) <= 200));
  checkClusters(
    pins.filter((pin) => pin.cafeCount > 1),
    cafes.filter(({ id }) => !pins.some((pin) => pin.cafeId === id)),
    zoom,
  );
}
