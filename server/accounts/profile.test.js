import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/time.js';
import { serverFor } from '../testing/testServer.js';
import { tallyAtOnce, twinServersFor } from '../testing/twinServers.js';
import { startSession } from './sessions.js';

const rowsOf = (db, table) => db.read.selectFrom(table).selectAll().execute();

const secondDevice = async ({ db, clock }, user) => ({
  token: await db.write((tx) => startSession(tx, user.id, clock.now())),
});

test('a token is stored hashed, and ends after 90 idle days', async (t) => {
  const { call, addUser, clock, db } = await serverFor(t);
  const as = await addUser();
  assert.ok(!JSON.stringify(await rowsOf(db, 'sessions')).includes(as.token));
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    clock.advance(days * DAY);
    assert.equal((await call('GET', '/me', { as })).status, status);
  }
});

test('signing out ends that session alone', async (t) => {
  const server = await serverFor(t);
  const phone = await server.addUser();
  const tablet = await secondDevice(server, phone);
  assert.equal((await server.call('POST', '/auth/sign-out', { as: phone })).status, 204);
  assert.equal((await server.call('GET', '/me', { as: phone })).status, 401);
  assert.equal((await server.call('GET', '/me', { as: tablet })).status, 200);
});

test('each setting changes by itself, and nothing else can be set', async (t) => {
  const { call, addUser } = await serverFor(t);
  const as = await addUser();
  const settingsAfter = async (body) => {
    const { user } = (await call('PATCH', '/me', { as, body })).body;
    assert.deepEqual((await call('GET', '/me', { as })).body.user, user);
    return [user.notifyEnabled, user.pushToken, user.role];
  };
  assert.deepEqual(await settingsAfter({ pushToken: 'abc' }), [true, 'abc', 'customer']);
  assert.deepEqual(await settingsAfter({ notifyEnabled: false, role: 'admin' }), [false, 'abc', 'customer']);
  assert.deepEqual(await settingsAfter({ pushToken: null }), [false, null, 'customer']);
});

test("deleting an account frees its open codes, forgets the person and keeps the café's figures", async (t) => {
  const server = await serverFor(t);
  const { call, db } = server;
  const cafe = await server.addCafe();
  const offer = await server.addOffer(cafe, { totalUses: 2, perUserLimit: 2 });
  const as = await server.addUser();
  const tablet = await secondDevice(server, as);
  await call('PUT', `/favourites/${cafe.id}`, { as });
  const draft = await server.addOffer(cafe, { status: 'draft' });
  await call('POST', `/offers/${draft.id}/publish`, { as: cafe.owner });
  const { code } = (await call('POST', `/offers/${offer.id}/claim`, { as })).body;
  await call('POST', '/codes/redeem', { as: cafe.owner, body: code });
  await call('POST', `/offers/${offer.id}/claim`, { as });

  assert.equal((await call('DELETE', '/me', { as })).status, 204);
  assert.equal((await call('GET', '/me', { as: tablet })).status, 401);
  const { status, remainingUses } = (await call('GET', `/offers/${offer.id}`)).body.offer;
  assert.deepEqual([status, remainingUses], ['live', 1]);
  assert.deepEqual((await rowsOf(db, 'codes')).map((row) => [row.status, row.userId, row.value]).sort(), [
    ['cancelled', null, null],
    ['redeemed', null, null],
  ]);
  assert.deepEqual([await rowsOf(db, 'favourites'), await rowsOf(db, 'pushes')], [[], []]);
});

test("deleting an owner suspends the café and cancels its customers' codes", async (t) => {
  const { call, addCafe, addOffer, addUser, db } = await serverFor(t);
  const cafe = await addCafe({ photoUrl: '/photos/front' });
  const offer = await addOffer(cafe);
  const as = await addUser();
  await call('POST', `/offers/${offer.id}/claim`, { as });
  await call('DELETE', '/me', { as: cafe.owner });
  const [{ status, ownerId, photoUrl }] = await rowsOf(db, 'cafes');
  assert.deepEqual([status, ownerId, photoUrl], ['suspended', null, null]);
  assert.equal((await call('GET', '/codes', { as })).body.codes[0].status, 'cancelled');
});

test('claims that race a deletion leave no open code behind', async (t) => {
  const { first, pick } = await twinServersFor(t);
  const cafe = await first.addCafe();
  const offers = await Promise.all(Array.from({ length: 12 }, () => first.addOffer(cafe)));
  const as = await first.addUser();
  const tally = await tallyAtOnce(12, (index) =>
    index === 5
      ? pick(index).call('DELETE', '/me', { as })
      : pick(index).call('POST', `/offers/${offers[index].id}/claim`, { as }),
  );
  assert.equal((tally[201] ?? 0) + (tally.signed_out ?? 0), 11);
  assert.ok((await rowsOf(first.db, 'offers')).every((offer) => offer.usesClaimed === 0));
  assert.ok((await rowsOf(first.db, 'codes')).every((code) => code.status === 'cancelled' && !code.value));
});
