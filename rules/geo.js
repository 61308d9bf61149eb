// A point is { lat, lon }. A box is [west, south, east, north]; west above east crosses the antimeridian.

export const EARTH_RADIUS_METRES = 6_371_000;
export const WORLD_BOX = [-180, -90, 180, 90];
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance. */
export function distanceMetres(from, to) {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    sinLat * sinLat +
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * sinLon * sinLon;
  // Rounding can push antipodes just past 1, where asin is NaN.
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function wrapLongitude(lon) {
  return lon >= -180 && lon <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** The point that lies this many metres north and east. Good over a city, not over an ocean. */
export function offsetPoint({ lat, lon }, { north = 0, east = 0 }) {
  const metresPerDegree = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;
  return {
    lat: lat + north / metresPerDegree,
    lon: wrapLongitude(lon + east / (metresPerDegree * Math.cos(lat * RADIANS_PER_DEGREE))),
  };
}

export function boxContains([west, south, east, north], { lat, lon }) {
  if (lat < south || lat > north) return false;
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}

export function boxWidthDegrees([west, , east]) {
  return west <= east ? east - west : east - west + 360;
}

export function boxCentre(box) {
  const [west, south, , north] = box;
  return { lat: (south + north) / 2, lon: wrapLongitude(west + boxWidthDegrees(box) / 2) };
}
