import { atLevel, LAST_LEVEL } from './grid.js';
import { chordLength } from './sphere.js';

const LEAF_SIZE = 16;

/** One cell of the grid: a leaf with its `cafes`, or a branch with up to four `children`. */
export class Quad {
  cafes = [];
  children = null;

  // What is visible inside, as of the last `moveTo`.
  kinds = 0;
  openKinds = 0;
  changesAt = -Infinity;
  /** Sums that pins have asked for, by filter. */
  tallies = null;

  // The extent of the cafés inside, in degrees and on the unit sphere. It never shrinks, which is harmless.
  west = Infinity;
  south = Infinity;
  east = -Infinity;
  north = -Infinity;
  minX = Infinity;
  minY = Infinity;
  minZ = Infinity;
  maxX = -Infinity;
  maxY = -Infinity;
  maxZ = -Infinity;

  /** `column` and `row` are those of any spot inside. */
  constructor(level, { column, row }) {
    this.level = level;
    this.column = column;
    this.row = row;
  }

  add(cafe) {
    this.#extendTo(cafe);
    this.changesAt = -Infinity;
    if (this.children) {
      this.#childFor(cafe).add(cafe);
    } else {
      this.cafes.push(cafe);
      if (this.cafes.length > LEAF_SIZE && this.level < LAST_LEVEL) this.#split();
    }
  }

  remove(cafe) {
    const { cafes } = this.markChanged(cafe);
    cafes.splice(cafes.indexOf(cafe), 1);
  }

  /** Has the next `moveTo` look at this café's leaf again, and returns the leaf. */
  markChanged(cafe) {
    this.changesAt = -Infinity;
    return this.children ? this.#childFor(cafe).markChanged(cafe) : this;
  }

  /** Brings what is visible up to `now`, visiting only what has changed, or all of it for an earlier time. */
  moveTo(now, isEarlier) {
    let [kinds, openKinds, changesAt] = [0, 0, Infinity];
    for (const part of this.children ?? this.cafes) {
      if (isEarlier || now >= part.changesAt) part.moveTo(now, isEarlier);
      kinds |= part.kinds;
      openKinds |= part.openKinds;
      changesAt = Math.min(changesAt, part.changesAt);
    }
    this.kinds = kinds;
    this.openKinds = openKinds;
    this.changesAt = changesAt;
    this.tallies = null;
  }

  /** No café inside is nearer than this to the unit vector. */
  chordFrom({ x, y, z }) {
    return chordLength(
      Math.max(this.minX - x, 0, x - this.maxX),
      Math.max(this.minY - y, 0, y - this.maxY),
      Math.max(this.minZ - z, 0, z - this.maxZ),
    );
  }

  #extendTo({ lat, lon, x, y, z }) {
    this.west = Math.min(this.west, lon);
    this.south = Math.min(this.south, lat);
    this.east = Math.max(this.east, lon);
    this.north = Math.max(this.north, lat);
    this.minX = Math.min(this.minX, x);
    this.minY = Math.min(this.minY, y);
    this.minZ = Math.min(this.minZ, z);
    this.maxX = Math.max(this.maxX, x);
    this.maxY = Math.max(this.maxY, y);
    this.maxZ = Math.max(this.maxZ, z);
  }

  #childFor(cafe) {
    const level = this.level + 1;
    for (const child of this.children) {
      if (atLevel((child.column ^ cafe.column) | (child.row ^ cafe.row), level) === 0) return child;
    }
    const child = new Quad(level, cafe);
    this.children.push(child);
    return child;
  }

  #split() {
    const { cafes } = this;
    this.cafes = null;
    this.children = [];
    for (const cafe of cafes) this.#childFor(cafe).add(cafe);
  }
}
