import { chordLength, toVector } from './sphere.js';

// The columns of a café's row, and of an offer's.
const [KINDS, OPEN_KINDS, LAT, LON, X, Y, Z, COLUMN, ROW, PAYMENTS, OFFERS_FROM, OFFERS_TO] =
  Array(12).keys();
const CAFE_COLUMNS = 12;
const [CATEGORY, STARTS_AT, ENDS_AT, WORDS_FROM, WORDS_TO] = Array(5).keys();
const OFFER_COLUMNS = 5;

/**
 * A leaf's cafés and offers, copied into rows of numbers. A query's time goes on waiting for memory, and
 * this puts all that it reads side by side. A `cafe` or an `offer` here is an index into `cafes` or `offers`.
 */
export class Block {
  // What is visible, as of the last `moveTo`, and when that next changes.
  kinds = 0;
  openKinds = 0;
  changesAt = -Infinity;

  #cafeRows;
  #offerRows;
  #words;
  #schedules;

  constructor(cafes) {
    const [cafeRows, offerRows, words, offers] = [[], [], [], []];
    for (const cafe of cafes) {
      const { lat, lon, column, row, payments } = cafe;
      const { x, y, z } = toVector(cafe);
      const from = offers.length;
      for (const offer of cafe.offers) {
        const wordsFrom = words.length;
        words.push(...offer.words, ...cafe.words);
        offerRows.push(offer.categoryIndex, offer.startsAt, offer.endsAt, wordsFrom, words.length);
        offers.push(offer);
      }
      cafeRows.push(0, 0, lat, lon, x, y, z, column, row, payments, from, offers.length);
    }
    // Copies have no spare room at the end.
    this.#cafeRows = cafeRows.slice();
    this.#offerRows = offerRows.slice();
    this.#words = words.slice();
    this.#schedules = cafes.map(({ schedule }) => schedule);
    this.cafeCount = cafes.length;
    this.cafes = cafes;
    this.offers = offers.slice();
    this.cafeJson = cafes.map(({ json }) => json);
    this.offerJson = offers.map(({ json }) => json);
  }

  moveTo(now) {
    this.kinds = 0;
    this.openKinds = 0;
    this.changesAt = Infinity;
    for (let cafe = 0; cafe < this.cafeCount; cafe += 1) this.#moveCafeTo(cafe, now);
  }

  #moveCafeTo(cafe, now) {
    const schedule = this.#schedules[cafe];
    schedule.moveTo(now);
    let changesAt = Math.min(this.changesAt, schedule.until);
    let categories = 0;
    for (let offer = this.offersFrom(cafe); offer < this.offersTo(cafe); offer += 1) {
      const startsAt = this.#offerField(offer, STARTS_AT);
      const endsAt = this.#offerField(offer, ENDS_AT);
      if (now < endsAt) changesAt = Math.min(changesAt, now < startsAt ? startsAt : endsAt);
      if (this.isRunning(offer, now)) categories |= 1 << this.categoryIndex(offer);
    }
    const kinds = categories * this.#cafeField(cafe, PAYMENTS);
    const openKinds = schedule.isOpen ? kinds : 0;
    this.#cafeRows[cafe * CAFE_COLUMNS + KINDS] = kinds;
    this.#cafeRows[cafe * CAFE_COLUMNS + OPEN_KINDS] = openKinds;
    this.kinds |= kinds;
    this.openKinds |= openKinds;
    this.changesAt = changesAt;
  }

  #cafeField(cafe, column) {
    return this.#cafeRows[cafe * CAFE_COLUMNS + column];
  }

  #offerField(offer, column) {
    return this.#offerRows[offer * OFFER_COLUMNS + column];
  }

  kindsOf(cafe, onlyIfOpen) {
    return this.#cafeField(cafe, onlyIfOpen ? OPEN_KINDS : KINDS) | 0;
  }

  lat(cafe) {
    return this.#cafeField(cafe, LAT);
  }

  lon(cafe) {
    return this.#cafeField(cafe, LON);
  }

  column(cafe) {
    return this.#cafeField(cafe, COLUMN) | 0;
  }

  row(cafe) {
    return this.#cafeField(cafe, ROW) | 0;
  }

  isInside(cafe, box) {
    return box.contains(this.lat(cafe), this.lon(cafe));
  }

  chordFrom(cafe, { x, y, z }) {
    return chordLength(
      this.#cafeField(cafe, X) - x,
      this.#cafeField(cafe, Y) - y,
      this.#cafeField(cafe, Z) - z,
    );
  }

  offersFrom(cafe) {
    return this.#cafeField(cafe, OFFERS_FROM) | 0;
  }

  /** One past the café's last offer. */
  offersTo(cafe) {
    return this.#cafeField(cafe, OFFERS_TO) | 0;
  }

  categoryIndex(offer) {
    return this.#offerField(offer, CATEGORY) | 0;
  }

  isRunning(offer, now) {
    return this.#offerField(offer, STARTS_AT) <= now && now < this.#offerField(offer, ENDS_AT);
  }

  matches(offer, search) {
    return search.isFoundIn(
      this.#words,
      this.#offerField(offer, WORDS_FROM) | 0,
      this.#offerField(offer, WORDS_TO) | 0,
    );
  }
}
