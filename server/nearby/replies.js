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

const OFFERS_START = Buffer.from('{"offers":[');
const CAFES_START = Buffer.from('],"cafes":[');

/** The body of /offers, from two `JsonList`s, in the buffer that `allocate(length)` gives. */
export function offersBody({ offers, cafes }, now, allocate) {
  const ending = `],"now":"${toIso(now)}"}`;
  const body = allocate(
    OFFERS_START.length + offers.byteLength + CAFES_START.length + cafes.byteLength + ending.length,
  );
  const offersEnd = offers.copyTo(body, OFFERS_START.copy(body));
  body.write(ending, cafes.copyTo(body, offersEnd + CAFES_START.copy(body, offersEnd)));
  return body;
}

export const pinsBody = (pins, now) => JSON.stringify({ ...pins, now: toIso(now) });
