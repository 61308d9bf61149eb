import { CATEGORIES, compareEquallyNear, isVisible } from '../../../rules/offers.js';
import { toPublicCafe } from '../../cafes/rows.js';
import { toPublicOffer } from '../../offers/rows.js';
import { toListItem } from '../replies.js';
import { spotOf } from './grid.js';
import { paymentBits } from './kinds.js';

const ACTIVE = { status: 'active' };

const isVisibleWhileItRuns = (row) => isVisible(row, ACTIVE, row.startsAt);

const toIndexedOffer = (row, vocabulary) => ({
  id: row.id,
  json: toListItem(toPublicOffer(row, row.startsAt)),
  categoryIndex: CATEGORIES.indexOf(row.category),
  words: vocabulary.idsOf(row.title),
  startsAt: row.startsAt,
  endsAt: row.endsAt,
});

/** An active café. Its `offers`, in a reply's order, are those that only time can keep from being visible. */
export class IndexedCafe {
  constructor(row, { schedule, vocabulary, version }) {
    const cafe = toPublicCafe(row);
    const spot = spotOf(row);
    this.id = row.id;
    this.lat = row.lat;
    this.lon = row.lon;
    this.column = spot.column;
    this.row = spot.row;
    this.json = toListItem(cafe);
    this.words = vocabulary.idsOf(row.name);
    this.payments = paymentBits(cafe.paymentOptions);
    this.schedule = schedule;
    this.version = version;
    this.offers = [];
    this.leaf = null;
  }

  /** Adds, replaces or drops each of these offers, and lets go of any that ended by `forgetUntil`. */
  putOffers(rows, vocabulary, forgetUntil = -Infinity) {
    const replaced = new Set(rows.map(({ id }) => id));
    const kept = this.offers.filter(({ id, endsAt }) => !replaced.has(id) && endsAt > forgetUntil);
    const added = rows.filter(isVisibleWhileItRuns).map((row) => toIndexedOffer(row, vocabulary));
    this.offers = kept.concat(added).sort(compareEquallyNear);
  }

  allWords() {
    const words = new Set(this.words);
    for (const offer of this.offers) for (const word of offer.words) words.add(word);
    return words;
  }
}
