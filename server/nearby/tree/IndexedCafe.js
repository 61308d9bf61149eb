import { CATEGORIES, compareEquallyNear, isVisible } from '../../../rules/offers.js';
import { searchWords } from '../../../rules/search.js';
import { toPublicCafe } from '../../cafes/rows.js';
import { toPublicOffer } from '../../offers/rows.js';
import { toJsonBytes } from '../replies.js';
import { spotOf } from './grid.js';
import { paymentBits } from './kinds.js';
import { unitVector } from './sphere.js';

const ACTIVE = { status: 'active' };

const isVisibleWhileItRuns = (row) => isVisible(row, ACTIVE, row.startsAt);

const toIndexedOffer = (row) => ({
  id: row.id,
  json: toJsonBytes(toPublicOffer(row, row.startsAt)),
  categoryIndex: CATEGORIES.indexOf(row.category),
  words: searchWords(row.title),
  startsAt: row.startsAt,
  endsAt: row.endsAt,
});

/** An active café, with the offers that only time keeps from being visible. */
export class IndexedCafe {
  /** The offers that were running at the last `moveTo`, in the order of a reply. */
  visible = [];
  kinds = 0;
  openKinds = 0;
  /** When those three next change. */
  changesAt = -Infinity;

  constructor(row, offerRows, schedule) {
    const cafe = toPublicCafe(row);
    const { x, y, z } = unitVector(row);
    const spot = spotOf(row);
    this.id = row.id;
    this.lat = row.lat;
    this.lon = row.lon;
    this.x = x;
    this.y = y;
    this.z = z;
    this.column = spot.column;
    this.row = spot.row;
    this.json = toJsonBytes(cafe);
    this.words = searchWords(row.name);
    this.payments = paymentBits(cafe.paymentOptions);
    this.schedule = schedule;
    this.offers = offerRows.filter(isVisibleWhileItRuns).map(toIndexedOffer).sort(compareEquallyNear);
  }

  /** Adds, replaces or drops one offer, and lets go of those that ended by `forgetUntil`. */
  putOffer(row, forgetUntil) {
    const others = this.offers.filter(({ id, endsAt }) => id !== row.id && endsAt > forgetUntil);
    this.offers = others
      .concat(isVisibleWhileItRuns(row) ? toIndexedOffer(row) : [])
      .sort(compareEquallyNear);
    this.changesAt = -Infinity;
  }

  moveTo(now) {
    const { offers, schedule } = this;
    schedule.moveTo(now);
    let changesAt = schedule.until;
    let categories = 0;
    const visible = [];
    for (const offer of offers) {
      if (now >= offer.endsAt) continue;
      const hasStarted = offer.startsAt <= now;
      changesAt = Math.min(changesAt, hasStarted ? offer.endsAt : offer.startsAt);
      if (!hasStarted) continue;
      visible.push(offer);
      categories |= 1 << offer.categoryIndex;
    }
    this.visible = visible.length === offers.length ? offers : visible;
    this.kinds = categories * this.payments;
    this.openKinds = schedule.isOpen ? this.kinds : 0;
    this.changesAt = changesAt;
  }
}
