import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { ON_POSIX } from '../testing/terminal.js';
import { serverFor } from '../testing/testServer.js';
import { eventually } from '../testing/waiting.js';
import { deploymentFor } from './support/deployment.js';
import { Rush, assertKept } from './support/Rush.js';
import { listenAs } from './support/sockets.js';

const KILLS = 20;

/** Resolves once the server has read the headers of a call whose body is still to come. */
async function beginCall(address, method, path, user) {
  const call = request(address + path, {
    method,
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(call, 'continue');
  return call;
}

test(`${KILLS} SIGKILLs under claims and redeems lose nothing that was acknowledged`, async (t) => {
  const deployment = await deploymentFor(t);
  const seeds = await deployment.connect();
  const rush = await Rush.prepare(seeds);
  // With no other connection open, each start must recover the database by itself.
  await seeds.db.close();

  for (const count of fc.sample(fc.integer({ min: 5, max: 60 }), { numRuns: KILLS, seed: 7 })) {
    const server = await deployment.serve();
    const running = rush.run(server);
    await rush.progress(count);
    await server.stop('SIGKILL');
    assert.deepEqual(await running, []);
  }

  const { db } = await deployment.connect();
  await assertKept(db, rush.acknowledged);
  assert.ok(rush.acknowledged.some(([, status]) => status === 'redeemed'));
  t.diagnostic(`${rush.acknowledged.length} claims and redemptions were acknowledged`);
});

test('SIGTERM finishes a request in flight, and waits for no idle connection', ON_POSIX, async (t) => {
  const deployment = await deploymentFor(t);
  const { addCafe, addOffer, addUser } = await deployment.connect();
  const [cafe, customer] = [await addCafe(), await addUser()];
  const offer = await addOffer(cafe);
  const server = await deployment.serve();
  const { code } = (await server.call('POST', `/offers/${offer.id}/claim`, { as: customer })).body;
  await listenAs(t, server.address, customer);
  const redemption = await beginCall(server.address, 'POST', '/codes/redeem', cafe.owner);

  server.stop('SIGTERM');
  await eventually(() =>
    server.call('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(redemption.end(JSON.stringify({ value: code.value })), 'response');

  assert.equal((await json(response)).code.status, 'redeemed');
  await eventually(() => server.child.exitCode !== null);
  assert.equal(server.child.exitCode, 0, server.stderr);
});

test('SIGTERM under load fails no request that it has begun', ON_POSIX, async (t) => {
  const deployment = await deploymentFor(t);
  const seeds = await deployment.connect();
  const rush = await Rush.prepare(seeds);
  const server = await deployment.serve();
  const running = rush.run(server);
  await rush.progress(50);

  assert.equal(await server.stop('SIGTERM'), 0, server.stderr);
  assert.deepEqual(await running, []);
  const codes = await seeds.db.read.selectFrom('codes').select(['id', 'status']).execute();
  assert.deepEqual(new Map(codes.map(({ id, status }) => [id, status])), new Map(rush.acknowledged));
});

test('closing gives up on a client that never finishes its request', async (t) => {
  const { app, listen, addUser } = await serverFor(t);
  const stalled = await beginCall(await listen(), 'PATCH', '/me', await addUser());
  const cutOff = once(stalled, 'error');

  t.mock.timers.enable({ apis: ['setTimeout'] });
  const closing = app.close();
  while (app.server.listening) await new Promise(setImmediate);
  t.mock.timers.tick(20_000);
  t.mock.timers.reset();

  await closing;
  assert.equal((await cutOff)[0].code, 'ECONNRESET');
});
