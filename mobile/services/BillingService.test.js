import { answerRequests, createTestStore } from '../testing/render';
import { createBillingService } from './BillingService';

const ACTIVE = { active: true, expiresAt: '2027-04-09T09:00:00.000Z', productId: 'monthly' };

function billingWith(storeAnswer, subscription = null) {
  const requests = answerRequests({
    'GET /plan': () => ({ productId: 'monthly', price: 499_00 }),
    'GET /me': () => ({ subscription }),
    'POST /subscription': () => ({ subscription: ACTIVE }),
  });
  return { requests, billing: createBillingService(createTestStore().dispatch, storeAnswer) };
}

test("a purchase sends the local store's receipt, and gives the plan that the server recorded", async () => {
  const { billing, requests } = billingWith('approved');
  expect((await billing.getPlan()).price).toBe(499_00);
  expect(await billing.status()).toEqual({ active: false, expiresAt: null, productId: null });
  expect(await billing.purchase()).toEqual(ACTIVE);
  expect(JSON.parse(requests.at(-1).data)).toEqual({ receipt: { store: 'local' } });
});

test('Restore only reads, so it never extends a plan', async () => {
  const { billing, requests } = billingWith('approved', ACTIVE);
  expect(await billing.restore()).toEqual(ACTIVE);
  expect(requests.map(({ method }) => method)).toEqual(['get']);
});

test.each([
  ['cancelled', 'purchase', 'purchase_cancelled'],
  ['unreachable', 'purchase', 'store_unreachable'],
  ['unreachable', 'restore', 'store_unreachable'],
])('a store that answers %s fails a %s, and the server hears nothing', async (answer, action, key) => {
  const { billing, requests } = billingWith(answer);
  await expect(billing[action]()).rejects.toMatchObject({ key });
  expect(requests).toEqual([]);
});
