import { Filter } from './Filter.js';
import { Tally } from './Tally.js';
import { atLevel, keyWithinView } from './tree/grid.js';
import { categoryBits, categoryIndexOf, kindsOf } from './tree/kinds.js';

/** Sums the offers that pass a query into the cells of one level of the grid. */
class CellCounter {
  cells = new Map();
  #level;
  /** Lets every category through, because the reply counts them all. */
  #filter;
  #categories;
  /** Names this query's sums where a quad keeps them, or is null if they would serve no other query. */
  #tallyKey;

  constructor(filter, { category, payment }, level) {
    this.#level = level;
    this.#filter = filter;
    this.#categories = categoryBits(category);
    const isShared = !filter.maxWalk && !filter.search;
    this.#tallyKey = isShared ? kindsOf(category, payment) * (filter.openNow ? -1 : 1) : null;
  }

  /** `tally` is given where the quad is known to lie in one cell. */
  count(quad, tally) {
    const filter = this.#filter;
    if (!filter.mayPassQuad(quad)) return;
    if (quad.level < this.#level) this.#countParts(quad, null);
    else if (this.#tallyKey === null || !filter.box.encloses(quad))
      this.#countParts(quad, tally ?? this.#cellAt(quad.column, quad.row));
    else (tally ?? this.#cellAt(quad.column, quad.row)).addTally(this.#keptTally(quad));
  }

  #countParts({ children, block }, tally) {
    if (children) {
      for (const child of children) this.count(child, tally);
      return;
    }
    for (let cafe = 0; cafe < block.cafeCount; cafe += 1) {
      if (this.#filter.mayPassCafe(block, cafe))
        this.#countCafe(block, cafe, tally ?? this.#cellAt(block.column(cafe), block.row(cafe)));
    }
  }

  #countCafe(block, cafe, tally) {
    let chosen = -1;
    for (let offer = block.offersFrom(cafe); offer < block.offersTo(cafe); offer += 1) {
      if (!this.#filter.passesOffer(block, offer)) continue;
      const bit = block.runningBit(offer);
      tally.counts[categoryIndexOf(bit)] += 1;
      if (this.#categories & bit) chosen = offer;
    }
    if (chosen >= 0) tally.addCafe(block, cafe, chosen);
  }

  #keptTally(quad) {
    let tally = (quad.tallies ??= new Map()).get(this.#tallyKey);
    if (!tally) {
      tally = new Tally();
      this.#countParts(quad, tally);
      quad.tallies.set(this.#tallyKey, tally);
    }
    return tally;
  }

  #cellAt(spotColumn, spotRow) {
    const column = atLevel(spotColumn, this.#level);
    const row = atLevel(spotRow, this.#level);
    const key = keyWithinView(column, row);
    let cell = this.cells.get(key);
    if (!cell) this.cells.set(key, (cell = { column, row, tally: new Tally() }));
    return cell.tally;
  }
}

/** The { column, row, tally } of each cell of `level` that may have something for the query. */
export function countCells(index, query, now, level) {
  const filter = new Filter(index, { ...query, category: undefined }, now);
  const counter = new CellCounter(filter, query, level);
  for (const quad of filter.startingQuads()) counter.count(quad, null);
  return [...counter.cells.values()];
}
