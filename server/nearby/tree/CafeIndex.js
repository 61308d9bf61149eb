import { IndexedCafe } from './IndexedCafe.js';
import { Quad } from './Quad.js';
import { Schedule } from './Schedule.js';

/** Every active café in a quadtree that changes in place, so that it never has to be rebuilt. */
export class CafeIndex {
  #root = new Quad(0, { column: 0, row: 0 });
  #cafes = new Map();
  #schedules = new Map();
  #time = -Infinity;

  cafeIds() {
    return this.#cafes.keys();
  }

  /** Adds or replaces a café, with all its offers. */
  putCafe(row, offerRows) {
    this.removeCafe(row.id);
    const cafe = new IndexedCafe(row, offerRows, this.#scheduleFor(row.hours));
    this.#cafes.set(cafe.id, cafe);
    this.#root.add(cafe);
  }

  removeCafe(id) {
    const cafe = this.#cafes.get(id);
    if (!cafe) return;
    this.#cafes.delete(id);
    this.#root.remove(cafe);
  }

  /** An offer of a café that is not here, being suspended, is left out. */
  putOffer(row, forgetUntil) {
    const cafe = this.#cafes.get(row.cafeId);
    if (!cafe) return;
    cafe.putOffer(row, forgetUntil);
    this.#root.markChanged(cafe);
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
    if (!this.#schedules.has(hoursJson)) this.#schedules.set(hoursJson, new Schedule(JSON.parse(hoursJson)));
    return this.#schedules.get(hoursJson);
  }
}
