import { passesFilters } from '../../rules/filters.js';
import { boxContains, distanceMetres, offsetPoint } from '../../rules/geo.js';
import { CATEGORIES, compareNearest, isVisible, LIST_LIMIT } from '../../rules/offers.js';
import { DAY, toIso } from '../../rules/time.js';

// Made-up deals, each an { offer, cafe }, and what the server would say of them, by brute force.

export const NOW = Date.parse('2027-03-10T09:00:00Z');
export const MODA = { lat: 40.9868, lon: 29.0275 };

export const fromModa = (north, east = 0) => offsetPoint(MODA, { north, east });

export const cafeAt = (place, fields) => ({
  id: `cafe-${place.lat}-${place.lon}`,
  name: 'Martı Kahve',
  address: 'Moda Caddesi 12',
  paymentOptions: ['cash'],
  hours: null,
  photoUrl: null,
  ...place,
  ...fields,
});

export const dealAt = (cafe, title, fields) => ({
  cafe,
  offer: {
    id: title.toLowerCase().replaceAll(' ', '-'),
    cafeId: cafe.id,
    title,
    category: 'coffee',
    type: 'discount',
    originalPrice: 13_000,
    dealPrice: 8500,
    giftText: null,
    remainingUses: 5,
    perUserLimit: 1,
    startsAt: toIso(NOW - DAY),
    endsAt: toIso(NOW + DAY),
    status: 'live',
    ...fields,
  },
});

/** Every deal that the query lets through, nearest first. */
export const matchingDeals = (deals, { box, origin, filters, now }) =>
  deals
    .map((deal) => ({ ...deal, metres: distanceMetres(origin, deal.cafe) }))
    .filter((deal) => boxContains(box, deal.cafe) && isVisible(deal.offer, deal.cafe, now))
    .filter((deal) => passesFilters(deal, filters, now))
    .sort(compareNearest);

export const countsOf = (deals) =>
  Object.fromEntries(
    CATEGORIES.map((name) => [name, deals.filter(({ offer }) => offer.category === name).length]),
  );

const cafesOf = (deals) => [...new Set(deals.map(({ cafe }) => cafe))];

export function offersReply(deals, query) {
  const nearest = matchingDeals(deals, query).slice(0, query.limit ?? LIST_LIMIT);
  return { offers: nearest.map(({ offer }) => offer), cafes: cafesOf(nearest), now: toIso(query.now) };
}

function pinOf(id, members) {
  const cafes = cafesOf(members);
  const [{ id: cafeId, lat, lon }] = cafes;
  const pin = { lat, lon, offerCount: members.length, cafeCount: cafes.length, counts: countsOf(members) };
  if (cafes.length === 1)
    return { ...pin, id: cafeId, cafeId, offerId: members.length === 1 ? members[0].offer.id : undefined };
  const [lats, lons] = ['lat', 'lon'].map((axis) => cafes.map((cafe) => cafe[axis]));
  return { ...pin, id, bounds: [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)] };
}

/** Cafés with one `clusterOf(cafe)` share a pin. */
export function pinsReply(deals, query, clusterOf = (cafe) => cafe.id) {
  const matching = matchingDeals(deals, query);
  const clusters = [...new Set(matching.map(({ cafe }) => clusterOf(cafe)))];
  return {
    pins: clusters.map((id) =>
      pinOf(
        id,
        matching.filter(({ cafe }) => clusterOf(cafe) === id),
      ),
    ),
    total: matching.length,
    counts: countsOf(matchingDeals(deals, { ...query, filters: { ...query.filters, category: null } })),
    now: toIso(query.now),
  };
}
