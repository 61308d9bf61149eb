/** The words of a `q`, looked up once, so that testing an offer compares no text. */
export class Search {
  /** For each typed word, a 1 at every word that it begins. */
  #matches;
  /** Every café that can match, or null if they are too many to list. */
  cafes = null;

  constructor(typedWords, vocabulary) {
    this.#matches = typedWords.map((typed) => {
      const ids = vocabulary.idsBeginning(typed);
      const cafes = vocabulary.fewCafesUsing(ids);
      if (cafes && (!this.cafes || cafes.length < this.cafes.length)) this.cafes = cafes;
      const matches = new Uint8Array(vocabulary.size);
      for (const id of ids) matches[id] = 1;
      return matches;
    });
  }

  /** Whether each typed word begins one of `words` from index `from` to just before `to`. */
  isFoundIn(words, from, to) {
    for (const matches of this.#matches) {
      let index = from;
      while (index < to && matches[words[index]] === 0) index += 1;
      if (index === to) return false;
    }
    return true;
  }
}
