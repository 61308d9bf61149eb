/** As many offers as a bitwise operator has bits. */
const GROUP_SIZE = 32;

function offersByWord(wordLists) {
  const offers = new Map();
  wordLists.forEach((words, place) => {
    for (const word of words) offers.set(word, offers.get(word) | (1 << place));
  });
  return offers;
}

/** Which of a leaf's offers use each word. Neighbours share most words, so a search tests 32 offers at once. */
export class OfferWords {
  /** Group after group: a word, then a bit for each of the group's offers that has it. */
  #pairs;
  #groupStarts = [0];
  // The answer to the latest search: a bit for each offer that matches.
  #searchId = 0;
  #matches = [];
  #hasMatch = false;

  /** `wordLists` has the words of each offer, with its café's. */
  constructor(wordLists) {
    const pairs = [];
    for (let first = 0; first < wordLists.length; first += GROUP_SIZE) {
      offersByWord(wordLists.slice(first, first + GROUP_SIZE)).forEach((bits, word) =>
        pairs.push(word, bits),
      );
      this.#groupStarts.push(pairs.length);
    }
    this.#pairs = new Int32Array(pairs);
    this.#matches = this.#groupStarts.slice(1).fill(0);
  }

  hasMatch(search) {
    if (this.#searchId !== search.id) this.#run(search);
    return this.#hasMatch;
  }

  matches(offer, search) {
    return (
      this.hasMatch(search) && (this.#matches[(offer / GROUP_SIZE) | 0] & (1 << (offer % GROUP_SIZE))) !== 0
    );
  }

  #run(search) {
    this.#searchId = search.id;
    this.#hasMatch = false;
    for (let group = 0; group < this.#matches.length; group += 1) {
      const bits = search.matchesAmong(this.#pairs, this.#groupStarts[group], this.#groupStarts[group + 1]);
      this.#matches[group] = bits;
      if (bits !== 0) this.#hasMatch = true;
    }
  }
}
