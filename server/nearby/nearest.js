import FlatQueue from 'flatqueue';
import { distanceMetres } from '../../rules/geo.js';
import { compareNearest, LIST_LIMIT } from '../../rules/offers.js';
import { Filter } from './Filter.js';
import { JsonList } from './JsonList.js';
import { CHORD_TOLERANCE, NO_CHORD } from './tree/sphere.js';

/** Hands out the cafés that pass a filter, nearest first, opening only the quads that it must. */
class NearestCafes {
  #quads = new FlatQueue();
  #cafes = new FlatQueue();
  #filter;

  constructor(filter) {
    this.#filter = filter;
    this.#queueQuads(filter.startingQuads());
  }

  /** The chord to the next café, or NO_CHORD after the last. */
  nextChord() {
    for (;;) {
      const chord = this.#cafes.peekValue() ?? NO_CHORD;
      if (this.#quads.length === 0 || this.#quads.peekValue() >= chord) return chord;
      this.#open(this.#quads.pop());
    }
  }

  /** The café that `nextChord` found, as { block, cafe }. */
  take() {
    return this.#cafes.pop();
  }

  /** Takes the cafés that follow one at `chord` too closely for chords to put them in order. */
  takeTiedWith(chord) {
    const tied = [];
    for (let last = chord; this.nextChord() <= last + CHORD_TOLERANCE; tied.push(this.take()))
      last = this.nextChord();
    return tied;
  }

  #open({ children, block }) {
    if (children) this.#queueQuads(children);
    else this.#queueCafes(block);
  }

  #queueQuads(quads) {
    const filter = this.#filter;
    for (const quad of quads)
      if (filter.mayPassQuad(quad)) this.#quads.push(quad, quad.chordFrom(filter.origin));
  }

  #queueCafes(block) {
    const filter = this.#filter;
    for (let cafe = 0; cafe < block.cafeCount; cafe += 1) {
      if (filter.passesCafe(block, cafe))
        this.#cafes.push({ block, cafe }, block.chordFrom(cafe, filter.origin));
    }
  }
}

function takeFromOne(found, { block, cafe }, filter, limit) {
  block.listCafe(cafe, found.cafes);
  for (let offer = block.offersFrom(cafe); offer < block.offersTo(cafe); offer += 1) {
    if (found.offers.count < limit && filter.passesOffer(block, offer)) block.listOffer(offer, found.offers);
  }
}

function takeFromTied(found, tied, filter, limit) {
  const entries = [];
  for (const { block, cafe } of tied) {
    const metres = distanceMetres(filter.near, block.cafes[cafe]);
    for (let offer = block.offersFrom(cafe); offer < block.offersTo(cafe); offer += 1) {
      if (filter.passesOffer(block, offer))
        entries.push({ offer: block.offers[offer], cafe: block.cafes[cafe], metres });
    }
  }
  const taken = entries.sort(compareNearest).slice(0, limit - found.offers.count);
  for (const { offer } of taken) found.offers.add(offer.memory, offer.from, offer.to);
  for (const cafe of new Set(taken.map((entry) => entry.cafe)))
    found.cafes.add(cafe.memory, cafe.from, cafe.to);
}

/** The JSON of the nearest `offers` that pass the query, and of each of their `cafes` once. */
export function findNearest(index, query, now) {
  const { limit = LIST_LIMIT } = query;
  const filter = new Filter(index, query, now);
  const nearestCafes = new NearestCafes(filter);
  const found = { offers: new JsonList(), cafes: new JsonList() };
  while (found.offers.count < limit) {
    const chord = nearestCafes.nextChord();
    if (chord === NO_CHORD) break;
    const first = nearestCafes.take();
    const tied = nearestCafes.takeTiedWith(chord);
    if (tied.length === 0) takeFromOne(found, first, filter, limit);
    else takeFromTied(found, [first, ...tied], filter, limit);
  }
  return found;
}
