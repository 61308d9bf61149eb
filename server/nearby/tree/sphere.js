import { EARTH_RADIUS_METRES, RADIANS_PER_DEGREE } from '../../../rules/geo.js';

// The straight line between two points of a unit sphere, their chord, grows with the distance over its
// surface. So chords put cafés in order with no trigonometry, and no special case at a pole or at 180°.

/** Six micrometres, which is far more than rounding can put between a chord and `distanceMetres`. */
export const CHORD_TOLERANCE = 1e-12;

export function unitVector({ lat, lon }) {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  const radius = Math.cos(north);
  return { x: radius * Math.cos(east), y: radius * Math.sin(east), z: Math.sin(north) };
}

export const chordLength = (dx, dy, dz) => Math.sqrt(dx * dx + dy * dy + dz * dz);

export const chordOfMetres = (metres) => 2 * Math.sin(metres / (2 * EARTH_RADIUS_METRES));
