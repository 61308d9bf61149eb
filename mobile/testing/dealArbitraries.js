import * as fc from 'fast-check';
import { WEEKDAYS } from '../../rules/hours.js';
import { CATEGORIES } from '../../rules/offers.js';
import { MINUTE, toIso } from '../../rules/time.js';
import { cafeAt, dealAt, fromModa, NOW } from './deals';

const STEP_METRES = 100;

const daily = (from, to) => Object.fromEntries(WEEKDAYS.map((day) => [day, [[from, to]]]));
const steps = fc.integer({ min: -9, max: 9 });

const offerFields = fc.record({
  title: fc.constantFrom('Latte', 'Fıstıklı baklava', 'Türk kahvesi'),
  category: fc.constantFrom(...CATEGORIES),
  endsAt: fc.constantFrom(5, 60, 600).map((minutes) => toIso(NOW + minutes * MINUTE)),
});

const cafeFields = fc.record({
  north: steps,
  east: steps,
  name: fc.constantFrom('Martı Kahve', 'IŞIK Pastanesi'),
  paymentOptions: fc.subarray(['cash', 'meal_card']),
  hours: fc.constantFrom(null, daily('08:00', '22:00'), daily('18:00', '02:00')),
  offers: fc.array(offerFields, { minLength: 1, maxLength: 4 }),
});

function dealsOf({ north, east, offers, ...fields }, cafeIndex) {
  const cafe = cafeAt(fromModa(north * STEP_METRES, east * STEP_METRES), {
    ...fields,
    id: `cafe-${cafeIndex}`,
  });
  return offers.map((offer, index) => dealAt(cafe, `offer ${cafeIndex} ${index}`, offer));
}

/** The deals of so many cafés within a kilometre of Moda, some at one spot. */
export const neighbourhoods = (minLength, maxLength) =>
  fc.array(cafeFields, { minLength, maxLength, size: 'max' }).map((cafes) => cafes.flatMap(dealsOf));

export const categories = fc.constantFrom(null, ...CATEGORIES);

export const filterSets = fc.record({
  category: categories,
  payment: fc.constantFrom(null, null, 'meal_card'),
  openNow: fc.constantFrom(false, false, true),
  maxWalk: fc.constantFrom(null, null, 10),
  q: fc.constantFrom('', '', '', 'isik', 'kahve'),
});

/** For `pinsReply`: cafés in one square of a few hundred metres share a pin. */
export const bySquare = ({ lat, lon }) => `${Math.floor(lat * 300)}/${Math.floor(lon * 300)}`;
