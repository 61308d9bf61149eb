import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, toIso } from '../../rules/time.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { tallyAtOnce, twinServersFor } from '../testing/twinServers.js';
import { newCodeRow } from './rows.js';

const scan = (server, action, cafe, value) =>
  server.call('POST', `/codes/${action}`, { as: cafe.owner, body: { value } });

async function claimedOn(server, cafeFields) {
  const cafe = await server.addCafe(cafeFields);
  const offer = await server.addOffer(cafe);
  const as = await server.addUser();
  const { code } = (await server.call('POST', `/offers/${offer.id}/claim`, { as })).body;
  return { server, cafe, offer, as, code };
}

test('a lookup changes nothing, a redeem counts, and a second scan says when it was used', async (t) => {
  const { server, cafe, as, code } = await claimedOn(await serverFor(t));
  const typed = ` ${code.value.slice(0, 3)}-${code.value.slice(3)} `.toLowerCase();
  assert.deepEqual((await scan(server, 'lookup', cafe, typed)).body.code, code);
  assert.equal((await scan(server, 'redeem', cafe, typed)).body.code.status, 'redeemed');
  server.clock.advance(HOUR);
  for (const action of ['lookup', 'redeem']) {
    const { status, body } = await scan(server, action, cafe, code.value);
    assert.equal(status, 409);
    assert.deepEqual(body, { error: 'already_used', message: 'Already used', redeemedAt: toIso(NOON) });
  }
  assert.equal((await server.call('GET', '/codes', { as })).body.codes[0].status, 'redeemed');
});

test("another café's code, and anything that is no code, are told apart", async (t) => {
  const { server, code } = await claimedOn(await serverFor(t));
  const rival = await server.addCafe();
  const { status, body } = await scan(server, 'redeem', rival, code.value);
  assert.deepEqual([status, body], [403, { error: 'other_cafe', message: "Other café's code" }]);
  for (const value of ['', 'ZZZZZ', "' or 1=1 --", '\0', `https://example.com/${'a'.repeat(3000)}`]) {
    assert.equal((await scan(server, 'lookup', rival, value)).body.error, 'not_found');
  }
});

test('a code keeps its terms through an edit, an end and a lapse', async (t) => {
  const { server, cafe, offer, code } = await claimedOn(await serverFor(t), { planExpiresAt: NOON + MINUTE });
  const edit = await server.call('PATCH', `/offers/${offer.id}`, {
    as: cafe.owner,
    body: { dealPrice: 99_00 },
  });
  const end = await server.call('POST', `/offers/${offer.id}/end`, { as: cafe.owner });
  assert.deepEqual([edit.status, end.status], [200, 200]);
  server.clock.advance(29 * MINUTE);
  const { body } = await scan(server, 'redeem', cafe, code.value);
  assert.deepEqual([body.code.status, body.code.dealPrice], ['redeemed', 85_00]);
});

test('where an old code and an open one share a value, the open one counts', async (t) => {
  const { server, cafe, offer, code } = await claimedOn(await serverFor(t));
  const old = { ...newCodeRow(offer, { userId: null }, NOON + 1), value: code.value, status: 'expired' };
  await server.db.write((tx) => tx.insertInto('codes').values(old).execute());
  assert.equal((await scan(server, 'redeem', cafe, code.value)).body.code.id, code.id);
});

test('20 tills redeeming one code at once, on two servers, succeed once', async (t) => {
  const { first, pick } = await twinServersFor(t);
  const { cafe, code } = await claimedOn(first);
  const tally = await tallyAtOnce(20, (index) => scan(pick(index), 'redeem', cafe, code.value));
  assert.deepEqual(tally, { 200: 1, already_used: 19 });
});

test('of a cancel and a redeem at once, one wins', async (t) => {
  const { first, second } = await twinServersFor(t);
  for (let round = 0; round < 8; round += 1) {
    const { cafe, offer, as, code } = await claimedOn(first);
    const [cancel, redeem] = await Promise.all([
      first.call('POST', `/codes/${code.id}/cancel`, { as }),
      scan(second, 'redeem', cafe, code.value),
    ]);
    const { remainingUses } = (await first.call('GET', `/offers/${offer.id}`)).body.offer;
    assert.deepEqual(
      [cancel.body.code.status, remainingUses],
      redeem.status === 200 ? ['redeemed', 19] : ['cancelled', 20],
    );
  }
});

test('an account gets 20 wrong guesses a minute, across servers', async (t) => {
  const { first, pick } = await twinServersFor(t);
  const { cafe, code } = await claimedOn(first);
  const tally = await tallyAtOnce(30, (index) => scan(pick(index), 'lookup', cafe, 'nothing'));
  assert.deepEqual(tally, { not_found: 20, rate_limited: 10 });
  assert.equal((await scan(first, 'redeem', cafe, code.value)).status, 429);
  first.clock.advance(MINUTE);
  assert.equal((await scan(first, 'redeem', cafe, code.value)).status, 200);
});
