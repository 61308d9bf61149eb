import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { twinServersFor } from '../testing/twinServers.js';
import { addPlanDays } from './plans.js';

const LOCAL_BILLING = { env: { BILLING: 'local' } };

const purchase = ({ call }, as) =>
  call('POST', '/subscription', { as, body: { receipt: { store: 'local' } } });

const mapIds = async ({ call }) =>
  (await call('GET', '/offers', { query: { bbox: '29,40.9,29.1,41' } })).body.offers.map(({ id }) => id);

const statusesOf = async ({ call }, as) =>
  Object.fromEntries(
    (await call('GET', '/panel/offers', { as })).body.offers.map(({ title, status }) => [title, status]),
  );

test('by default nobody can give themselves a plan, and /plan says whom to ask', async (t) => {
  const server = await serverFor(t, { env: { PLAN_PRICE: '75000', SUPPORT_EMAIL: 'help@example.com' } });
  const { owner } = await server.addCafe({ planExpiresAt: null });
  const { status, body } = await purchase(server, owner);
  assert.deepEqual([status, body.error], [403, 'billing_off']);
  assert.equal((await server.call('GET', '/me', { as: owner })).body.subscription, null);
  assert.deepEqual((await server.call('GET', '/plan')).body, {
    productId: 'monthly',
    price: 750_00,
    days: 30,
    acceptsLocalPurchases: false,
    supportEmail: 'help@example.com',
  });
});

test('a local purchase gives 30 days, in the demo or with BILLING=local, however often it is sent', async (t) => {
  for (const options of [LOCAL_BILLING, { isDemo: true }]) {
    const server = await serverFor(t, options);
    const { owner } = await server.addCafe({ planExpiresAt: null });
    for (const { body } of await Promise.all([1, 2, 3].map(() => purchase(server, owner)))) {
      assert.deepEqual(body.subscription, {
        active: true,
        productId: 'monthly',
        expiresAt: toIso(NOON + 30 * DAY),
      });
    }
  }
});

test('a purchase never shortens a longer plan', async (t) => {
  const server = await serverFor(t, LOCAL_BILLING);
  const { owner } = await server.addCafe({ planExpiresAt: NOON + 90 * DAY });
  assert.equal((await purchase(server, owner)).body.subscription.expiresAt, toIso(NOON + 90 * DAY));
});

test('days that are granted at once all count', async (t) => {
  const { addUser, db } = await serverFor(t);
  const user = await addUser();
  const plans = await Promise.all([1, 2, 4].map((days) => addPlanDays(db, user.id, days, NOON)));
  assert.equal(Math.max(...plans.map(({ expiresAt }) => expiresAt)), NOON + 7 * DAY);
});

test('a lapse pauses live, scheduled and sold-out offers at its very moment, and no others', async (t) => {
  const server = await serverFor(t);
  const cafe = await server.addCafe({ planExpiresAt: NOON + HOUR });
  const live = await server.addOffer(cafe, { title: 'live' });
  await server.addOffer(cafe, { title: 'scheduled', startsAt: NOON + DAY });
  await server.addOffer(cafe, { title: 'soldOut', status: 'sold_out', usesClaimed: 20 });
  await server.addOffer(cafe, { title: 'draft', status: 'draft' });
  await server.addOffer(cafe, { title: 'ended', status: 'ended' });
  const neighbours = await server.addOffer(await server.addCafe({ lat: 40.99 }));

  server.clock.advance(HOUR - 1);
  assert.deepEqual((await mapIds(server)).sort(), [live.id, neighbours.id].sort());
  server.clock.advance(1);
  assert.deepEqual(await mapIds(server), [neighbours.id]);
  assert.deepEqual(await statusesOf(server, cafe.owner), {
    live: 'paused',
    scheduled: 'paused',
    soldOut: 'paused',
    draft: 'draft',
    ended: 'ended',
  });
  assert.equal((await server.call('GET', '/me', { as: cafe.owner })).body.subscription.active, false);
});

test('after a lapse an open code is still redeemed, and after renewal the owner resumes', async (t) => {
  const server = await serverFor(t, LOCAL_BILLING);
  const cafe = await server.addCafe({ planExpiresAt: NOON + MINUTE });
  const offer = await server.addOffer(cafe);
  const { code } = (await server.call('POST', `/offers/${offer.id}/claim`, { as: await server.addUser() }))
    .body;
  const resume = () => server.call('POST', `/offers/${offer.id}/publish`, { as: cafe.owner });

  server.clock.advance(2 * MINUTE);
  assert.equal(
    (await server.call('POST', '/codes/redeem', { as: cafe.owner, body: { value: code.value } })).status,
    200,
  );
  assert.equal((await resume()).body.error, 'no_subscription');
  await purchase(server, cafe.owner);
  assert.deepEqual(await mapIds(server), []);
  await resume();
  assert.deepEqual(await mapIds(server), [offer.id]);
});

test('a renewal still pauses the offers of a plan that ran out while no server was running', async (t) => {
  const server = await serverFor(t);
  const cafe = await server.addCafe({ planExpiresAt: NOON + HOUR });
  await server.addOffer(cafe);
  const plan = await addPlanDays(server.db, cafe.owner.id, 10, NOON + DAY);
  assert.equal(plan.expiresAt, NOON + 11 * DAY);
  assert.deepEqual(await statusesOf(server, cafe.owner), { Latte: 'paused' });
});

test('publishing on one server while a plan lapses on another leaves nothing live', async (t) => {
  // Each gets a clock of its own.
  const { first: early, second: late } = await twinServersFor(t, { clock: undefined });
  const cafe = await early.addCafe({ planExpiresAt: NOON + HOUR });
  const drafts = [];
  for (let count = 0; count < 20; count += 1) drafts.push(await early.addOffer(cafe, { status: 'draft' }));
  await late.app.context.timekeeper.catchUp();

  const publishes = drafts.map(({ id }) => early.call('POST', `/offers/${id}/publish`, { as: cafe.owner }));
  await Promise.race(publishes);
  late.clock.advance(HOUR);
  await Promise.all([mapIds(late), ...publishes]);
  const { offers } = (await late.call('GET', '/panel/offers', { as: cafe.owner })).body;
  assert.ok(offers.some(({ status }) => status === 'paused'));
  assert.deepEqual(
    offers.filter(({ status }) => status === 'live'),
    [],
  );
});
