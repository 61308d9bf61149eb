import FlatQueue from 'flatqueue';
import { distanceMetres } from '../../rules/geo.js';
import { compareNearest, LIST_LIMIT } from '../../rules/offers.js';
import { Filter } from './Filter.js';
import { CHORD_TOLERANCE } from './tree/sphere.js';

/** Hands out the cafés that pass a filter, nearest first, opening only the quads that it must. */
class NearestCafes {
  #quads = new FlatQueue();
  #cafes = new FlatQueue();
  #filter;

  constructor(filter) {
    this.#filter = filter;
    this.#queueQuads(filter.startingQuads());
  }

  /** The next café as { block, cafe }, with any whose distance is too like its own for chords to tell. */
  next() {
    const [quads, cafes] = [this.#quads, this.#cafes];
    const tied = [];
    for (let tiedUpTo = Infinity; ;) {
      const quadChord = quads.length > 0 ? quads.peekValue() : Infinity;
      const cafeChord = cafes.length > 0 ? cafes.peekValue() : Infinity;
      if (Math.min(quadChord, cafeChord) >= tiedUpTo) return tied;
      if (quadChord <= cafeChord) {
        this.#open(quads.pop());
      } else {
        tied.push(cafes.pop());
        tiedUpTo = cafeChord + CHORD_TOLERANCE;
      }
    }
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
  found.cafes.push(block.cafeJson[cafe]);
  for (let offer = block.offersFrom(cafe); offer < block.offersTo(cafe); offer += 1) {
    if (filter.passesOffer(block, offer) && found.offers.push(block.offerJson[offer]) === limit) return;
  }
}

function takeFromTied(found, tied, filter, limit) {
  const entries = [];
  for (const { block, cafe } of tied) {
    const metres = distanceMetres(filter.near, block.point(cafe));
    for (let offer = block.offersFrom(cafe); offer < block.offersTo(cafe); offer += 1) {
      if (filter.passesOffer(block, offer))
        entries.push({ offer: block.offers[offer], cafe: block.cafes[cafe], metres });
    }
  }
  const taken = entries.sort(compareNearest).slice(0, limit - found.offers.length);
  for (const { offer } of taken) found.offers.push(offer.json);
  for (const cafe of new Set(taken.map((entry) => entry.cafe))) found.cafes.push(cafe.json);
}

/** The JSON of the nearest `offers` that pass the query, and of each of their `cafes` once. */
export function findNearest(index, query, now) {
  const { limit = LIST_LIMIT } = query;
  const filter = new Filter(index, query, now);
  const nearestCafes = new NearestCafes(filter);
  const found = { offers: [], cafes: [] };
  while (found.offers.length < limit) {
    const tied = nearestCafes.next();
    if (tied.length === 0) break;
    if (tied.length === 1) takeFromOne(found, tied[0], filter, limit);
    else takeFromTied(found, tied, filter, limit);
  }
  return found;
}
