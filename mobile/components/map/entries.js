import { passesFilters } from '../../../rules/filters.js';
import { distanceMetres } from '../../../rules/geo.js';
import { CATEGORIES, compareNearest, isVisible } from '../../../rules/offers.js';

// An entry is { offer, cafe }: what a row needs.

const entriesByReply = new WeakMap();

/** The same objects for the same reply each time, which spares rows a render. */
export function entriesOf(reply) {
  if (!reply) return [];
  if (!entriesByReply.has(reply)) {
    const cafes = new Map(reply.cafes.map((cafe) => [cafe.id, cafe]));
    entriesByReply.set(
      reply,
      reply.offers.map((offer) => ({ offer, cafe: cafes.get(offer.cafeId) })),
    );
  }
  return entriesByReply.get(reply);
}

/** The entries that are visible `now` and pass the filters, nearest to `origin` first. */
export function nearestMatching(entries, { filters, origin, now }) {
  return entries
    .map((entry) => ({ ...entry, entry, metres: origin ? distanceMetres(origin, entry.cafe) : 0 }))
    .filter((placed) => isVisible(placed.offer, placed.cafe, now) && passesFilters(placed, filters, now))
    .sort(compareNearest)
    .map(({ entry }) => entry);
}

export const countByCategory = (entries) =>
  Object.fromEntries(
    CATEGORIES.map((category) => [
      category,
      entries.filter(({ offer }) => offer.category === category).length,
    ]),
  );
