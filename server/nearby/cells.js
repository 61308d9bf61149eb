import { Filter } from './Filter.js';
import { Tally } from './Tally.js';
import { atLevel } from './tree/grid.js';
import { categoryBits, kindsOf } from './tree/kinds.js';

/** Sums the offers that pass a query into the cells of one level of the grid. */
class CellCounter {
  cells = [];
  #level;
  #filter;
  #categories;
  /** Names this filter's sums in a quad, or is null if they would serve no other query. */
  #tallyKey;

  constructor(query, level) {
    this.#level = level;
    this.#filter = new Filter({ ...query, category: undefined });
    this.#categories = categoryBits(query.category);
    const { maxWalk, words, openNow } = this.#filter;
    const isShared = !maxWalk && words.length === 0;
    this.#tallyKey = isShared ? kindsOf(query.category, query.payment) * (openNow ? -1 : 1) : null;
  }

  count(quad) {
    if (!this.#filter.mayPassQuad(quad)) return;
    if (quad.level === this.#level) this.#addQuad(this.#newCell(quad), quad);
    else if (quad.children) for (const child of quad.children) this.count(child);
    else this.#countAcrossCells(quad.cafes);
  }

  #newCell({ column, row }) {
    const tally = new Tally();
    this.cells.push({ column: atLevel(column, this.#level), row: atLevel(row, this.#level), tally });
    return tally;
  }

  /** For a leaf that is larger than a cell. */
  #countAcrossCells(cafes) {
    const first = this.cells.length;
    for (const cafe of cafes) {
      if (this.#filter.passesCafe(cafe)) this.#addCafe(this.#cellSince(first, cafe), cafe);
    }
  }

  #cellSince(first, cafe) {
    const [column, row] = [atLevel(cafe.column, this.#level), atLevel(cafe.row, this.#level)];
    for (let index = first; index < this.cells.length; index += 1) {
      const cell = this.cells[index];
      if (cell.column === column && cell.row === row) return cell.tally;
    }
    return this.#newCell(cafe);
  }

  #addQuad(tally, quad) {
    if (quad.children && this.#tallyKey !== null && this.#filter.encloses(quad)) {
      tally.addTally(this.#keptTally(quad));
    } else {
      this.#addParts(tally, quad);
    }
  }

  #keptTally(quad) {
    let tally = (quad.tallies ??= new Map()).get(this.#tallyKey);
    if (!tally) {
      tally = new Tally();
      this.#addParts(tally, quad);
      quad.tallies.set(this.#tallyKey, tally);
    }
    return tally;
  }

  #addParts(tally, { children, cafes }) {
    if (children) {
      for (const child of children) if (this.#filter.mayPassQuad(child)) this.#addQuad(tally, child);
    } else {
      for (const cafe of cafes) if (this.#filter.passesCafe(cafe)) this.#addCafe(tally, cafe);
    }
  }

  #addCafe(tally, cafe) {
    let chosen = null;
    for (const offer of cafe.visible) {
      if (!this.#filter.passesOffer(offer, cafe)) continue;
      tally.counts[offer.categoryIndex] += 1;
      if (this.#categories & (1 << offer.categoryIndex)) chosen = offer;
    }
    if (chosen) tally.addCafe(cafe, chosen);
  }
}

/** The { column, row, tally } of each cell of `level` that has something for the query. */
export function countCells(root, query, level) {
  const counter = new CellCounter(query, level);
  counter.count(root);
  return counter.cells;
}
