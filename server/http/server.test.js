import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { temporaryFolder } from '../testing/folders.js';
import { serverFor } from '../testing/testServer.js';
import { eventually } from '../testing/waiting.js';

const MAP = '/offers?bbox=0,0,1,1';
const TWO_A_MINUTE = { RATE_LIMIT_PER_MINUTE: '2' };

const webRoot = temporaryFolder();
writeFileSync(join(webRoot, 'index.html'), '<!doctype html>');

async function statusesOf({ call }, requests) {
  const statuses = [];
  for (const request of requests) statuses.push((await call(...request)).status);
  return statuses;
}

const forwardedFor = (addresses) => ['GET', MAP, { headers: { 'x-forwarded-for': addresses } }];

test('pages, replies and refusals carry a content policy that allows only our own host', async (t) => {
  const { call } = await serverFor(t, { webRoot });
  for (const path of ['/', '/deal/abc', MAP, '/pins?bbox=0,0,1,1&zoom=9', '/offers', '/me', '/nowhere']) {
    const { headers } = await call('GET', path);
    const policy = Object.fromEntries(
      headers['content-security-policy']
        .split(';')
        .map((directive) => directive.trim().split(' '))
        .map(([name, ...sources]) => [name, sources]),
    );
    const hosts = Object.values(policy)
      .flat()
      .filter((source) => !/^('[\w-]+'|data:|blob:)$/.test(source));
    assert.deepEqual(hosts, [], path);
    assert.deepEqual(policy['default-src'], ["'self'"]);
    assert.deepEqual(policy['script-src'], ["'self'", "'wasm-unsafe-eval'"]);
    assert.deepEqual(policy['frame-ancestors'], ["'none'"]);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.match(headers['strict-transport-security'], /max-age=/);
  }
});

test('no cache may keep a reply that depends on who asks', async (t) => {
  const { call, addCafe, addOffer } = await serverFor(t);
  const cafe = await addCafe();
  for (const path of ['/me', '/codes', `/offers/${(await addOffer(cafe)).id}`]) {
    assert.equal((await call('GET', path, { as: cafe.owner })).headers['cache-control'], 'no-store', path);
  }
});

test('an address past its rate is told when to come back, though /health still answers', async (t) => {
  const server = await serverFor(t, { env: TWO_A_MINUTE });
  assert.deepEqual(await statusesOf(server, Array(2).fill(['GET', MAP])), [200, 200]);
  const { status, body, headers } = await server.call('GET', MAP);
  assert.deepEqual([status, body.error], [429, 'rate_limited']);
  assert.ok(Number(headers['retry-after']) > 0);
  assert.equal((await server.call('GET', '/health')).status, 200);
});

for (const [method, path, status] of [
  ['GET', '/nowhere', 404],
  ['POST', '/nowhere', 404],
  ['GET', '/me', 401],
  ['POST', '/photos', 401],
]) {
  test(`${method} ${path} counts towards the rate, though it is refused`, async (t) => {
    const server = await serverFor(t, { env: TWO_A_MINUTE, webRoot });
    const requests = [...Array(3).fill([method, path]), ['GET', MAP]];
    assert.deepEqual(await statusesOf(server, requests), [status, status, 429, 429]);
  });
}

test('X-Forwarded-For is not believed by default, nor from anyone but the proxy', async (t) => {
  for (const TRUST_PROXY of ['', '192.0.2.200']) {
    const server = await serverFor(t, { env: { ...TWO_A_MINUTE, TRUST_PROXY } });
    const requests = ['192.0.2.1', '192.0.2.2', '192.0.2.3'].map(forwardedFor);
    assert.deepEqual(await statusesOf(server, requests), [200, 200, 429]);
  }
});

test('behind a trusted proxy each client has its own rate, and cannot choose its address', async (t) => {
  const server = await serverFor(t, { env: { ...TWO_A_MINUTE, TRUST_PROXY: '127.0.0.0/8' } });
  const requests = ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'].map(forwardedFor);
  assert.deepEqual(await statusesOf(server, requests), [200, 200, 429, 200]);
});

test('a client that hangs up while its request waits is not logged as a fault', async (t) => {
  const logStream = new PassThrough();
  const { app, listen } = await serverFor(t, { logStream });
  const { port } = new URL(await listen());
  const { timekeeper } = app.context;
  const accepted = once(app.server, 'connection');
  const client = connect(port, '127.0.0.1');
  const [connection] = await accepted;
  const hungUp = once(connection, 'close');
  t.mock.getter(timekeeper, 'isBehind', () => true);
  t.mock.method(timekeeper, 'catchUp', () => hungUp);

  const requested = once(app.server, 'request');
  client.end('GET /about HTTP/1.1\r\nHost: localhost\r\n\r\n');
  const [, response] = await requested;
  await eventually(() => response.writableEnded);
  assert.equal(logStream.read(), null);
});
