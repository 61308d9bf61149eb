import { boxCentre, distanceMetres } from '../../rules/geo.js';
import { searchWords } from '../../rules/search.js';
import { walkMinutes, walkRadiusMetres } from '../../rules/walk.js';
import { Search } from './Search.js';
import { Box } from './tree/Box.js';
import { categoryBits, kindsOf } from './tree/kinds.js';
import { CHORD_TOLERANCE, chordOfMetres, NO_CHORD, toVector } from './tree/sphere.js';

/** A query's box and filters as tests on the index at one time. It must agree with `passesFilters` in rules/. */
export class Filter {
  constructor(index, { bbox, near = boxCentre(bbox), category, payment, openNow = false, maxWalk, q }, now) {
    const typedWords = q ? [...new Set(searchWords(q))] : [];
    this.root = index.rootAt(now);
    this.box = new Box(bbox);
    this.near = near;
    this.origin = toVector(near);
    this.categories = categoryBits(category);
    this.kinds = kindsOf(category, payment);
    this.openNow = openNow;
    this.maxWalk = maxWalk;
    this.reach = maxWalk ? chordOfMetres(walkRadiusMetres(maxWalk)) : NO_CHORD;
    this.search = typedWords.length > 0 ? new Search(typedWords, index.vocabulary) : null;
  }

  /** Quads that between them hold everything that passes: the root, or just the leaves that have a rare word. */
  startingQuads() {
    const cafes = this.search?.cafes;
    return cafes ? [...new Set(cafes.map(({ leaf }) => leaf))] : [this.root];
  }

  /** False only if nothing in the quad can pass. */
  mayPassQuad(quad) {
    return (
      ((this.openNow ? quad.openKinds : quad.kinds) & this.kinds) !== 0 &&
      this.box.overlaps(quad) &&
      (!this.maxWalk || quad.chordFrom(this.origin) <= this.reach + CHORD_TOLERANCE) &&
      (this.search === null || quad.block === null || quad.block.words.hasMatch(this.search))
    );
  }

  /** Whether the café passes all but the search, with at least one of its offers. */
  mayPassCafe(block, cafe) {
    return (
      (block.kindsOf(cafe, this.openNow) & this.kinds) !== 0 &&
      block.isInside(cafe, this.box) &&
      (!this.maxWalk || this.#isInReach(block, cafe))
    );
  }

  /** Whether the café passes, with at least one of its offers. */
  passesCafe(block, cafe) {
    return this.mayPassCafe(block, cafe) && (this.search === null || this.#hasMatch(block, cafe));
  }

  /** For an offer of a café that may pass. */
  passesOffer(block, offer) {
    return (
      (this.categories & block.runningBit(offer)) !== 0 &&
      (this.search === null || block.words.matches(offer, this.search))
    );
  }

  #hasMatch(block, cafe) {
    for (let offer = block.offersFrom(cafe); offer < block.offersTo(cafe); offer += 1) {
      if (this.passesOffer(block, offer)) return true;
    }
    return false;
  }

  #isInReach(block, cafe) {
    const beyond = block.chordFrom(cafe, this.origin) - this.reach;
    if (Math.abs(beyond) > CHORD_TOLERANCE) return beyond < 0;
    return walkMinutes(distanceMetres(this.near, block.cafes[cafe])) <= this.maxWalk;
  }
}
