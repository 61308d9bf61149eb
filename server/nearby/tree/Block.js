import { ListItem } from './ListItem.js';
import { OfferWords } from './OfferWords.js';
import { chordLength, toVector } from './sphere.js';

// The columns of a café's row, and of an offer's. Both begin with where their JSON is.
const [JSON_FROM, JSON_TO, OFFERS_FROM, OFFERS_TO, LAT, LON, X, Y, Z, COLUMN, ROW] = Array(11).keys();
const CAFE_COLUMNS = 11;
const [, , CATEGORY, STARTS_AT, ENDS_AT] = Array(5).keys();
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

  /** Two for each café: its kinds, and its kinds if it is open. A rare filter reads little else. */
  #kinds;
  #cafeRows;
  #offerRows;
  #json;

  constructor(cafes) {
    const offers = [].concat(...cafes.map((cafe) => cafe.offers));
    this.cafeCount = cafes.length;
    this.cafes = cafes;
    this.offers = offers;
    this.#json = ListItem.pack(offers.concat(cafes));
    this.#kinds = Array(2 * cafes.length).fill(0);
    const [cafeRows, offerRows, wordLists] = [[], [], []];
    let offersTo = 0;
    for (const cafe of cafes) {
      const { from, to, lat, lon, column, row } = cafe;
      const { x, y, z } = toVector(cafe);
      cafeRows.push(from, to, offersTo, (offersTo += cafe.offers.length), lat, lon, x, y, z, column, row);
      for (const offer of cafe.offers) {
        offerRows.push(offer.from, offer.to, offer.categoryIndex, offer.startsAt, offer.endsAt);
        wordLists.push(offer.words.concat(cafe.words));
      }
    }
    // Copies have no spare room at the end.
    this.#cafeRows = cafeRows.slice();
    this.#offerRows = offerRows.slice();
    this.words = new OfferWords(wordLists);
  }

  moveTo(now) {
    this.kinds = 0;
    this.openKinds = 0;
    this.changesAt = Infinity;
    for (let cafe = 0; cafe < this.cafeCount; cafe += 1) this.#moveCafeTo(cafe, now);
  }

  #moveCafeTo(cafe, now) {
    const { schedule, payments } = this.cafes[cafe];
    schedule.moveTo(now);
    let changesAt = Math.min(this.changesAt, schedule.until);
    let categories = 0;
    for (let offer = this.offersFrom(cafe); offer < this.offersTo(cafe); offer += 1) {
      const startsAt = this.#offerField(offer, STARTS_AT);
      const endsAt = this.#offerField(offer, ENDS_AT);
      if (now < endsAt) changesAt = Math.min(changesAt, now < startsAt ? startsAt : endsAt);
      if (this.isRunning(offer, now)) categories |= 1 << this.categoryIndex(offer);
    }
    const kinds = categories * payments;
    const openKinds = schedule.isOpen ? kinds : 0;
    this.#kinds[2 * cafe] = kinds;
    this.#kinds[2 * cafe + 1] = openKinds;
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
    return this.#kinds[2 * cafe + (onlyIfOpen ? 1 : 0)];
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

  listCafe(cafe, list) {
    list.add(this.#json, this.#cafeField(cafe, JSON_FROM) | 0, this.#cafeField(cafe, JSON_TO) | 0);
  }

  listOffer(offer, list) {
    list.add(this.#json, this.#offerField(offer, JSON_FROM) | 0, this.#offerField(offer, JSON_TO) | 0);
  }
}
