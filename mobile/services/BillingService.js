import { subscriptionApi } from '../redux/api/subscription';

const { plan, recordPurchase, recheckSubscription } = subscriptionApi.endpoints;

/** How the local store can be told to answer. */
export const STORE_ANSWERS = ['approved', 'cancelled', 'unreachable'];

/**
 * The local version of the billing interface. It charges nothing.
 *
 * - `getPlan()` gives { productId, price, days, acceptsLocalPurchases, supportEmail }.
 * - `purchase()`, `restore()` and `status()` give { active, expiresAt, productId }.
 * - A failure has a `key`: `purchase_cancelled`, `store_unreachable`, or that of the server's refusal.
 */
export function createBillingService(dispatch, storeAnswer = 'approved') {
  const status = () => dispatch(recheckSubscription.initiate()).unwrap();
  const failure = (key) => Promise.reject(Object.assign(new Error(key), { key }));
  return {
    getPlan: () => dispatch(plan.initiate(undefined, { subscribe: false, forceRefetch: true })).unwrap(),
    status,
    purchase() {
      if (storeAnswer === 'unreachable') return failure('store_unreachable');
      if (storeAnswer === 'cancelled') return failure('purchase_cancelled');
      return dispatch(recordPurchase.initiate({ store: 'local' })).unwrap();
    },
    // The local store keeps no receipts: the server's record is all there is to restore.
    restore: () => (storeAnswer === 'unreachable' ? failure('store_unreachable') : status()),
  };
}
