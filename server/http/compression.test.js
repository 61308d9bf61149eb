import assert from 'node:assert/strict';
import { test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { replaceCatalogue } from '../nearby/testing/catalogues.js';
import { serverFor } from '../testing/testServer.js';

const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync, undefined: (bytes) => bytes };

const listNear = (lon) => `/offers?bbox=28,40,30,42&near=41,${lon}`;

async function serverWithOffers(t) {
  const server = await serverFor(t);
  const cafes = Array.from({ length: 150 }, (_, index) => ({ lat: 41, lon: 29 + index / 1000 }));
  await replaceCatalogue(server.db, cafes);
  return server;
}

test('long JSON is compressed in the best way that the client takes', async (t) => {
  const { app } = await serverWithOffers(t);
  const plain = await app.inject(listNear(29));
  for (const [accepted, expected] of [
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['br;q=0, gzip', 'gzip'],
    ['identity', undefined],
    ['zstd', undefined],
  ]) {
    const { headers, rawPayload } = await app.inject({
      url: listNear(29),
      headers: { 'accept-encoding': accepted },
    });
    assert.equal(headers['content-encoding'], expected, accepted);
    assert.equal(headers.vary, expected && 'accept-encoding');
    assert.equal(Number(headers['content-length']), rawPayload.length);
    assert.equal(String(DECODERS[expected](rawPayload)), plain.body);
  }
});

test('a short reply is sent as it is', async (t) => {
  const { call } = await serverFor(t);
  const { headers } = await call('GET', '/about', { headers: { 'accept-encoding': 'br' } });
  assert.equal(headers['content-encoding'], undefined);
});

test('lists that are compressed at the same time keep their own offers', async (t) => {
  const { listen } = await serverWithOffers(t);
  const address = await listen();
  const nearestTo = async (index) => {
    const reply = await fetch(address + listNear(29 + index / 1000));
    assert.ok(reply.headers.has('content-encoding'));
    return (await reply.json()).offers[0].cafeId;
  };
  const indexes = [...Array(150).keys()];
  assert.deepEqual(
    await Promise.all(indexes.map(nearestTo)),
    indexes.map((index) => `c${index}`),
  );
});
