import { z } from 'zod';
import { isPlanActive } from '../../rules/plans.js';
import { isoTime } from '../../rules/schemas/replies.js';
import { toIso } from '../../rules/time.js';

export const PRODUCT_ID = 'monthly';

export const subscriptionSchema = z.object({
  active: z.boolean(),
  productId: z.string(),
  expiresAt: isoTime,
});

export const newSubscriptionRow = (userId, expiresAt) => ({
  userId,
  active: 1,
  productId: PRODUCT_ID,
  expiresAt,
});

export const toSubscription = (row, now) => ({
  active: isPlanActive(row, now),
  productId: row.productId,
  expiresAt: toIso(row.expiresAt),
});

export const subscriptionOf = (connection, userId) =>
  connection.selectFrom('subscriptions').selectAll().where('userId', '=', userId);
