import { z } from 'zod';
import { CAFE_STATUSES } from '../../rules/cafes.js';
import { OFFER_STATUSES, remainingUses } from '../../rules/offers.js';
import { cafeSchema } from '../../rules/schemas/cafe.js';
import { emailField, idField, timeField } from '../../rules/schemas/fields.js';
import { offerFields, withOfferRules } from '../../rules/schemas/offer.js';
import { newCafeRow } from '../cafes/rows.js';
import { newOfferRow } from '../offers/rows.js';
import { newSubscriptionRow } from '../subscriptions/rows.js';
import { parseAt } from './problems.js';

const countField = z.int('Enter a whole number from 0').min(0).default(0);

// Databases export "2027-01-01 09:00:00+03" and "…+0300", which mean the same as their ISO 8601 forms.
const toIsoForm = (text) =>
  text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`);

const exportedTimeField = z.preprocess(
  (time) => (typeof time === 'string' ? toIsoForm(time) : time),
  timeField,
);

const importedOfferFields = offerFields
  .extend({
    id: idField.nullish(),
    startsAt: exportedTimeField,
    endsAt: exportedTimeField,
    usesClaimed: countField,
    usesRedeemed: countField,
    status: z.enum(OFFER_STATUSES),
  })
  .refine((offer) => offer.usesClaimed <= offer.totalUses, {
    path: ['usesClaimed'],
    error: 'This cannot be above totalUses',
  })
  .refine((offer) => offer.usesRedeemed <= offer.usesClaimed, {
    path: ['usesRedeemed'],
    error: 'This cannot be above usesClaimed',
  });

const importedCafeSchema = cafeSchema.extend({
  id: idField.nullish(),
  status: z.enum(CAFE_STATUSES).nullish(),
  ownerEmail: emailField,
  planExpiresAt: exportedTimeField,
  offers: z.array(withOfferRules(importedOfferFields)).default([]),
});

/** The status that the server's own rules would have given the offer by now. */
function settledStatus(offer, hasPlan) {
  if (!hasPlan && ['live', 'sold_out'].includes(offer.status)) return 'paused';
  return offer.status === 'live' && remainingUses(offer) === 0 ? 'sold_out' : offer.status;
}

function toOfferRow(offer, { cafeId, hasPlan, now }) {
  const row = newOfferRow(offer, cafeId, now);
  row.status = settledStatus(offer, hasPlan);
  // What has started already is not news, so its café's followers get no push.
  if (offer.status !== 'draft' && offer.startsAt <= now) row.announcedAt = now;
  return row;
}

/** Checks one café as a file gives it, and returns what `storeCafes` takes. */
export function toCafeEntry({ where, value }, now) {
  const { ownerEmail, planExpiresAt, offers, ...fields } = parseAt(where, importedCafeSchema, value);
  const cafe = newCafeRow(fields, null, now);
  const hasPlan = planExpiresAt > now;
  return {
    where,
    ownerEmail,
    plan: { ...newSubscriptionRow(null, planExpiresAt), active: Number(hasPlan) },
    cafe,
    offers: offers.map((offer) => toOfferRow(offer, { cafeId: cafe.id, hasPlan, now })),
  };
}

const keysOutside = (schema, value) => Object.keys(value).filter((key) => !Object.hasOwn(schema.shape, key));

/** The fields of a valid café that the import does not read, which may be misspellings. */
export const unreadFields = (value) => [
  ...keysOutside(importedCafeSchema, value),
  ...(value.offers ?? []).flatMap((offer) => keysOutside(importedOfferFields, offer)),
];
