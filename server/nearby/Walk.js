import { atLevel, spotOf } from './tree/grid.js';

export const PAGE_SIZE = 2000;
/** Cells about a kilometre across. */
const NEIGHBOURHOOD_LEVEL = 15;

/** The café's cell, numbered so that the cells of any one quad come in a row. */
function neighbourhoodOf(cafe) {
  const { column, row } = spotOf(cafe);
  let number = 0;
  for (let level = 1; level <= NEIGHBOURHOOD_LEVEL; level += 1)
    number = (number << 2) | ((atLevel(row, level) & 1) << 1) | (atLevel(column, level) & 1);
  return number;
}

const inOrderOfKeys = (map) => Array.from(Int32Array.from(map.keys()).sort(), (key) => map.get(key));

/**
 * The order in which a load reads the cafés. Neighbours come together, so that a batch changes a few leaves
 * and not one for each café. Those that the index lacks come first, so that an import shows soon.
 */
export class Walk {
  isListed = false;
  #pages;
  #index;
  #lastId = '';
  #known = new Map();
  #unknown = new Map();
  /** Lists of ids, which are taken from the end. */
  #groups = [];
  #batch = [];

  constructor(cafesQuery, index) {
    this.#pages = cafesQuery.select(['id', 'lat', 'lon']).orderBy('id').limit(PAGE_SIZE);
    this.#index = index;
    this.startVersion = index.version;
  }

  async listNextPage() {
    const page = await this.#pages.where('id', '>', this.#lastId).execute();
    for (const cafe of page) {
      const groups = this.#index.hasCafe(cafe.id) ? this.#known : this.#unknown;
      const key = neighbourhoodOf(cafe);
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(cafe.id);
    }
    this.#lastId = page.at(-1)?.id;
    this.isListed = page.length < PAGE_SIZE;
    if (this.isListed) this.#groups = [this.#known, this.#unknown].flatMap(inOrderOfKeys);
  }

  /** Hands `read` the next ids, and the same ones again if it fails. Resolves to whether more are left. */
  async readNext(count, read) {
    const groups = this.#groups;
    while (this.#batch.length < count && groups.length > 0) {
      this.#batch.push(groups.at(-1).pop());
      if (groups.at(-1).length === 0) groups.pop();
    }
    if (this.#batch.length > 0) await read(this.#batch);
    this.#batch = [];
    return groups.length > 0;
  }
}
