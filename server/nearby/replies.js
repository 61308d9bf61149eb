import { z } from 'zod';
import { CATEGORIES } from '../../rules/offers.js';
import { isoTime, publicCafeSchema, publicOfferSchema } from '../../rules/schemas/replies.js';
import { toIso } from '../../rules/time.js';

export const JSON_TYPE = 'application/json; charset=utf-8';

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
 * A comma and a value's JSON, as UTF-8 with one byte to a character. Such strings take half the memory
 * of text with Turkish letters in it, and become a reply by copying alone.
 */
export const toListItem = (value) => Buffer.from(`,${JSON.stringify(value)}`).toString('latin1');

// Measured a third faster than `join`.
const joinItems = (items) => items.reduce((list, item) => (list ? list + item : item.slice(1)), '');

/** The body of /offers, from lists of `toListItem`'s strings. */
export const offersBody = ({ offers, cafes }, now) =>
  Buffer.from(
    `{"offers":[${joinItems(offers)}],"cafes":[${joinItems(cafes)}],"now":"${toIso(now)}"}`,
    'latin1',
  );

export const pinsBody = (pins, now) => JSON.stringify({ ...pins, now: toIso(now) });
