import { z } from 'zod';
import { PAYMENT_OPTIONS } from '../../rules/cafes.js';
import { wrapLongitude } from '../../rules/geo.js';
import { CATEGORIES, LIST_LIMIT } from '../../rules/offers.js';
import { MAX_QUERY_LENGTH } from '../../rules/search.js';

export const MAX_ZOOM = 24;
const MAX_WALK_MINUTES = 24 * 60;

// Number() alone would take "" and "0x10".
const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;
const toNumber = (text) => (DECIMAL.test(text) ? Number(text) : NaN);
const isWithin = (value, limit) => Math.abs(value) <= limit;

/** A field whose text `read` turns into a value, or into undefined if it is not what `expected` says. */
function field(expected, read, { required = false } = {}) {
  const schema = z
    .string(`Give ${expected}`)
    .describe(expected)
    .transform((given, context) => {
      if (!required && !given.trim()) return undefined;
      const value = read(given);
      if (value === undefined) context.addIssue(`Give ${expected}`);
      return value;
    });
  return required ? schema : schema.optional();
}

function readBox(text) {
  const [west, south, east, north, extra] = text.split(',').map(toNumber);
  const isBox =
    isWithin(west, 360) &&
    isWithin(east, 360) &&
    isWithin(south, 90) &&
    isWithin(north, 90) &&
    south <= north;
  if (!isBox || extra !== undefined) return undefined;
  // A map that is panned across the antimeridian counts on past 180.
  return east - west >= 360
    ? [-180, south, 180, north]
    : [wrapLongitude(west), south, wrapLongitude(east), north];
}

function readPoint(text) {
  const [lat, lon, extra] = text.split(',').map(toNumber);
  return isWithin(lat, 90) && isWithin(lon, 180) && extra === undefined ? { lat, lon } : undefined;
}

function readZoom(text) {
  const zoom = toNumber(text);
  return zoom >= 0 && zoom <= MAX_ZOOM ? zoom : undefined;
}

const countUpTo = (max) =>
  field(`a whole number from 1 to ${max}`, (text) => {
    const count = toNumber(text);
    return Number.isInteger(count) && count >= 1 && count <= max ? count : undefined;
  });

const oneOf = (choices) =>
  field(`one of ${choices.join(', ')}`, (text) => {
    const typed = text.trim().toLowerCase();
    return choices.find((choice) => String(choice) === typed);
  });

export const nearField = field('LAT,LON in degrees, such as 40.99,29.03', readPoint);

const viewSchema = z.object({
  bbox: field('W,S,E,N in degrees, with S at most N, such as 29.02,40.98,29.04,41', readBox, {
    required: true,
  }),
  near: nearField,
  category: oneOf(CATEGORIES),
  payment: oneOf(PAYMENT_OPTIONS),
  openNow: oneOf([true, false]),
  maxWalk: countUpTo(MAX_WALK_MINUTES),
  q: field(`at most ${MAX_QUERY_LENGTH} characters`, (text) =>
    text.length <= MAX_QUERY_LENGTH ? text : undefined,
  ),
});

export const offersQuerySchema = viewSchema.extend({ limit: countUpTo(LIST_LIMIT) });

export const pinsQuerySchema = viewSchema.extend({
  zoom: field(`a zoom from 0 to ${MAX_ZOOM}`, readZoom, { required: true }),
});
