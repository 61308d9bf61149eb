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
  constructor(row, { schedule, vocabulary, version }) {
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
    this.version = version;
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

  /** Most claims only change a digit of the JSON, which needs no work on the tree. Returns whether that did. */
  overwriteOffer(row, vocabulary) {
    const held = this.offers.find(({ id }) => id === row.id);
    if (!held || !isVisibleWhileItRuns(row)) return false;
    const fresh = new IndexedOffer(row, vocabulary);
    return fresh.passesSameFiltersAs(held) && held.overwriteWith(fresh);
  }

  allWords() {
    const words = new Set(this.words);
    for (const offer of this.offers) for (const word of offer.words) words.add(word);
    return words;
  }
}
