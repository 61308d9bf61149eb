import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time.js';
import { newUserRow } from '../accounts/users.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { twinServersFor } from '../testing/twinServers.js';
import { tidyPushes } from './pushes.js';

const pushesTo = async (server, as) =>
  (await server.call('GET', '/notifications', { as })).body.notifications;
const storedPushes = ({ db }) => db.read.selectFrom('pushes').selectAll().execute();
const act = (server, cafe, offer, action) =>
  server.call('POST', `/offers/${offer.id}/${action}`, { as: cafe.owner });

async function followedCafe(server, cafeFields) {
  const cafe = await server.addCafe(cafeFields);
  const as = await server.addUser();
  await server.call('PUT', `/favourites/${cafe.id}`, { as });
  return { server, cafe, as };
}

async function publish(server, cafe, fields) {
  const offer = await server.addOffer(cafe, { status: 'draft', ...fields });
  assert.equal((await act(server, cafe, offer, 'publish')).status, 200);
  return offer;
}

test('a publish reaches the followers who have notifications on', async (t) => {
  const { server, cafe, as } = await followedCafe(await serverFor(t));
  const [muted, stranger] = [await server.addUser(), await server.addUser()];
  await server.call('PUT', `/favourites/${cafe.id}`, { as: muted });
  await server.call('PATCH', '/me', { as: muted, body: { notifyEnabled: false } });
  const { id } = await publish(server, cafe);
  assert.deepEqual(await pushesTo(server, as), [
    { id, offerId: id, title: 'Martı Kahve', body: 'Latte', createdAt: toIso(NOON) },
  ]);
  assert.deepEqual([await pushesTo(server, muted), await pushesTo(server, stranger)], [[], []]);
});

test('a push is listed for a day while its offer is visible, and a resume sends no other', async (t) => {
  const { server, cafe, as } = await followedCafe(await serverFor(t));
  const offer = await publish(server, cafe);
  await act(server, cafe, offer, 'pause');
  assert.deepEqual(await pushesTo(server, as), []);
  server.clock.advance(DAY - 1);
  await act(server, cafe, offer, 'publish');
  await tidyPushes(server.db, server.clock.now());
  assert.equal((await pushesTo(server, as))[0].createdAt, toIso(NOON));
  server.clock.advance(2);
  assert.deepEqual(await pushesTo(server, as), []);
  await tidyPushes(server.db, server.clock.now());
  assert.deepEqual(await storedPushes(server), []);
});

test('a café reaches a follower three times in any 24 hours, however many publish at once', async (t) => {
  const { first, pick } = await twinServersFor(t);
  const { cafe, as } = await followedCafe(first);
  await Promise.all(Array.from({ length: 8 }, (_, index) => publish(pick(index), cafe)));
  first.clock.advance(DAY - 1);
  await publish(first, cafe);
  assert.equal((await storedPushes(first)).length, 3);

  const otherCafe = await first.addCafe();
  await first.call('PUT', `/favourites/${otherCafe.id}`, { as });
  await publish(first, otherCafe);
  first.clock.advance(1);
  await publish(first, cafe);
  assert.equal((await storedPushes(first)).length, 5);
});

test('a scheduled offer is announced when it starts, once between two servers', async (t) => {
  const { first, second } = await twinServersFor(t);
  const { cafe, as } = await followedCafe(first);
  await publish(first, cafe, { startsAt: NOON + HOUR });
  await second.app.context.timekeeper.catchUp();
  assert.deepEqual(await storedPushes(first), []);
  first.clock.advance(HOUR);
  const lists = await Promise.all([pushesTo(first, as), pushesTo(second, as)]);
  assert.deepEqual([lists[0].length, lists[1].length, (await storedPushes(first)).length], [1, 1, 1]);
});

test('a scheduled offer that has ended or lapsed by the time it is noticed is not announced', async (t) => {
  const server = await serverFor(t);
  const ending = await followedCafe(server);
  const lapsing = await followedCafe(server, { planExpiresAt: NOON + 2 * HOUR });
  await publish(server, ending.cafe, { startsAt: NOON + HOUR, endsAt: NOON + HOUR + MINUTE });
  await publish(server, lapsing.cafe, { startsAt: NOON + HOUR });
  server.clock.advance(3 * HOUR);
  await pushesTo(server, ending.as);
  assert.deepEqual(await storedPushes(server), []);
});

test('followers beyond the first batch are reached', async (t) => {
  const server = await serverFor(t);
  const cafe = await server.addCafe();
  const users = Array.from({ length: 2001 }, () => newUserRow({ email: null }, NOON));
  await server.db.write(async (tx) => {
    await tx.insertInto('users').values(users).execute();
    const favourites = users.map(({ id }) => ({ userId: id, cafeId: cafe.id, createdAt: NOON }));
    await tx.insertInto('favourites').values(favourites).execute();
  });
  await publish(server, cafe);
  assert.equal((await storedPushes(server)).length, 2001);
});
