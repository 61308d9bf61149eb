import { latToY, lonToX } from '../../rules/mercator.js';
import { keyWithinView } from './tree/grid.js';

/** Pins are up to 44 points wide, and a badge juts out a little. */
const PIN_GAP = 48;
const NO_PINS = [];

/** An order among cells that is fixed to the world but follows no direction. */
function scramble({ column, row }) {
  const mixed = Math.imul(column ^ Math.imul(row, 0x85ebca6b), 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 8;
}

/**
 * Larger cells go first, so that a cluster sits where its cafés are. Sizes within a factor of two count as
 * equal: in strict order, a change at the edge of the view would ripple down a whole slope of density.
 */
const rankOf = (cell) => Math.clz32(cell.tally.cafeCount) * 2 ** 24 + scramble(cell);

/** The pins placed so far, in square buckets at least two gaps wide, so that four hold all that is near a point. */
class PinBoard {
  #buckets = new Map();
  #width;
  #across;

  constructor(width) {
    this.#width = width;
    this.#across = Math.floor(width / (2 * PIN_GAP));
  }

  add(pin) {
    const key = this.#keyOf(pin, 0, 0);
    const bucket = this.#buckets.get(key);
    if (bucket) bucket.push(pin);
    else this.#buckets.set(key, [pin]);
  }

  /** The nearest pin within the gap, if any. */
  nearest(point) {
    let nearest = null;
    let least = PIN_GAP ** 2;
    for (let right = -0.5; right <= 0.5; right += 1) {
      for (let down = -0.5; down <= 0.5; down += 1) {
        for (const pin of this.#buckets.get(this.#keyOf(point, right, down)) ?? NO_PINS) {
          const apart = Math.abs(pin.x - point.x);
          const squared = Math.min(apart, this.#width - apart) ** 2 + (pin.y - point.y) ** 2;
          if (squared < least) [nearest, least] = [pin, squared];
        }
      }
    }
    return nearest;
  }

  /** The bucket that is `right` and `down` of the point, in buckets. */
  #keyOf({ x, y }, right, down) {
    const across = this.#across;
    const column = (Math.floor((x / this.#width) * across + right) + across) % across;
    const row = Math.floor((y / this.#width) * across + down);
    return keyWithinView(column, row);
  }
}

/** Gives each cell a pin, or adds it to the nearest one if there is no room. `width` is the world's, in points. */
export function clusterCells(cells, width) {
  const board = new PinBoard(width);
  const pins = [];
  const ranked = cells.map((cell) => ({ cell, rank: rankOf(cell) })).sort((a, b) => a.rank - b.rank);
  for (const { cell } of ranked) {
    const { west, south, east, north } = cell.tally;
    const lat = (south + north) / 2;
    const lon = (west + east) / 2;
    const pin = { lat, lon, x: lonToX(lon) * width, y: latToY(lat) * width, cells: [cell] };
    const neighbour = board.nearest(pin);
    if (neighbour) {
      neighbour.cells.push(cell);
    } else {
      board.add(pin);
      pins.push(pin);
    }
  }
  return pins;
}
