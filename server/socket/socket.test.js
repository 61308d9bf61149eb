import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { MINUTE } from '../../rules/time.js';
import { startSession } from '../accounts/sessions.js';
import { recordChange } from '../live/changes.js';
import { createTestServer, serverFor } from '../testing/testServer.js';
import { twinServersFor } from '../testing/twinServers.js';

const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

function dial(t, address, auth, options) {
  const socket = io(address, {
    transports: ['websocket'],
    auth,
    forceNew: true,
    reconnection: false,
    ...options,
  });
  t.after(() => socket.close());
  return socket;
}

/** Resolves once the socket has had the `changed` that greets it. */
async function connect(t, address, { token }, extraAuth) {
  const socket = dial(t, address, { token, ...extraAuth });
  await next(socket, 'changed');
  return socket;
}

async function hears(socket, event, action) {
  const [payload] = await Promise.all([next(socket, event), action()]);
  return payload;
}

test('a claim, a redeem and an expiry on one server reach the socket on another', async (t) => {
  const { first, second } = await twinServersFor(t);
  const cafe = await first.addCafe();
  const offer = await first.addOffer(cafe, { perUserLimit: 2 });
  const as = await first.addUser();
  const socket = await connect(t, await second.listen(), as);
  const claim = () => first.call('POST', `/offers/${offer.id}/claim`, { as });
  const newest = async () => (await second.call('GET', '/codes', { as })).body.codes[0];

  await hears(socket, 'changed', claim);
  const code = await newest();
  await hears(socket, 'changed', () => first.call('POST', '/codes/redeem', { as: cafe.owner, body: code }));
  assert.equal((await newest()).status, 'redeemed');
  await hears(socket, 'changed', claim);
  await hears(socket, 'changed', () => first.clock.advance(31 * MINUTE));
  assert.equal((await newest()).status, 'expired');
});

test('a push reaches its follower on another server, and nobody who names their id', async (t) => {
  const { first, second } = await twinServersFor(t);
  const address = await second.listen();
  const cafe = await first.addCafe();
  const [follower, stranger] = [await first.addUser(), await first.addUser()];
  await first.call('PUT', `/favourites/${cafe.id}`, { as: follower });
  const offer = await first.addOffer(cafe, { status: 'draft' });
  const socket = await connect(t, address, follower);
  const strangerSocket = await connect(t, address, stranger, { userId: follower.id });
  const overheard = [];
  strangerSocket.onAny((event) => overheard.push(event));

  const publish = () => first.call('POST', `/offers/${offer.id}/publish`, { as: cafe.owner });
  assert.equal((await hears(socket, 'push', publish)).offerId, offer.id);
  await hears(strangerSocket, 'changed', () => first.db.write((tx) => recordChange(tx, 'everyone')));
  assert.deepEqual(overheard, ['changed']);
});

test('a socket needs a live token, and goes when its own session ends', async (t) => {
  const server = await serverFor(t);
  const address = await server.listen();
  for (const auth of [{}, { token: 'guess' }, { token: 7 }]) {
    assert.equal((await next(dial(t, address, auth), 'connect_error')).message, 'signed_out');
  }
  const phone = await server.addUser();
  const tablet = { token: await server.db.write((tx) => startSession(tx, phone.id, server.clock.now())) };
  const [phoneSocket, tabletSocket] = [await connect(t, address, phone), await connect(t, address, tablet)];

  const tabletHears = next(tabletSocket, 'changed');
  const signOut = () => server.call('POST', '/auth/sign-out', { as: phone });
  assert.equal(await hears(phoneSocket, 'disconnect', signOut), 'io server disconnect');
  await tabletHears;
  const deleteAccount = () => server.call('DELETE', '/me', { as: tablet });
  assert.equal(await hears(tabletSocket, 'disconnect', deleteAccount), 'io server disconnect');
});

test('polling, oversized messages and any message after the token are refused', async (t) => {
  const server = await serverFor(t);
  const address = await server.listen();
  const user = await server.addUser();
  assert.equal((await fetch(`${address}/socket.io/?EIO=4&transport=polling`)).status, 400);

  const padded = dial(t, address, { token: user.token, padding: 'x'.repeat(1024) });
  assert.equal(await next(padded.io, 'close'), 'transport close');
  const talkative = await connect(t, address, user);
  assert.equal(await hears(talkative, 'disconnect', () => talkative.emit('join', 'x')), 'transport close');
});

test("connections are limited for each address, which a trusted proxy's header gives", async (t) => {
  const server = await serverFor(t, { env: { RATE_LIMIT_PER_MINUTE: '60', TRUST_PROXY: '127.0.0.1' } });
  const address = await server.listen();
  const { token } = await server.addUser();
  const connectsFrom = (ip) => {
    const socket = dial(t, address, { token }, { extraHeaders: { 'x-forwarded-for': ip } });
    return Promise.race([
      next(socket, 'connect').then(() => true),
      next(socket, 'connect_error').then(() => false),
    ]);
  };
  const outcomes = await Promise.all(Array.from({ length: 8 }, () => connectsFrom('192.0.2.1')));
  assert.equal(outcomes.filter(Boolean).length, 6);
  assert.equal(await connectsFrom('192.0.2.2'), true);
});

test("an account's twenty-first socket takes the place of its oldest", async (t) => {
  const server = await serverFor(t);
  const [address, user] = [await server.listen(), await server.addUser()];
  const oldest = await connect(t, address, user);
  const others = await Promise.all(Array.from({ length: 19 }, () => connect(t, address, user)));
  assert.ok(oldest.connected);
  await hears(oldest, 'disconnect', () => connect(t, address, user));
  assert.ok(others.every((socket) => socket.connected));
});

// A polite close would wait 30 seconds.
test('a phone that never answers does not hold up shutdown', { timeout: 20_000 }, async () => {
  const server = await createTestServer();
  const headers = {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const upgrade = request(`${await server.listen()}/socket.io/?EIO=4&transport=websocket`, { headers }).end();
  const [response, connection] = await once(upgrade, 'upgrade');
  assert.equal(response.statusCode, 101);
  await Promise.all([once(connection.resume(), 'close'), server.close()]);
});
