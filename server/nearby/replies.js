import { z } from 'zod';
import { CATEGORIES } from '../../rules/offers.js';
import { isoTime, publicCafeSchema, publicOfferSchema } from '../../rules/schemas/replies.js';
import { toIso } from '../../rules/time.js';

const countsSchema = z.record(z.enum(CATEGORIES), z.int());

export const offersReplySchema = z.object({
  offers: z.array(publicOfferSchema),
  cafes: z.array(publicCafeSchema),
  now: isoTime,
});

export const pinsReplySchema = z.object({
  pins: z.array(
    z.object({
      id: z.string(),
      lat: z.number(),
      lon: z.number(),
      offerCount: z.int(),
      cafeCount: z.int(),
      counts: countsSchema,
      cafeId: z.string().optional(),
      offerId: z.string().optional(),
      bounds: z.array(z.number()).length(4).optional(),
    }),
  ),
  total: z.int(),
  counts: countsSchema,
  now: isoTime,
});

/**
 * A value's JSON as UTF-8, one byte to a character. Such strings take half the memory of text with
 * Turkish letters in it, and become a reply by copying alone.
 */
export const toJsonBytes = (value) => Buffer.from(JSON.stringify(value)).toString('latin1');

function joinJson(items) {
  let joined = '';
  for (const { json } of items) joined = joined ? `${joined},${json}` : json;
  return joined;
}

/** The body of /offers, from offers and cafés that carry their `json` from `toJsonBytes`. */
export const offersBody = ({ offers, cafes }, now) =>
  Buffer.from(
    `{"offers":[${joinJson(offers)}],"cafes":[${joinJson(cafes)}],"now":"${toIso(now)}"}`,
    'latin1',
  );

export const pinsBody = (pins, now) => JSON.stringify({ ...pins, now: toIso(now) });
