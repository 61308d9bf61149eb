import { IndexedCafe } from './IndexedCafe.js';
import { Quad } from './Quad.js';
import { Schedule } from './Schedule.js';
import { Vocabulary } from './Vocabulary.js';

/** Reaching a leaf costs more than reading through it: at 32, searches for words took twice as long. */
const LEAF_SIZE = 128;

/** Every active café in a quadtree that changes in place, so that it never has to be rebuilt. */
export class CafeIndex {
  vocabulary = new Vocabulary();
  /** Counts up with each café that is put. */
  version = 0;
  #root;
  /** In the order that they were put. */
  #cafes = new Map();
  #schedules = new Map();
  #time = -Infinity;

  constructor(leafSize = LEAF_SIZE) {
    this.#root = new Quad(null, { column: 0, row: 0 }, leafSize);
  }

  /** Adds or replaces a café, with all its offers. */
  putCafe(row, offerRows) {
    const held = this.#cafes.get(row.id);
    const cafe = held?.amend(row, offerRows, this.vocabulary) ? held : this.#replaceCafe(row, offerRows);
    cafe.version = ++this.version;
    this.#cafes.delete(cafe.id);
    this.#cafes.set(cafe.id, cafe);
  }

  #replaceCafe(row, offerRows) {
    this.removeCafe(row.id);
    const { vocabulary } = this;
    const cafe = new IndexedCafe(row, { schedule: this.#scheduleFor(row.hours), vocabulary });
    cafe.putOffers(offerRows, vocabulary);
    vocabulary.addCafe(cafe);
    this.#root.add(cafe);
    return cafe;
  }

  hasCafe(id) {
    return this.#cafes.has(id);
  }

  removeCafe(id) {
    const cafe = this.#cafes.get(id);
    if (!cafe) return;
    this.#cafes.delete(id);
    this.vocabulary.removeCafe(cafe);
    cafe.leaf.remove(cafe);
  }

  /** Removes the cafés that have not been put since the index had this `version`. */
  removeCafesUpTo(version) {
    for (const cafe of this.#cafes.values()) {
      if (cafe.version > version) return;
      this.removeCafe(cafe.id);
    }
  }

  /** Offers of a café that is not here, being suspended, are left out. */
  putOffers(cafeId, rows, forgetUntil) {
    const cafe = this.#cafes.get(cafeId);
    if (!cafe || rows.every((row) => cafe.amendOffer(row, this.vocabulary))) return;
    this.vocabulary.removeCafe(cafe);
    cafe.putOffers(rows, this.vocabulary, forgetUntil);
    this.vocabulary.addCafe(cafe);
    cafe.leaf.markChanged();
  }

  /** The tree's root, with what is visible at `now`. */
  rootAt(now) {
    const isEarlier = now < this.#time;
    if (isEarlier || now >= this.#root.changesAt) {
      this.#root.moveTo(now, isEarlier);
      this.#time = now;
    }
    return this.#root;
  }

  #scheduleFor(hoursJson) {
    if (!this.#schedules.has(hoursJson)) this.#schedules.set(hoursJson, new Schedule(hoursJson));
    return this.#schedules.get(hoursJson);
  }
}
