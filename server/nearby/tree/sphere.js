import { EARTH_RADIUS_METRES, RADIANS_PER_DEGREE } from '../../../rules/geo.js';

// The straight line between two points of a sphere, their chord, grows with the distance over its surface.
// So chords put cafés in order with no trigonometry, and no special case at a pole or at 180°.
// They are whole numbers, about 13 mm to a step, because V8 allocates for each fraction that it passes on.

const RADIUS_IN_STEPS = 500_000_000;

/** Chords further apart than this are in the same order as their `distanceMetres`, whatever the rounding. */
export const CHORD_TOLERANCE = 1;

/** Longer than any chord. */
export const NO_CHORD = 2 * RADIUS_IN_STEPS + 10 * CHORD_TOLERANCE;

export function toVector({ lat, lon }) {
  const north = lat * RADIANS_PER_DEGREE;
  const east = lon * RADIANS_PER_DEGREE;
  const radius = RADIUS_IN_STEPS * Math.cos(north);
  return { x: radius * Math.cos(east), y: radius * Math.sin(east), z: RADIUS_IN_STEPS * Math.sin(north) };
}

export const chordLength = (dx, dy, dz) => Math.sqrt(dx * dx + dy * dy + dz * dz) | 0;

export const chordOfMetres = (metres) =>
  (2 * RADIUS_IN_STEPS * Math.sin(metres / (2 * EARTH_RADIUS_METRES))) | 0;
