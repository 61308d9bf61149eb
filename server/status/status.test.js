import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

test('/health answers once the server is ready', async (t) => {
  const { call } = await serverFor(t);
  assert.equal((await call('GET', '/health')).status, 200);
});

test('/about says whether the offers are made up', async (t) => {
  const real = await serverFor(t);
  const demo = await serverFor(t, { isDemo: true });
  assert.deepEqual((await real.call('GET', '/about')).body, { demo: false });
  assert.deepEqual((await demo.call('GET', '/about')).body, { demo: true });
});

test('/openapi.json describes the routes from their schemas', async (t) => {
  const { call } = await serverFor(t);
  const { paths } = (await call('GET', '/openapi.json')).body;
  assert.equal(
    paths['/about'].get.responses[200].content['application/json'].schema.properties.demo.type,
    'boolean',
  );
});

test('an unknown path is refused like any other request', async (t) => {
  const { call } = await serverFor(t);
  const { status, body } = await call('GET', '/nowhere');
  assert.deepEqual([status, body], [404, { error: 'not_found', message: 'Not found' }]);
});
