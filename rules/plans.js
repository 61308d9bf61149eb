import { toMillis } from './time.js';

/** A plan ends by the clock, whether or not its lapse has been written or heard of yet. */
export const isPlanActive = (subscription, now) =>
  Boolean(subscription?.active) && now < toMillis(subscription.expiresAt);
