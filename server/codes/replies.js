import { z } from 'zod';
import { CODE_STATUSES, codeStatusAt } from '../../rules/codes.js';
import { isoTime, publicCafeSchema, publicOfferSchema } from '../../rules/schemas/replies.js';
import { toIso } from '../../rules/time.js';

export const codeSchema = publicOfferSchema
  .pick({ title: true, type: true, originalPrice: true, dealPrice: true, giftText: true })
  .extend({
    id: z.string(),
    offerId: z.string(),
    value: z.string(),
    status: z.enum(CODE_STATUSES),
    createdAt: isoTime,
    expiresAt: isoTime,
    redeemedAt: isoTime.nullable(),
    cafe: publicCafeSchema.pick({ id: true, name: true, lat: true, lon: true }),
  });

/** `row` is a code with its café's `cafeId`, `cafeName`, `lat` and `lon`. */
export const toPublicCode = (row, now) => ({
  id: row.id,
  offerId: row.offerId,
  value: row.value,
  status: codeStatusAt(row, now),
  title: row.title,
  type: row.type,
  originalPrice: row.originalPrice,
  dealPrice: row.dealPrice,
  giftText: row.giftText,
  createdAt: toIso(row.createdAt),
  expiresAt: toIso(row.expiresAt),
  redeemedAt: toIso(row.redeemedAt),
  cafe: { id: row.cafeId, name: row.cafeName, lat: row.lat, lon: row.lon },
});
