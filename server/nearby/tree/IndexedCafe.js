import { isDeepStrictEqual } from 'node:util';
import { compareEquallyNear, isVisible } from '../../../rules/offers.js';
import { toPublicCafe } from '../../cafes/rows.js';
import { toPublicOffer } from '../../offers/rows.js';
import { spotOf } from './grid.js';
import { categoryBits, paymentBits } from './kinds.js';
import { ListItem } from './ListItem.js';

const ACTIVE = { status: 'active' };

const isVisibleWhileItRuns = (row) => isVisible(row, ACTIVE, row.startsAt);

class IndexedOffer extends ListItem {
  constructor(row, vocabulary) {
    super(toPublicOffer(row, row.startsAt));
    this.id = row.id;
    this.categoryBit = categoryBits(row.category);
    this.words = vocabulary.idsOf(row.title);
    this.startsAt = row.startsAt;
    this.endsAt = row.endsAt;
  }

  passesSameFiltersAs(other) {
    return (
      this.categoryBit === other.categoryBit &&
      this.startsAt === other.startsAt &&
      this.endsAt === other.endsAt &&
      isDeepStrictEqual(this.words, other.words)
    );
  }
}

/** An active café. Its `offers`, in a reply's order, are those that only time can keep from being visible. */
export class IndexedCafe extends ListItem {
  constructor(row, { schedule, vocabulary }) {
    const cafe = toPublicCafe(row);
    super(cafe);
    const spot = spotOf(row);
    this.id = row.id;
    this.lat = row.lat;
    this.lon = row.lon;
    this.column = spot.column;
    this.row = spot.row;
    this.words = vocabulary.idsOf(row.name);
    this.payments = paymentBits(cafe.paymentOptions);
    this.schedule = schedule;
    this.version = 0;
    this.offers = [];
    this.leaf = null;
  }

  /** Adds, replaces or drops each of these offers, and lets go of any that ended by `forgetUntil`. */
  putOffers(rows, vocabulary, forgetUntil = -Infinity) {
    const replaced = new Set(rows.map(({ id }) => id));
    const kept = this.offers.filter(({ id, endsAt }) => !replaced.has(id) && endsAt > forgetUntil);
    const added = rows.filter(isVisibleWhileItRuns).map((row) => new IndexedOffer(row, vocabulary));
    this.offers = kept.concat(added).sort(compareEquallyNear);
  }

  /**
   * Takes in the café and all its offers without packing its leaf again, and returns whether it could.
   * It can if the café is the same, and each offer is either gone or one that `amendOffer` takes.
   */
  amend(row, offerRows, vocabulary) {
    if (!this.hasSameBytesAs(new ListItem(toPublicCafe(row)))) return false;
    const kept = new Set(offerRows.map(({ id }) => id));
    for (const offer of this.offers) if (!kept.has(offer.id)) this.#withdraw(offer);
    return offerRows.every((offerRow) => this.amendOffer(offerRow, vocabulary));
  }

  /** The same for one offer. It can if the offer is hidden, or differs only in digits, as after most claims. */
  amendOffer(row, vocabulary) {
    const held = this.offers.find(({ id }) => id === row.id);
    if (!isVisibleWhileItRuns(row)) {
      if (held) this.#withdraw(held);
      return true;
    }
    if (!held) return false;
    const fresh = new IndexedOffer(row, vocabulary);
    return fresh.passesSameFiltersAs(held) && held.overwriteWith(fresh);
  }

  /** It stays, as an offer that has always been over, until the next `putOffers`. */
  #withdraw(offer) {
    offer.endsAt = -Infinity;
    this.leaf.markEnded(offer);
  }

  allWords() {
    const words = new Set(this.words);
    for (const offer of this.offers) for (const word of offer.words) words.add(word);
    return words;
  }
}
