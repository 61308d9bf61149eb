const ALL_BITS = -1;

let lastId = 0;

/** The words of a `q`, looked up once, so that testing an offer compares no text. */
export class Search {
  id = ++lastId;
  /** For each typed word, ALL_BITS at every word that it begins, and 0 elsewhere. */
  #masks;
  /** Every café that can match, or null if they are too many to list. */
  cafes = null;

  constructor(typedWords, vocabulary) {
    this.#masks = typedWords.map((typed) => {
      const ids = vocabulary.idsBeginning(typed);
      const cafes = vocabulary.fewCafesUsing(ids);
      if (cafes && (!this.cafes || cafes.length < this.cafes.length)) this.cafes = cafes;
      const masks = new Int8Array(vocabulary.size);
      for (const id of ids) masks[id] = ALL_BITS;
      return masks;
    });
  }

  /** The bits of the offers in which each typed word begins a word, for one group of `OfferWords`. */
  matchesAmong(pairs, from, to) {
    let matches = ALL_BITS;
    for (const masks of this.#masks) {
      let found = 0;
      for (let index = from; index < to; index += 2) found |= masks[pairs[index]] & pairs[index + 1];
      matches &= found;
      if (matches === 0) break;
    }
    return matches;
  }
}
