import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { test } from 'node:test';
import { HOUR, MINUTE, toIso } from '../../rules/time.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { tallyAtOnce, twinServersFor } from '../testing/twinServers.js';
import { claimOffer } from './claim.js';
import { newCodeRow } from './rows.js';

const claim = (server, offer, as) => server.call('POST', `/offers/${offer.id}/claim`, { as });
const stored = ({ db }, offer) =>
  db.read.selectFrom('offers').selectAll().where('id', '=', offer.id).executeTakeFirst();

async function sceneOn(server, offerFields) {
  const cafe = await server.addCafe();
  return { server, cafe, offer: await server.addOffer(cafe, offerFields), as: await server.addUser() };
}

test('a claim takes one use and gives a code for 30 minutes', async (t) => {
  const { server, offer, as } = await sceneOn(await serverFor(t), { totalUses: 5 });
  const { status, body } = await claim(server, offer, as);
  assert.deepEqual([status, body.offer.remainingUses], [201, 4]);
  assert.match(body.code.value, /^[2-9A-HJ-NP-Z]{6}$/);
  assert.equal(body.code.expiresAt, toIso(NOON + 30 * MINUTE));
  assert.deepEqual((await server.call('GET', '/codes', { as })).body.codes, [body.code]);
});

test('the holder of the last use gets their code again, and anyone else is told it is sold out', async (t) => {
  const { server, offer, as } = await sceneOn(await serverFor(t), { totalUses: 1 });
  const { body } = await claim(server, offer, as);
  assert.equal(body.offer.status, 'sold_out');
  const again = await claim(server, offer, as);
  assert.deepEqual([again.status, again.body.error, again.body.code], [409, 'already_holding', body.code]);
  assert.equal((await claim(server, offer, await server.addUser())).body.error, 'sold_out');
});

test('an offer that is not visible cannot be claimed', async (t) => {
  const { server, cafe, as } = await sceneOn(await serverFor(t));
  const offers = [
    await server.addOffer(cafe, { status: 'draft' }),
    await server.addOffer(cafe, { status: 'paused' }),
    await server.addOffer(cafe, { status: 'ended' }),
    await server.addOffer(cafe, { startsAt: NOON + 1 }),
    await server.addOffer(cafe, { endsAt: NOON }),
    await server.addOffer(await server.addCafe({ status: 'suspended' })),
    await server.addOffer(await server.addCafe({ planExpiresAt: NOON })),
  ];
  for (const offer of offers) assert.equal((await claim(server, offer, as)).body.error, 'not_live');
  assert.equal((await claim(server, { id: 'nothing' }, as)).status, 404);
});

test("a code is cancelled by its holder alone, and a paused offer's use comes back without reviving it", async (t) => {
  const { server, cafe, offer, as } = await sceneOn(await serverFor(t), { totalUses: 1 });
  const { code } = (await claim(server, offer, as)).body;
  await server.call('POST', `/offers/${offer.id}/pause`, { as: cafe.owner });
  assert.equal((await server.call('POST', `/codes/${code.id}/cancel`, { as: cafe.owner })).status, 404);
  assert.equal((await server.call('POST', `/codes/${code.id}/cancel`, { as })).body.code.status, 'cancelled');
  const { status, usesClaimed } = await stored(server, offer);
  assert.deepEqual([status, usesClaimed], ['paused', 0]);
});

test('codes are listed newest first, even within a millisecond', async (t) => {
  const { server, offer, as } = await sceneOn(await serverFor(t));
  const ids = [];
  for (let round = 0; round < 6; round += 1) {
    ids.unshift((await claim(server, offer, as)).body.code.id);
    await server.call('POST', `/codes/${ids[0]}/cancel`, { as });
  }
  const { codes } = (await server.call('GET', '/codes', { as })).body;
  assert.deepEqual(
    codes.map((code) => code.id),
    ids,
  );
  assert.equal((await server.call('GET', `/offers/${offer.id}`, { as })).body.myCode.id, ids[0]);
});

test('a list of several pages holds each code once', async (t) => {
  const { server, offer, as } = await sceneOn(await serverFor(t));
  const rows = Array.from({ length: 400 }, (_, index) => ({
    ...newCodeRow(offer, { userId: as.id, claimNumber: Math.floor(index / 7) }, NOON),
    status: 'expired',
  }));
  await server.db.write((tx) => tx.insertInto('codes').values(rows).execute());
  const { codes } = (await server.call('GET', '/codes', { as })).body;
  assert.deepEqual(codes.map(({ id }) => id).sort(), rows.map(({ id }) => id).sort());
});

test('a value that an open code has is drawn again', async (t) => {
  const { server, offer, as } = await sceneOn(await serverFor(t));
  const other = await server.addUser();
  let draws = 0;
  const random = t.mock.method(crypto, 'randomInt', () => (draws++ < 12 ? 0 : 1));
  syncBuiltinESMExports();
  const claimAs = (user) => claimOffer.here(server, offer.id, user.id);
  const claims = [await claimAs(as), await claimAs(other)];
  random.mock.restore();
  syncBuiltinESMExports();
  assert.deepEqual(
    claims.map(({ code }) => code.value),
    ['222222', '333333'],
  );
});

test('the database itself holds the limits', async (t) => {
  const { server, offer, as } = await sceneOn(await serverFor(t), { perUserLimit: 2 });
  const insert = (useNumber, fields) => {
    const row = { ...newCodeRow(offer, { userId: as.id, useNumber }, NOON), ...fields };
    return server.db.write((tx) => tx.insertInto('codes').values(row).execute());
  };
  await insert(1, { value: 'K7M4QX' });
  await assert.rejects(insert(2), /unique/i);
  await assert.rejects(insert(1, { status: 'redeemed' }), /unique/i);
  await assert.rejects(insert(3, { status: 'redeemed' }), /check/i);
  await assert.rejects(insert(1, { userId: null, value: 'K7M4QX' }), /unique/i);
});

test('200 people claiming 5 uses at once, on two servers, get exactly 5 codes', async (t) => {
  const { first, pick } = await twinServersFor(t);
  const { offer } = await sceneOn(first, { totalUses: 5 });
  const people = await Promise.all(Array.from({ length: 200 }, () => first.addUser()));
  const tally = await tallyAtOnce(200, (index) => claim(pick(index), offer, people[index]));
  assert.deepEqual(tally, { 201: 5, sold_out: 195 });
  assert.equal((await first.db.read.selectFrom('codes').select('id').execute()).length, 5);
});

test('one person claiming 50 times at once, on two servers, gets one code', async (t) => {
  const { first, pick } = await twinServersFor(t);
  const { offer, as } = await sceneOn(first, { perUserLimit: 10 });
  const tally = await tallyAtOnce(50, (index) => claim(pick(index), offer, as));
  assert.deepEqual(tally, { 201: 1, already_holding: 49 });
  assert.equal((await stored(first, offer)).usesClaimed, 1);
});

test('two servers expire each of many codes once', async (t) => {
  const { first, pick } = await twinServersFor(t);
  const { offer, as } = await sceneOn(first, { totalUses: 453, usesClaimed: 452, usesRedeemed: 2 });
  const codes = Array.from({ length: 450 }, (_, index) => ({
    ...newCodeRow(offer, { userId: null }, NOON),
    value: String(index),
  }));
  await first.db.write((tx) => tx.insertInto('codes').values(codes).execute());
  await claim(first, offer, as);
  await pick(1).app.context.timekeeper.catchUp();
  first.clock.advance(HOUR);
  const replies = await Promise.all([0, 1].map((index) => pick(index).call('GET', `/offers/${offer.id}`)));
  for (const { body } of replies)
    assert.deepEqual([body.offer.remainingUses, body.offer.status], [451, 'live']);
});

test("an account's claims are limited in step with RATE_LIMIT_PER_MINUTE", async (t) => {
  const { server, offer, as } = await sceneOn(await serverFor(t, { env: { RATE_LIMIT_PER_MINUTE: '800' } }));
  const tally = await tallyAtOnce(10, () => claim(server, offer, as));
  assert.deepEqual(tally, { 201: 1, already_holding: 7, rate_limited: 2 });
  assert.equal((await claim(server, offer, await server.addUser())).status, 201);
});
