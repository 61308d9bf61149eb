import { randomUUID } from 'node:crypto';
import { offerStatusAt, remainingUses } from '../../rules/offers.js';
import { toIso } from '../../rules/time.js';

/** The row for an offer that passed `offerSchema`. It is a draft unless it says otherwise. */
export const newOfferRow = (offer, cafeId, now) => ({
  id: offer.id ?? randomUUID(),
  cafeId,
  title: offer.title,
  category: offer.category,
  type: offer.type,
  originalPrice: offer.originalPrice ?? null,
  dealPrice: offer.dealPrice ?? null,
  giftText: offer.giftText ?? null,
  totalUses: offer.totalUses,
  usesClaimed: offer.usesClaimed ?? 0,
  usesRedeemed: offer.usesRedeemed ?? 0,
  perUserLimit: offer.perUserLimit,
  startsAt: offer.startsAt,
  endsAt: offer.endsAt,
  status: offer.status ?? 'draft',
  announcedAt: offer.announcedAt ?? null,
  createdAt: now,
});

export const toPublicOffer = (row, now) => ({
  id: row.id,
  cafeId: row.cafeId,
  title: row.title,
  category: row.category,
  type: row.type,
  originalPrice: row.originalPrice,
  dealPrice: row.dealPrice,
  giftText: row.giftText,
  remainingUses: remainingUses(row),
  perUserLimit: row.perUserLimit,
  startsAt: toIso(row.startsAt),
  endsAt: toIso(row.endsAt),
  status: offerStatusAt(row, now),
});

/** What the owner sees of their own offer. */
export const toOwnOffer = (row, now) => ({
  ...toPublicOffer(row, now),
  totalUses: row.totalUses,
  usesClaimed: row.usesClaimed,
  usesRedeemed: row.usesRedeemed,
});
