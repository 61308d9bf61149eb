import { RADIANS_PER_DEGREE } from './geo.js';

// Web Mercator on a unit square: x grows eastward and y southward.

const MAX_LATITUDE = 85.0511287798066;

/** The world's width in screen points. */
export const worldPoints = (zoom) => 256 * 2 ** zoom;

export const lonToX = (lon) => (lon + 180) / 360;

export const xToLon = (x) => x * 360 - 180;

export function latToY(lat) {
  const sin = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return 0.5 - Math.log((1 + sin) / (1 - sin)) / (4 * Math.PI);
}

export const yToLat = (y) => Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
