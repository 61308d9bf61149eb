import { randomInt, randomUUID } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, codeExpiry } from '../../rules/codes.js';

export const randomCodeValue = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** An open code on the offer's present terms. `useNumber` counts from 1 up to the offer's per-user limit. */
export const newCodeRow = (offer, { userId, useNumber = 1, claimNumber = 1 }, now) => ({
  id: randomUUID(),
  offerId: offer.id,
  userId,
  value: randomCodeValue(),
  status: 'open',
  title: offer.title,
  type: offer.type,
  originalPrice: offer.originalPrice,
  dealPrice: offer.dealPrice,
  giftText: offer.giftText,
  perUserLimit: offer.perUserLimit,
  useNumber,
  claimNumber,
  createdAt: now,
  expiresAt: codeExpiry(offer, now),
  redeemedAt: null,
  redeemedBy: null,
});
