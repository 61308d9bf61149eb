import fc from 'fast-check';
import { PAYMENT_OPTIONS } from '../../../rules/cafes.js';
import { WORLD_BOX, wrapLongitude } from '../../../rules/geo.js';
import { WEEKDAYS } from '../../../rules/hours.js';
import { CATEGORIES, OFFER_STATUSES } from '../../../rules/offers.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { MODA } from '../../testing/seeds.js';
import { NOON } from '../../testing/testServer.js';

export const SEED = Number(process.env.TEST_SEED ?? 20270310);

export const many = (arbitrary, minLength, maxLength = minLength) =>
  fc.array(arbitrary, { minLength, maxLength, size: 'max' });

const mostly = (usual, rare, weight = 5) => fc.oneof({ arbitrary: usual, weight }, rare);
const sometimes = (arbitrary) => mostly(fc.constant(undefined), arbitrary, 3);
const daily = (...spans) => Object.fromEntries(WEEKDAYS.map((day) => [day, spans]));

const CENTRES = [
  MODA,
  { lat: 0, lon: 0 },
  { lat: -16.8, lon: 180 },
  { lat: 90, lon: 10 },
  { lat: -89.99, lon: -179.99 },
  { lat: 85.05, lon: -60 },
];

/** Cafés, `near` and box edges share one lattice, so that ties, shared spots and edges are common. */
export const lattices = fc.record({
  centre: fc.constantFrom(...CENTRES),
  step: fc.constantFrom(2 ** -40, 2 ** -14, 0.001, 0.002, 0.5, 13),
});

const steps = fc.noBias(fc.integer({ min: -7, max: 7 }));
// Adding zero turns -0, which JSON cannot carry, into 0.
const latitudes = ({ centre, step }) =>
  steps.map((n) => Math.max(-90, Math.min(90, centre.lat + n * step)) + 0);
const longitudes = ({ centre, step }) => steps.map((n) => wrapLongitude(centre.lon + n * step) + 0);

const anywhere = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((n) => n / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((n) => n / 100),
});

const points = (lattice) =>
  mostly(fc.record({ lat: latitudes(lattice), lon: longitudes(lattice) }), anywhere, 9);

export const offers = fc.record({
  title: fc.constantFrom('Latte', 'Büyük latte', 'Türk kahvesi', 'IŞIK kek', '"Çay" & <b>simit</b> ☕', '?!'),
  category: mostly(fc.constantFrom(...CATEGORIES.slice(0, 3)), fc.constant(CATEGORIES[3]), 30),
  status: mostly(fc.constant('live'), fc.constantFrom(...OFFER_STATUSES)),
  usesClaimed: mostly(fc.constantFrom(0, 4), fc.constant(5), 9),
  startsAt: mostly(fc.constantFrom(NOON - 3 * DAY, NOON), fc.constantFrom(NOON + 1, NOON + HOUR)),
  endsAt: mostly(
    fc.constantFrom(NOON + 2 * HOUR, NOON + DAY, NOON + 9 * DAY),
    fc.constantFrom(NOON - 2 * HOUR, NOON),
  ),
});

export const cafeFields = (lattice) =>
  fc
    .record({
      point: points(lattice),
      name: fc.constantFrom('Martı Kahve', 'Işık Pastanesi', 'İnci', 'Café Lâl', 'Kahve 42'),
      paymentOptions: fc.subarray(PAYMENT_OPTIONS, { minLength: 1 }),
      status: mostly(fc.constant('active'), fc.constant('suspended'), 9),
      hours: fc.constantFrom(
        null,
        {},
        daily(['00:00', '24:00']),
        daily(['08:00', '12:00'], ['13:00', '22:00']),
        daily(['12:00', '02:00']),
        { tue: [['18:00', '12:30']], thu: [['09:00', '17:00']] },
      ),
    })
    .map(({ point, ...fields }) => ({ ...point, ...fields }));

export const cafes = (lattice) =>
  fc
    .tuple(cafeFields(lattice), fc.array(offers, { maxLength: 5 }))
    .map(([fields, list]) => ({ ...fields, offers: list }));

const boxes = (lattice) =>
  mostly(
    fc
      .tuple(longitudes(lattice), latitudes(lattice), longitudes(lattice), latitudes(lattice))
      .map(([west, a, east, b]) => [west, Math.min(a, b), east, Math.max(a, b)]),
    fc.constant(WORLD_BOX),
    2,
  );

const antipode = ({ lat, lon }) => ({ lat: 0 - lat, lon: wrapLongitude(lon + 180) });

export const queries = (lattice) =>
  fc.record({
    bbox: boxes(lattice),
    near: mostly(points(lattice), fc.option(points(lattice).map(antipode), { nil: undefined, freq: 2 }), 2),
    limit: sometimes(fc.integer({ min: 1, max: 100 })),
    zoom: fc.noBias(fc.integer({ min: 0, max: 240 })).map((tenths) => tenths / 10),
    category: sometimes(fc.constantFrom(...CATEGORIES)),
    payment: sometimes(fc.constantFrom(...PAYMENT_OPTIONS)),
    openNow: sometimes(fc.boolean()),
    maxWalk: sometimes(fc.constantFrom(1, 5, 10, 30, 1440)),
    q: sometimes(
      fc.constantFrom(
        'lat',
        'k',
        'isik',
        'KAHVE latte',
        'inci turk',
        'cafe lal',
        'atte',
        'kek çay',
        '4',
        '!!',
      ),
    ),
  });
