import { boxCentre, boxContains, distanceMetres } from '../../rules/geo.js';
import { beginsWords, searchWords } from '../../rules/search.js';
import { walkMinutes, walkRadiusMetres } from '../../rules/walk.js';
import { categoryBits, kindsOf } from './tree/kinds.js';
import { CHORD_TOLERANCE, chordLength, chordOfMetres, unitVector } from './tree/sphere.js';

/** A query's box and filters as tests on the tree. It must agree with `passesFilters` in rules/. */
export class Filter {
  constructor({ bbox, near = boxCentre(bbox), category, payment, openNow = false, maxWalk, q }) {
    this.box = bbox;
    this.near = near;
    this.origin = unitVector(near);
    this.categories = categoryBits(category);
    this.kinds = kindsOf(category, payment);
    this.openNow = openNow;
    this.maxWalk = maxWalk;
    this.reach = maxWalk ? chordOfMetres(walkRadiusMetres(maxWalk)) + CHORD_TOLERANCE : Infinity;
    this.words = q ? [...new Set(searchWords(q))] : [];
  }

  /** False only if nothing in the quad can pass. */
  mayPassQuad(quad) {
    return (
      this.#hasKind(quad) &&
      this.#overlaps(quad) &&
      (!this.maxWalk || quad.chordFrom(this.origin) <= this.reach)
    );
  }

  /** Whether the box holds all of the quad. */
  encloses(quad) {
    const [west, south, east, north] = this.box;
    if (quad.south < south || quad.north > north) return false;
    return west <= east ? quad.west >= west && quad.east <= east : quad.west >= west || quad.east <= east;
  }

  /** All but the tests of `passesOffer`. */
  passesCafe(cafe) {
    return this.#hasKind(cafe) && boxContains(this.box, cafe) && (!this.maxWalk || this.#isInReach(cafe));
  }

  passesOffer(offer, cafe) {
    return (
      (this.categories & (1 << offer.categoryIndex)) !== 0 &&
      (this.words.length === 0 || beginsWords(this.words, [...offer.words, ...cafe.words]))
    );
  }

  chordTo({ x, y, z }) {
    const { origin } = this;
    return chordLength(x - origin.x, y - origin.y, z - origin.z);
  }

  #hasKind(part) {
    return ((this.openNow ? part.openKinds : part.kinds) & this.kinds) !== 0;
  }

  #overlaps(quad) {
    const [west, south, east, north] = this.box;
    if (quad.north < south || quad.south > north) return false;
    return west <= east ? quad.east >= west && quad.west <= east : quad.east >= west || quad.west <= east;
  }

  #isInReach(cafe) {
    return walkMinutes(distanceMetres(this.near, cafe)) <= this.maxWalk;
  }
}
