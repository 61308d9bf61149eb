import { Block } from './Block.js';
import { STEPS_PER_DEGREE } from './Box.js';
import { atLevel, LAST_LEVEL } from './grid.js';
import { chordLength, toVector } from './sphere.js';

/** Beyond any coordinate, and still a small integer to V8. */
const FAR = 1_000_000_000;

const atMost = (bound, value) => (value < bound ? Math.floor(value) | 0 : bound);
const atLeast = (bound, value) => (value > bound ? Math.ceil(value) | 0 : bound);

/** One cell of the grid: a leaf with its cafés in a `block`, or a branch with up to four `children`. */
export class Quad {
  children = null;
  block = null;

  // What is visible inside, as of the last `moveTo`, and when that next changes.
  kinds = 0;
  openKinds = 0;
  changesAt = -Infinity;
  /** Sums that pins have asked for, by filter. */
  tallies = null;

  // The extent of the cafés inside, in the box's steps and as vectors. It never shrinks, which is harmless.
  // It is rounded outwards, because V8 keeps whole numbers in the object and each fraction somewhere else.
  west = FAR;
  south = FAR;
  east = -FAR;
  north = -FAR;
  minX = FAR;
  minY = FAR;
  minZ = FAR;
  maxX = -FAR;
  maxY = -FAR;
  maxZ = -FAR;

  #cafes = [];
  #parent;
  #leafSize;

  /** `column` and `row` are those of any spot inside. */
  constructor(parent, { column, row }, leafSize) {
    this.#parent = parent;
    this.#leafSize = leafSize;
    this.level = parent ? parent.level + 1 : 0;
    this.column = column;
    this.row = row;
  }

  add(cafe, vector = toVector(cafe)) {
    this.#extendTo(cafe, vector);
    if (this.children) {
      this.#childFor(cafe).add(cafe, vector);
      return;
    }
    cafe.leaf = this;
    this.#cafes.push(cafe);
    this.markChanged();
    if (this.#cafes.length > this.#leafSize && this.level < LAST_LEVEL) this.#split();
  }

  /** Call it on the café's leaf. */
  remove(cafe) {
    this.#cafes.splice(this.#cafes.indexOf(cafe), 1);
    this.markChanged();
  }

  /** Has the next `moveTo` copy this leaf's cafés again. */
  markChanged() {
    this.block = null;
    this.#markStale();
  }

  /** Takes in the new `endsAt` of one of this leaf's offers. */
  markEnded(offer) {
    this.block?.copyEndOf(offer);
    this.#markStale();
  }

  #markStale() {
    for (let quad = this; quad; quad = quad.#parent) quad.changesAt = -Infinity;
  }

  /** Brings what is visible up to `now`, visiting only what has changed, or all of it for an earlier time. */
  moveTo(now, isEarlier) {
    let [kinds, openKinds, changesAt] = [0, 0, Infinity];
    for (const part of this.children ?? [(this.block ??= new Block(this.#cafes))]) {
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

  /** No café inside is nearer than this to the vector. */
  chordFrom({ x, y, z }) {
    return chordLength(
      Math.max(this.minX - x, 0, x - this.maxX),
      Math.max(this.minY - y, 0, y - this.maxY),
      Math.max(this.minZ - z, 0, z - this.maxZ),
    );
  }

  #extendTo({ lat, lon }, { x, y, z }) {
    this.west = atMost(this.west, lon * STEPS_PER_DEGREE);
    this.south = atMost(this.south, lat * STEPS_PER_DEGREE);
    this.east = atLeast(this.east, lon * STEPS_PER_DEGREE);
    this.north = atLeast(this.north, lat * STEPS_PER_DEGREE);
    this.minX = atMost(this.minX, x);
    this.minY = atMost(this.minY, y);
    this.minZ = atMost(this.minZ, z);
    this.maxX = atLeast(this.maxX, x);
    this.maxY = atLeast(this.maxY, y);
    this.maxZ = atLeast(this.maxZ, z);
  }

  #childFor(cafe) {
    for (const child of this.children) {
      if (atLevel((child.column ^ cafe.column) | (child.row ^ cafe.row), child.level) === 0) return child;
    }
    const child = new Quad(this, cafe, this.#leafSize);
    this.children.push(child);
    return child;
  }

  #split() {
    const cafes = this.#cafes;
    this.#cafes = null;
    this.children = [];
    for (const cafe of cafes) this.#childFor(cafe).add(cafe);
  }
}
