import { CATEGORIES } from '../../rules/offers.js';

const NO_COUNTS = CATEGORIES.map(() => 0);

/** A sum over some cafés. `counts` ignores the category filter, and the rest obeys it. */
export class Tally {
  counts = NO_COUNTS.slice();
  cafeCount = 0;
  west = Infinity;
  south = Infinity;
  east = -Infinity;
  north = -Infinity;
  // Where to find any one of the cafés, and one of its offers.
  block = null;
  cafe = 0;
  offer = 0;

  addCafe(block, cafe, offer) {
    const lat = block.lat(cafe);
    const lon = block.lon(cafe);
    this.cafeCount += 1;
    this.block = block;
    this.cafe = cafe;
    this.offer = offer;
    this.#extendTo(lon, lat, lon, lat);
  }

  addTally(other) {
    for (let index = 0; index < CATEGORIES.length; index += 1) this.counts[index] += other.counts[index];
    if (other.cafeCount === 0) return;
    this.cafeCount += other.cafeCount;
    this.block = other.block;
    this.cafe = other.cafe;
    this.offer = other.offer;
    this.#extendTo(other.west, other.south, other.east, other.north);
  }

  #extendTo(west, south, east, north) {
    this.west = Math.min(this.west, west);
    this.south = Math.min(this.south, south);
    this.east = Math.max(this.east, east);
    this.north = Math.max(this.north, north);
  }
}
