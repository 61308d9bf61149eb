import { compareEquallyNear, isVisible } from '../../rules/offers.js';
import { Refusal } from '../../rules/refusals/index.js';
import { toIso } from '../../rules/time.js';
import { offersOfCafe } from '../offers/queries.js';
import { toPublicOffer } from '../offers/rows.js';
import { findCafe } from './queries.js';
import { toPublicCafe } from './rows.js';

/** A café with its visible offers, the soonest ending first. */
export async function describeCafe({ db, clock }, cafeId) {
  const now = clock.now();
  const cafe = await findCafe(db.read, cafeId);
  if (!cafe) throw new Refusal('not_found');
  const unexpired = await offersOfCafe(db.read, cafeId).selectAll().where('endsAt', '>', now).execute();
  return {
    cafe: toPublicCafe(cafe),
    offers: unexpired
      .filter((offer) => isVisible(offer, cafe, now))
      .sort(compareEquallyNear)
      .map((offer) => toPublicOffer(offer, now)),
    now: toIso(now),
  };
}
