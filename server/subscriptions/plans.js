import { Refusal } from '../../rules/refusals/index.js';
import { DAY } from '../../rules/time.js';
import { lockUser } from '../accounts/users.js';
import { locking } from '../db/engines.js';
import { recordChange } from '../live/changes.js';
import { lapsePlans } from './lapse.js';
import { newSubscriptionRow, PRODUCT_ID, subscriptionOf } from './rows.js';

const PLAN_DAYS = 30;

/** A local purchase costs nothing, so only the demo, or an operator who asked for it, accepts one. */
const acceptsLocalPurchases = ({ config, isDemo }) => Boolean(isDemo) || config.BILLING === 'local';

export const describePlan = (context) => ({
  productId: PRODUCT_ID,
  price: context.config.PLAN_PRICE,
  days: PLAN_DAYS,
  acceptsLocalPurchases: acceptsLocalPurchases(context),
  supportEmail: context.config.SUPPORT_EMAIL ?? null,
});

/** Makes the plan active until `newEnd(paidUntil)`, where `paidUntil` is its end, or now if that has passed. */
function renewPlan(db, userId, now, newEnd) {
  return db.write(async (tx) => {
    await lockUser(tx, userId);
    // No server may have been running when the old plan ran out.
    await lapsePlans(tx, [userId], now);
    const current = await locking(tx, subscriptionOf(tx, userId), 'subscriptions').executeTakeFirst();
    const plan = newSubscriptionRow(userId, newEnd(Math.max(current?.expiresAt ?? now, now)));
    await tx
      .insertInto('subscriptions')
      .values(plan)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(plan))
      .execute();
    await recordChange(tx, 'user', userId);
    return plan;
  });
}

/** Days that were paid for outside the app come after those that are left. */
export const addPlanDays = (db, userId, days, now) =>
  renewPlan(db, userId, now, (paidUntil) => paidUntil + days * DAY);

/** Resolves to when the receipt's plan ends. Another store's check of its receipts belongs here. */
async function verifyReceipt(context, { store }) {
  if (store === 'local' && acceptsLocalPurchases(context)) return context.clock.now() + PLAN_DAYS * DAY;
  throw new Refusal('billing_off');
}

/** A receipt names an end, not a length, so sending it twice does not add up. */
export async function recordPurchase(context, userId, receipt) {
  const endsAt = await verifyReceipt(context, receipt);
  return renewPlan(context.db, userId, context.clock.now(), (paidUntil) => Math.max(paidUntil, endsAt));
}
