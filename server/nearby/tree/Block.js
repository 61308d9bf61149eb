import { ListItem } from './ListItem.js';
import { OfferWords } from './OfferWords.js';
import { chordLength, toVector } from './sphere.js';

// The columns of each table. A café has a row in two of them, and so has an offer.
const [KINDS, OPEN_KINDS, OFFERS_FROM, OFFERS_TO, CAFE_FROM, CAFE_TO, COLUMN, ROW] = Array(8).keys();
const CAFE_COLUMNS = 8;
const [LAT, LON, X, Y, Z] = Array(5).keys();
const PLACE_COLUMNS = 5;
const [RUNNING_BIT, OFFER_FROM, OFFER_TO] = Array(3).keys();
const OFFER_COLUMNS = 3;
const [CATEGORY_BIT, STARTS_AT, ENDS_AT] = Array(3).keys();
const TERM_COLUMNS = 3;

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
  #placeRows;
  #offerRows;
  /** Only `moveTo` reads these. */
  #termRows;
  #json;

  constructor(cafes) {
    this.cafeCount = cafes.length;
    this.cafes = cafes;
    this.offers = [].concat(...cafes.map(({ offers }) => offers));
    this.#json = ListItem.pack(this.offers.concat(cafes));
    const [cafeRows, placeRows, offerRows, termRows, wordLists] = [[], [], [], [], []];
    for (const cafe of cafes) {
      const { x, y, z } = toVector(cafe);
      const first = wordLists.length;
      cafeRows.push(0, 0, first, first + cafe.offers.length, cafe.from, cafe.to, cafe.column, cafe.row);
      placeRows.push(cafe.lat, cafe.lon, x, y, z);
      for (const offer of cafe.offers) {
        offerRows.push(0, offer.from, offer.to);
        termRows.push(offer.categoryBit, offer.startsAt, offer.endsAt);
        wordLists.push(offer.words.concat(cafe.words));
      }
    }
    this.#cafeRows = new Int32Array(cafeRows);
    this.#placeRows = new Float64Array(placeRows);
    this.#offerRows = new Int32Array(offerRows);
    this.#termRows = new Float64Array(termRows);
    this.words = new OfferWords(wordLists);
  }

  /** `indexed` is one of `offers`. */
  copyEndOf(indexed) {
    this.#termRows[this.offers.indexOf(indexed) * TERM_COLUMNS + ENDS_AT] = indexed.endsAt;
    this.changesAt = -Infinity;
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
    this.changesAt = Math.min(this.changesAt, schedule.until);
    let categories = 0;
    for (let offer = this.offersFrom(cafe); offer < this.offersTo(cafe); offer += 1) {
      this.#moveOfferTo(offer, now);
      categories |= this.runningBit(offer);
    }
    const kinds = categories * payments;
    const openKinds = schedule.isOpen ? kinds : 0;
    this.#cafeRows[cafe * CAFE_COLUMNS + KINDS] = kinds;
    this.#cafeRows[cafe * CAFE_COLUMNS + OPEN_KINDS] = openKinds;
    this.kinds |= kinds;
    this.openKinds |= openKinds;
  }

  #moveOfferTo(offer, now) {
    const startsAt = this.#termField(offer, STARTS_AT);
    const endsAt = this.#termField(offer, ENDS_AT);
    if (now < endsAt) this.changesAt = Math.min(this.changesAt, now < startsAt ? startsAt : endsAt);
    const isRunning = startsAt <= now && now < endsAt;
    this.#offerRows[offer * OFFER_COLUMNS + RUNNING_BIT] = isRunning
      ? this.#termField(offer, CATEGORY_BIT)
      : 0;
  }

  #cafeField(cafe, column) {
    return this.#cafeRows[cafe * CAFE_COLUMNS + column];
  }

  #placeField(cafe, column) {
    return this.#placeRows[cafe * PLACE_COLUMNS + column];
  }

  #offerField(offer, column) {
    return this.#offerRows[offer * OFFER_COLUMNS + column];
  }

  #termField(offer, column) {
    return this.#termRows[offer * TERM_COLUMNS + column];
  }

  kindsOf(cafe, onlyIfOpen) {
    return this.#cafeField(cafe, onlyIfOpen ? OPEN_KINDS : KINDS);
  }

  lat(cafe) {
    return this.#placeField(cafe, LAT);
  }

  lon(cafe) {
    return this.#placeField(cafe, LON);
  }

  column(cafe) {
    return this.#cafeField(cafe, COLUMN);
  }

  row(cafe) {
    return this.#cafeField(cafe, ROW);
  }

  isInside(cafe, box) {
    return box.contains(this.lat(cafe), this.lon(cafe));
  }

  chordFrom(cafe, { x, y, z }) {
    return chordLength(
      this.#placeField(cafe, X) - x,
      this.#placeField(cafe, Y) - y,
      this.#placeField(cafe, Z) - z,
    );
  }

  offersFrom(cafe) {
    return this.#cafeField(cafe, OFFERS_FROM);
  }

  /** One past the café's last offer. */
  offersTo(cafe) {
    return this.#cafeField(cafe, OFFERS_TO);
  }

  /** The bit of the offer's category while it runs, and otherwise 0. */
  runningBit(offer) {
    return this.#offerField(offer, RUNNING_BIT);
  }

  listCafe(cafe, list) {
    list.add(this.#json, this.#cafeField(cafe, CAFE_FROM), this.#cafeField(cafe, CAFE_TO));
  }

  listOffer(offer, list) {
    list.add(this.#json, this.#offerField(offer, OFFER_FROM), this.#offerField(offer, OFFER_TO));
  }
}
