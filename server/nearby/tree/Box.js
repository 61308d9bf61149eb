/** A query's box, with its edges. Reading these from the rules' array form allocates at every test. */
export class Box {
  constructor([west, south, east, north]) {
    this.west = west;
    this.south = south;
    this.east = east;
    this.north = north;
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
    return this.#reaches(lon, lat, lon, lat);
  }

  #reaches(west, south, east, north) {
    if (north < this.south || south > this.north) return false;
    return this.crossesAntimeridian
      ? east >= this.west || west <= this.east
      : east >= this.west && west <= this.east;
  }
}
