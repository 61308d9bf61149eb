import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceMetres } from '../../rules/geo.js';
import { MODA } from '../testing/seeds.js';
import { serverFor } from '../testing/testServer.js';

// These are only looked up in the packaged file. Nothing connects to them.
const IN_ISTANBUL = '88.255.0.1';
const IN_TURKEY_V6 = '2a02:e0::1';

const ANKARA = { city: 'Ankara', lat: 39.92, lon: 32.85 };
const DEFAULT_CITY = 'Ankara,39.92,32.85';

async function cityFinderFor(t, env) {
  const { app } = await serverFor(t, { env: { DEFAULT_CITY, ...env } });
  return async (remoteAddress, forwardedFor) => {
    const headers = forwardedFor && { 'x-forwarded-for': forwardedFor };
    return (await app.inject({ url: '/geo/city', remoteAddress, headers })).json();
  };
}

test('an address is placed in its city, spelled as in Turkey', async (t) => {
  const cityOf = await cityFinderFor(t);
  const found = await cityOf(IN_ISTANBUL);
  assert.equal(found.city, 'İstanbul');
  assert.ok(distanceMetres(found, MODA) < 30_000);
  assert.deepEqual(await cityOf(`::ffff:${IN_ISTANBUL}`), found);
});

test('an IPv6 address is placed too', async (t) => {
  const found = await (await cityFinderFor(t))(IN_TURKEY_V6);
  assert.notDeepEqual(found, ANKARA);
  assert.ok(distanceMetres(found, ANKARA) < 1_000_000);
});

test('a private address gets the default city', async (t) => {
  const cityOf = await cityFinderFor(t);
  for (const address of ['127.0.0.1', '192.168.1.20', '::1']) assert.deepEqual(await cityOf(address), ANKARA);
});

test('X-Forwarded-For counts only from a trusted proxy', async (t) => {
  const cityOf = await cityFinderFor(t, { TRUST_PROXY: '127.0.0.1' });
  assert.equal((await cityOf('127.0.0.1', IN_ISTANBUL)).city, 'İstanbul');
  assert.deepEqual(await cityOf('192.168.1.20', IN_ISTANBUL), ANKARA);
  assert.deepEqual(await cityOf('127.0.0.1', 'unknown'), ANKARA);
});
