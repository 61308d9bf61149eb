import { searchWords } from '../../../rules/search.js';

const INDEXED_LETTERS = 3;
/** A word in more cafés than this is found soon enough by walking the tree. */
const MAX_LISTED_CAFES = 1000;
const MAX_REMEMBERED_TEXTS = 10_000;

/** Gives each word of the titles and names a number, and knows which cafés use the rare ones. */
export class Vocabulary {
  #ids = new Map();
  #words = [];
  #idsByBeginning = new Map();
  /** By word: its cafés, or null once it has become common. */
  #cafes = [];
  // Titles repeat, and splitting them is a third of the cost of loading.
  #recentTexts = new Map();

  get size() {
    return this.#words.length;
  }

  idsOf(text) {
    let ids = this.#recentTexts.get(text);
    if (!ids) {
      if (this.#recentTexts.size === MAX_REMEMBERED_TEXTS) this.#recentTexts.clear();
      ids = searchWords(text).map((word) => this.#ids.get(word) ?? this.#learn(word));
      this.#recentTexts.set(text, ids);
    }
    return ids;
  }

  idsBeginning(typed) {
    const ids = this.#idsByBeginning.get(typed.slice(0, INDEXED_LETTERS)) ?? [];
    return typed.length <= INDEXED_LETTERS ? ids : ids.filter((id) => this.#words[id].startsWith(typed));
  }

  /** The cafés that use any of these words, or null if they are many. */
  fewCafesUsing(ids) {
    const cafes = [];
    for (const id of ids) {
      const listed = this.#cafes[id];
      if (!listed || cafes.length + listed.length > MAX_LISTED_CAFES) return null;
      cafes.push(...listed);
    }
    return cafes;
  }

  addCafe(cafe) {
    for (const id of cafe.allWords()) {
      if (this.#cafes[id]?.push(cafe) > MAX_LISTED_CAFES) this.#cafes[id] = null;
    }
  }

  removeCafe(cafe) {
    for (const id of cafe.allWords()) this.#cafes[id]?.splice(this.#cafes[id].indexOf(cafe), 1);
  }

  #learn(word) {
    const id = this.#words.push(word) - 1;
    this.#ids.set(word, id);
    this.#cafes.push([]);
    for (let length = 1; length <= Math.min(word.length, INDEXED_LETTERS); length += 1) {
      const beginning = word.slice(0, length);
      if (!this.#idsByBeginning.has(beginning)) this.#idsByBeginning.set(beginning, []);
      this.#idsByBeginning.get(beginning).push(id);
    }
    return id;
  }
}
