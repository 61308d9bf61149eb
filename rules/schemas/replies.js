import { z } from 'zod';
import { PAYMENT_OPTIONS } from '../cafes.js';
import { CATEGORIES, OFFER_STATUSES, OFFER_TYPES } from '../offers.js';

// What anyone may see of an offer and a café: the server's replies and the app's saved list.

export const isoTime = z.iso.datetime();

export const publicOfferSchema = z.object({
  id: z.string(),
  cafeId: z.string(),
  title: z.string(),
  category: z.enum(CATEGORIES),
  type: z.enum(OFFER_TYPES),
  originalPrice: z.int().nullable(),
  dealPrice: z.int().nullable(),
  giftText: z.string().nullable(),
  remainingUses: z.int(),
  perUserLimit: z.int(),
  startsAt: isoTime,
  endsAt: isoTime,
  status: z.enum(OFFER_STATUSES),
});

export const publicCafeSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  paymentOptions: z.array(z.enum(PAYMENT_OPTIONS)),
  hours: z.record(z.string(), z.array(z.array(z.string()).length(2))).nullable(),
  photoUrl: z.string().nullable(),
  status: z.literal('suspended').optional(),
});
