import { isOpenAt } from './hours.js';
import { beginsWords, searchWords } from './search.js';
import { walkMinutes } from './walk.js';

/** The words that `q` is matched against. */
const offerWords = (offer, cafe) => searchWords(`${offer.title} ${cafe.name}`);

/** Whether an offer, `metres` away, passes { category, payment, openNow, maxWalk, q }. */
export function passesFilters({ offer, cafe, metres }, filters, now) {
  const { category, payment, openNow, maxWalk, q } = filters;
  return (
    (!category || offer.category === category) &&
    (!payment || cafe.paymentOptions.includes(payment)) &&
    (!openNow || isOpenAt(cafe.hours, now)) &&
    (!maxWalk || walkMinutes(metres) <= maxWalk) &&
    (!q || beginsWords(searchWords(q), offerWords(offer, cafe)))
  );
}
