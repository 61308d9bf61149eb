import { z } from 'zod';
import { findCafeOwnedBy } from '../cafes/queries.js';
import { ownCafeSchema } from '../cafes/replies.js';
import { toOwnCafe } from '../cafes/rows.js';
import { subscriptionOf, subscriptionSchema, toSubscription } from '../subscriptions/rows.js';
import { applicationReplySchema, toApplication } from './rows.js';

export const ownershipSchema = z.object({
  application: applicationReplySchema.nullable(),
  cafe: ownCafeSchema.nullable(),
  subscription: subscriptionSchema.nullable(),
});

export const findLatestApplication = (connection, userId) =>
  connection
    .selectFrom('applications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();

/** How far this user has come as an owner: their latest application, their café and their plan. */
export async function describeOwnership({ db, clock }, user) {
  // In this order, an approved application is never seen without its café.
  const application = await findLatestApplication(db.read, user.id);
  const cafe = await findCafeOwnedBy(db.read, user.id);
  const subscription = await subscriptionOf(db.read, user.id).executeTakeFirst();
  return {
    application: application ? toApplication(application) : null,
    cafe: cafe ? toOwnCafe(cafe) : null,
    subscription: subscription ? toSubscription(subscription, clock.now()) : null,
  };
}
