import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { passesFilters } from './filters.js';
import { holds } from './testing/properties.js';
import { DAY } from './time.js';

const WEDNESDAY_NOON = Date.parse('2027-03-10T12:00+03:00');

const DEAL = {
  offer: { title: 'Fıstıklı baklava', category: 'dessert' },
  cafe: {
    name: 'IŞIK Pastanesi',
    paymentOptions: ['cash', 'meal_card'],
    hours: { wed: [['08:00', '17:00']] },
  },
  metres: 600,
};

/** For each filter, values that let the deal through, and values that do not. */
const VALUES = {
  category: { passing: [null, '', 'dessert'], failing: ['coffee', 'breakfast'] },
  payment: { passing: [null, '', 'cash', 'meal_card'], failing: ['bank_card'] },
  maxWalk: { passing: [null, 10, 30], failing: [5, 9] },
  q: {
    passing: ['', ' ', 'fistik', 'ışık bak', 'PASTANESİ'],
    failing: ['lava', 'baklava latte', 'baklavacı'],
  },
};

const passingFilters = fc.record({
  openNow: fc.boolean(),
  ...Object.fromEntries(
    Object.entries(VALUES).map(([name, { passing }]) => [name, fc.constantFrom(...passing)]),
  ),
});
const failingFilter = fc.constantFrom(
  ...Object.entries(VALUES).flatMap(([name, { failing }]) => failing.map((value) => ({ [name]: value }))),
);

test('a deal passes filters that it meets, and any one that it misses keeps it out', () => {
  holds(passingFilters, failingFilter, (filters, missed) => {
    assert.ok(passesFilters(DEAL, filters, WEDNESDAY_NOON));
    assert.ok(!passesFilters(DEAL, { ...filters, ...missed }, WEDNESDAY_NOON));
  });
});

test('only "open now" keeps out a closed café, or one with unknown hours', () => {
  const withoutHours = { ...DEAL, cafe: { ...DEAL.cafe, hours: null } };
  holds(passingFilters, (filters) => {
    assert.equal(passesFilters(DEAL, filters, WEDNESDAY_NOON + DAY), !filters.openNow);
    assert.equal(passesFilters(withoutHours, filters, WEDNESDAY_NOON), !filters.openNow);
  });
});
