/** A power of two, so that turning degrees into steps rounds nothing. */
export const STEPS_PER_DEGREE = 2 ** 22;

/** A query's box, with its edges, in steps. Reading these from the rules' array form allocates at every test. */
export class Box {
  constructor([west, south, east, north]) {
    this.west = west * STEPS_PER_DEGREE;
    this.south = south * STEPS_PER_DEGREE;
    this.east = east * STEPS_PER_DEGREE;
    this.north = north * STEPS_PER_DEGREE;
    this.crossesAntimeridian = west > east;
  }

  /** `extent` has the same four fields, and never crosses the antimeridian. */
  overlaps(extent) {
    return this.#reaches(extent.west, extent.south, extent.east, extent.north);
  }

  /** A box holds an extent if it reaches the extent's far side in each direction. */
  encloses(extent) {
    return this.#reaches(extent.east, extent.north, extent.west, extent.south);
  }

  contains(lat, lon) {
    const east = lon * STEPS_PER_DEGREE;
    const north = lat * STEPS_PER_DEGREE;
    return this.#reaches(east, north, east, north);
  }

  #reaches(west, south, east, north) {
    if (north < this.south || south > this.north) return false;
    return this.crossesAntimeridian
      ? east >= this.west || west <= this.east
      : east >= this.west && west <= this.east;
  }
}
