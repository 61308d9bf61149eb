import { z } from 'zod';
import { DAY, MINUTE, toMillis, TURKEY_OFFSET, turkeyClock } from '../time.js';
import { offerFields, withOfferRules } from './offer.js';
import { PROBLEMS } from './problems.js';
import { priceAsTyped, typedCount, typedPrice } from './typedNumbers.js';

// The offer editor holds numbers as the text that was typed, and times as epoch milliseconds.

const { originalPrice, dealPrice, giftText, totalUses, perUserLimit } = offerFields.shape;

const requiredPrice = typedPrice.pipe(originalPrice);
const blankAsNull = (text) => text.trim() || null;

/** Gives an offer as `offerSchema` would. `now()` is asked at each check. */
export function offerFormSchema(now) {
  const shared = offerFields.pick({ title: true, category: true }).extend({
    totalUses: typedCount.pipe(totalUses),
    perUserLimit: typedCount.pipe(perUserLimit),
    startsAt: z.number(PROBLEMS.required),
    endsAt: z.number(PROBLEMS.required).refine((time) => time > now(), PROBLEMS.endsInPast),
  });
  return withOfferRules(
    z.discriminatedUnion('type', [
      shared.extend({
        type: z.literal('discount'),
        originalPrice: requiredPrice,
        dealPrice: typedPrice.pipe(dealPrice),
      }),
      shared.extend({
        type: z.literal('gift'),
        originalPrice: z.preprocess(blankAsNull, requiredPrice.nullable()),
        giftText,
      }),
    ]),
  );
}

export const toOfferForm = (offer, language) => ({
  title: offer.title,
  category: offer.category,
  type: offer.type,
  originalPrice: priceAsTyped(offer.originalPrice, language),
  dealPrice: priceAsTyped(offer.dealPrice, language),
  giftText: offer.giftText ?? '',
  totalUses: String(offer.totalUses),
  perUserLimit: String(offer.perUserLimit),
  startsAt: toMillis(offer.startsAt),
  endsAt: toMillis(offer.endsAt),
});

/** What the editor starts from: a discount that runs for a day from this minute. */
export function blankOffer(now) {
  const startsAt = Math.floor(now / MINUTE) * MINUTE;
  return {
    title: '',
    category: 'coffee',
    type: 'discount',
    totalUses: 20,
    perUserLimit: 1,
    startsAt,
    endsAt: startsAt + DAY,
  };
}

/** The offer a day later at the same hours, or on the first day after that whose run has not ended. */
export function nextRunOf(offer, now) {
  const endsAt = toMillis(offer.endsAt);
  const days = Math.max(1, Math.floor((now - endsAt) / DAY) + 1);
  return { ...offer, startsAt: toMillis(offer.startsAt) + days * DAY, endsAt: endsAt + days * DAY };
}

/** A time as the pickers hold it: Turkey's { date: "2027-03-10", time: "08:30" }. */
export const toWallClock = (time) => ({
  date: turkeyClock(time).format('YYYY-MM-DD'),
  time: turkeyClock(time).format('HH:mm'),
});

/** Null while either part is missing. */
export function fromWallClock({ date, time }) {
  const millis = Date.parse(`${date}T${time}:00Z`) - TURKEY_OFFSET;
  return Number.isNaN(millis) ? null : millis;
}
