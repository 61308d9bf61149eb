import { boxContains, distanceMetres } from '../../../rules/geo.js';
import { CATEGORIES } from '../../../rules/offers.js';
import { pointsApart } from './camera';
import { countByCategory } from './entries';

// Works the server's pins over on the phone, so that a filter shows on the map before any reply.

export const totalOf = (counts, category) =>
  category ? counts[category] : CATEGORIES.reduce((sum, each) => sum + counts[each], 0);

export function subtractCounts(counts, entries) {
  const gone = countByCategory(entries);
  return Object.fromEntries(
    CATEGORIES.map((category) => [category, Math.max(0, counts[category] - gone[category])]),
  );
}

const cafePin = ({ id, lat, lon }) => ({ id, cafeId: id, lat, lon });

/** The pin that stands for a café. Where clusters' bounds overlap, the nearest is the best guess. */
function pinFor(cafe, pins) {
  const own = pins.find((pin) => pin.cafeId === cafe.id);
  const clusters = pins.filter((pin) => pin.bounds && boxContains(pin.bounds, cafe));
  return (
    own ?? clusters.sort((a, b) => distanceMetres(a, cafe) - distanceMetres(b, cafe))[0] ?? cafePin(cafe)
  );
}

function groupByPin(entries, pins) {
  const groups = new Map();
  for (const entry of entries) {
    const pin = pinFor(entry.cafe, pins);
    if (!groups.has(pin.id)) groups.set(pin.id, { pin, members: [] });
    groups.get(pin.id).members.push(entry);
  }
  return groups;
}

/** What the map draws: `count` offers, under the icon of `category`. */
function toShownPin({ id, cafeId, offerId, lat, lon, bounds }, counts, chosenCategory) {
  const commonest = CATEGORIES.reduce((best, category) =>
    counts[category] > counts[best] ? category : best,
  );
  const category = chosenCategory ?? commonest;
  return { id, cafeId, offerId, lat, lon, bounds, category, count: totalOf(counts, chosenCategory) };
}

/** The server's pins, for one category, without the entries that have dropped out since it answered. */
export function narrowPins(pins, { category, dropped }) {
  const losses = groupByPin(dropped, pins);
  return pins
    .map((pin) => toShownPin(pin, subtractCounts(pin.counts, losses.get(pin.id)?.members ?? []), category))
    .filter((pin) => pin.count > 0);
}

/** Pins for just these entries, grouped as the server's pins were. */
export function tallyPins(pins, entries) {
  return [...groupByPin(entries, pins).values()].map(({ pin, members }) => {
    const isOneCafe = members.every(({ cafe }) => cafe.id === members[0].cafe.id);
    return toShownPin(isOneCafe ? cafePin(members[0].cafe) : pin, countByCategory(members));
  });
}

export const pinHolds = (pin, cafe) => (pin.cafeId ? pin.cafeId === cafe.id : boxContains(pin.bounds, cafe));

/** Whether a place is drawn within so many points of a pin's middle. */
export const isNearPin = (place, pins, { zoom, points }) =>
  pins.some((pin) => {
    const { x, y } = pointsApart(pin, place, zoom);
    return Math.hypot(x, y) < points;
  });
