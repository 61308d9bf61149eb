import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { temporaryFolder } from '../testing/folders.js';
import { serverFor } from '../testing/testServer.js';

const PAGE = '<!doctype html><title>Deals</title>';
const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';

const webRoot = join(temporaryFolder(), 'web');
mkdirSync(webRoot);
writeFileSync(join(webRoot, 'index.html'), PAGE);
writeFileSync(join(webRoot, SCRIPT), 'start()');
writeFileSync(join(webRoot, `${SCRIPT}.br`), brotliCompressSync('start()'));
writeFileSync(join(webRoot, '../private.txt'), 'not for the web');

test("each screen's address opens the app, and is checked for a new build each time", async (t) => {
  const { call } = await serverFor(t, { webRoot });
  for (const path of ['/', '/deal/abc', '/cafe/abc?from=link', '/app/profile/codes']) {
    const { status, body, headers } = await call('GET', path);
    assert.deepEqual([status, String(body), headers['cache-control']], [200, PAGE, 'no-cache'], path);
  }
  const { etag } = (await call('GET', '/')).headers;
  assert.equal((await call('GET', '/', { headers: { 'if-none-match': etag } })).status, 304);
});

test('a file named by its hash is kept for good, and sent compressed to whoever asks', async (t) => {
  const { call } = await serverFor(t, { webRoot });
  const { body, headers } = await call('GET', `/${SCRIPT}`, { headers: { 'accept-encoding': 'br' } });
  assert.equal(String(brotliDecompressSync(body)), 'start()');
  assert.match(headers['content-type'], /javascript/);
  assert.match(headers['cache-control'], /immutable/);
  assert.match(headers.vary, /accept-encoding/i);
  assert.equal(String((await call('GET', `/${SCRIPT}`)).body), 'start()');
});

test('a missing file is 404, not the page', async (t) => {
  const { call } = await serverFor(t, { webRoot });
  const { status, body } = await call('GET', '/index-of-an-old-build.js');
  assert.deepEqual([status, body.error], [404, 'not_found']);
});

test('no path reaches a file outside the build', async (t) => {
  const { port } = new URL(await (await serverFor(t, { webRoot })).listen());
  for (const up of ['../', '%2e%2e/', '..%2f', '..%5c', '%252e%252e/', '%00../', '/../']) {
    // `fetch` would tidy the path before sending it.
    const response = await new Promise((resolve) =>
      get({ host: '127.0.0.1', port, path: `/${up}private.txt` }, resolve),
    );
    assert.match(JSON.parse(await text(response)).error, /^(invalid|not_found)$/, up);
  }
});

test('without a build the API still runs', async (t) => {
  const { call } = await serverFor(t, { webRoot: temporaryFolder() });
  assert.deepEqual([(await call('GET', '/')).status, (await call('GET', '/health')).status], [404, 200]);
});
