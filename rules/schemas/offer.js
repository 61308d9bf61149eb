import { z } from 'zod';
import { CATEGORIES, OFFER_TYPES } from '../offers.js';
import { lineOfText, timeField } from './fields.js';
import { PROBLEMS } from './problems.js';

export const MAX_TITLE_LENGTH = 60;
export const MAX_GIFT_LENGTH = 80;
const MAX_PRICE = 100_000_00;

const priceField = z.int(PROBLEMS.price).positive().max(MAX_PRICE, PROBLEMS.priceTooHigh);

/** Each field alone. Extend this, then pass it through `withOfferRules`. */
export const offerFields = z.object({
  title: lineOfText(MAX_TITLE_LENGTH),
  category: z.enum(CATEGORIES),
  type: z.enum(OFFER_TYPES),
  originalPrice: priceField.nullish(),
  dealPrice: priceField.nullish(),
  giftText: lineOfText(MAX_GIFT_LENGTH).nullish(),
  totalUses: z.int(PROBLEMS.totalUses).min(1).max(10_000),
  perUserLimit: z.int(PROBLEMS.perUserLimit).min(1).max(10),
  startsAt: timeField,
  endsAt: timeField,
});

function checkAcrossFields(offer, context) {
  const report = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (offer.type === 'gift') {
    if (offer.giftText == null) report('giftText', PROBLEMS.required);
  } else if (offer.originalPrice == null || offer.dealPrice == null) {
    if (offer.originalPrice == null) report('originalPrice', PROBLEMS.price);
    if (offer.dealPrice == null) report('dealPrice', PROBLEMS.price);
  } else if (offer.dealPrice >= offer.originalPrice) {
    report('dealPrice', PROBLEMS.dealNotLower);
  }
  if (offer.endsAt <= offer.startsAt) report('endsAt', PROBLEMS.endsBeforeStart);
}

const keepOwnKindOfTerms = (offer) =>
  offer.type === 'gift'
    ? { ...offer, originalPrice: offer.originalPrice ?? null, dealPrice: null }
    : { ...offer, giftText: null };

export const withOfferRules = (fields) => fields.superRefine(checkAcrossFields).transform(keepOwnKindOfTerms);

export const offerSchema = withOfferRules(offerFields);

export const offerChangesSchema = offerFields.partial();

/** For a stored offer with checked changes laid over it: only the rules across fields are left. */
export const changedOfferSchema = withOfferRules(z.looseObject({}));
