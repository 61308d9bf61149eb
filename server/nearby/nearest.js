import FlatQueue from 'flatqueue';
import { distanceMetres } from '../../rules/geo.js';
import { compareNearest, LIST_LIMIT } from '../../rules/offers.js';
import { Filter } from './Filter.js';
import { Quad } from './tree/Quad.js';
import { CHORD_TOLERANCE } from './tree/sphere.js';

/** Hands out the cafés that pass a filter, nearest first, opening only the quads that it must. */
class NearestCafes {
  #queue = new FlatQueue();
  #filter;

  constructor(root, filter) {
    this.#filter = filter;
    this.#queue.push(root, 0);
  }

  /** The next café, with any that are too close to it in distance for chords to tell apart. */
  next() {
    const queue = this.#queue;
    const cafes = [];
    let tiedUpTo = Infinity;
    while (queue.length > 0 && queue.peekValue() <= tiedUpTo) {
      const chord = queue.peekValue();
      const part = queue.pop();
      if (part instanceof Quad) {
        this.#open(part);
      } else {
        cafes.push(part);
        tiedUpTo = chord + CHORD_TOLERANCE;
      }
    }
    return cafes;
  }

  #open({ children, cafes }) {
    const filter = this.#filter;
    if (children) {
      for (const quad of children) {
        if (filter.mayPassQuad(quad)) this.#queue.push(quad, quad.chordFrom(filter.origin));
      }
    } else {
      for (const cafe of cafes) if (filter.passesCafe(cafe)) this.#queue.push(cafe, filter.chordTo(cafe));
    }
  }
}

function takeFromOne(found, cafe, filter, limit) {
  const { offers, cafes } = found;
  const before = offers.length;
  for (const offer of cafe.visible) {
    if (filter.passesOffer(offer, cafe) && offers.push(offer) === limit) break;
  }
  if (offers.length > before) cafes.push(cafe);
}

function takeFromTied(found, tied, filter, limit) {
  const entries = tied.flatMap((cafe) => {
    const metres = distanceMetres(filter.near, cafe);
    return cafe.visible
      .filter((offer) => filter.passesOffer(offer, cafe))
      .map((offer) => ({ offer, cafe, metres }));
  });
  const taken = entries.sort(compareNearest).slice(0, limit - found.offers.length);
  found.offers.push(...taken.map(({ offer }) => offer));
  found.cafes.push(...new Set(taken.map(({ cafe }) => cafe)));
}

/** The nearest offers that pass the query, and each of their cafés once. */
export function findNearest(index, query, now) {
  const { limit = LIST_LIMIT } = query;
  const filter = new Filter(query);
  const nearestCafes = new NearestCafes(index.rootAt(now), filter);
  const found = { offers: [], cafes: [] };
  while (found.offers.length < limit) {
    const tied = nearestCafes.next();
    if (tied.length === 0) break;
    if (tied.length === 1) takeFromOne(found, tied[0], filter, limit);
    else takeFromTied(found, tied, filter, limit);
  }
  return found;
}
