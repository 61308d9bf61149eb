import fc from 'fast-check';
import { WEEKDAYS } from '../hours.js';
import { MINUTE } from '../time.js';

/** Checks a property on the same examples at every run. Takes arbitraries, then the check. */
export const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 200 });

/** Evenly spread. fast-check's own doubles crowd round zero. */
export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);

export const pointsWithin = (latitude) =>
  fc.record({ lat: between(-latitude, latitude), lon: between(-180, 180) });

const clockTimes = fc.constantFrom('00:00', '02:00', '08:30', '17:00', '23:00');

export const weeks = fc.dictionary(
  fc.constantFrom(...WEEKDAYS),
  fc.array(fc.tuple(clockTimes, clockTimes), { maxLength: 2 }),
);

/** Half hours over two weeks, so that many fall right on an opening or a closing. */
export const halfHours = fc.integer({ min: 1_000_000, max: 1_000_672 }).map((count) => count * 30 * MINUTE);
