import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { after, test } from 'node:test';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { startKeyServer } from '../testing/keyServer.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { tallyAtOnce, twinServersFor } from '../testing/twinServers.js';

const keyServer = await startKeyServer();
after(() => keyServer.close());

const OPTIONS = {
  env: { APPLE_CLIENT_IDS: 'apple-client', GOOGLE_CLIENT_IDS: 'google-client, older-client' },
  providerKeysUrls: keyServer.providerKeysUrls,
};
const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const nonce = 'kept-on-the-phone';
const hashedNonce = createHash('sha256').update(nonce).digest('hex');

const claimsOf = (provider, claims) => ({
  iss: ISSUERS[provider],
  aud: `${provider}-client`,
  sub: 'person-1',
  exp: NOON / 1000 + 600,
  jti: randomUUID(),
  nonce: hashedNonce,
  ...claims,
});
const present = (server, provider, identityToken, sentNonce = nonce) =>
  server.call('POST', `/auth/${provider}`, { body: { identityToken, nonce: sentNonce } });
const signIn = async (server, provider, claims) =>
  present(server, provider, await keyServer.sign(claimsOf(provider, claims)));

for (const provider of ['apple', 'google']) {
  test(`${provider}: the same subject is the same account, with or without an e-mail`, async (t) => {
    const server = await serverFor(t, OPTIONS);
    const { body } = await signIn(server, provider);
    assert.equal((await server.call('GET', '/me', { as: body })).body.user.email, null);
    assert.equal((await signIn(server, provider, { email: 'a@gmail.com' })).body.user.id, body.user.id);
    assert.notEqual((await signIn(server, provider, { sub: 'person-2' })).body.user.id, body.user.id);
  });

  test(`${provider}: a token with anything wrong is refused`, async (t) => {
    const server = await serverFor(t, OPTIONS);
    const claims = claimsOf(provider);
    const { privateKey } = await generateKeyPair('RS256');
    const tokens = {
      signature: await keyServer.sign(claims, privateKey),
      unknownKey: await keyServer.sign(claims, privateKey, { alg: 'RS256', kid: 'other' }),
      unsigned: new UnsecuredJWT(claims).encode(),
      issuer: await keyServer.sign({ ...claims, iss: 'https://example.com' }),
      audience: await keyServer.sign({ ...claims, aud: 'another-app' }),
      expired: await keyServer.sign({ ...claims, exp: NOON / 1000 }),
      endless: await keyServer.sign({ ...claims, exp: undefined }),
      nonce: await keyServer.sign({ ...claims, nonce: 'other' }),
      noNonce: await keyServer.sign({ ...claims, nonce: undefined }),
      noSubject: await keyServer.sign({ ...claims, sub: undefined }),
      text: 'not a token',
    };
    for (const [fault, token] of Object.entries(tokens)) {
      assert.equal((await present(server, provider, token)).body.error, 'bad_identity', fault);
    }
    const genuine = await keyServer.sign(claims);
    assert.equal((await present(server, provider, genuine, hashedNonce)).status, 401);
    assert.equal((await present(server, provider, genuine)).status, 200);
  });
}

test('a token is accepted once, across servers', async (t) => {
  const { pick } = await twinServersFor(t, OPTIONS);
  const token = await keyServer.sign(claimsOf('apple'));
  const tally = await tallyAtOnce(6, (index) => present(pick(index), 'apple', token));
  assert.deepEqual(tally, { 200: 1, bad_identity: 5 });
  assert.equal((await present(pick(0), 'apple', `${token}==`)).status, 401);
});

test('first sign-ins of one person at once make one account', async (t) => {
  const { first, pick } = await twinServersFor(t, OPTIONS);
  assert.deepEqual(await tallyAtOnce(6, (index) => signIn(pick(index), 'apple')), { 200: 6 });
  assert.equal((await first.db.read.selectFrom('users').select('id').execute()).length, 1);
});

test('only an address that the provider vouches for joins an account', async (t) => {
  const server = await serverFor(t, OPTIONS);
  const cases = [
    ['apple', { email: 'a@example.com', email_verified: 'true' }, true],
    ['apple', { email: 'b@example.com', email_verified: true }, true],
    ['apple', { email: 'c@example.com', email_verified: 'false' }, false],
    ['google', { email: 'd@gmail.com', iss: 'accounts.google.com', aud: 'older-client' }, true],
    ['google', { email: 'e@example.com', email_verified: true, hd: 'example.com' }, true],
    ['google', { email: 'f@example.com', email_verified: true }, false],
    ['google', { email: 'g@example.com', email_verified: false, hd: 'example.com' }, false],
  ];
  for (const [provider, claims, joins] of cases) {
    const known = await server.addUser({ email: claims.email });
    const { body } = await signIn(server, provider, { ...claims, sub: claims.email });
    assert.equal(body.user.id === known.id, joins, claims.email);
  }
});

test('a provider that is not configured is not listed, and is refused', async (t) => {
  const server = await serverFor(t, { ...OPTIONS, env: { GOOGLE_CLIENT_IDS: 'google-client' } });
  const { body } = await server.call('GET', '/auth/providers');
  assert.deepEqual(body.providers, [{ name: 'google', clientId: 'google-client' }]);
  assert.equal((await signIn(server, 'apple')).body.error, 'provider_off');
});

test("keys that cannot be fetched are not the person's fault", async (t) => {
  const providerKeysUrls = { apple: keyServer.brokenUrl };
  const server = await serverFor(t, { ...OPTIONS, providerKeysUrls, logStream: new PassThrough() });
  const { status, body } = await signIn(server, 'apple');
  assert.deepEqual([status, body.error], [503, 'provider_unreachable']);
});

test('a form post is relayed to the app, and nowhere else', async (t) => {
  const server = await serverFor(t, OPTIONS);
  const relay = async (body) => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const reply = await server.call('POST', '/auth/relay', { body, headers });
    return [reply.status, reply.headers.location];
  };
  assert.deepEqual(await relay('state=phone.x1&id_token=a.b.c&code=c&user=%7B%7D'), [
    303,
    'cafedeals://signed-in#state=phone.x1&id_token=a.b.c',
  ]);
  assert.deepEqual(await relay('state=web.x1&error=user_cancelled_authorize'), [
    303,
    '/app/signed-in#state=web.x1&error=user_cancelled_authorize',
  ]);
  assert.deepEqual(await relay('state=https://example.com&id_token=a.b.c'), [400, undefined]);
});
