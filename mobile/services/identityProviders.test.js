import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { askProvider } from './identityProviders';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const APPLE = { name: 'apple', clientId: 'client' };

/** The phone's browser comes back with `answer` in the fragment, as the server's relay sends it. */
function answerWith(answer) {
  openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}#${new URLSearchParams({ state, ...answer })}` };
  });
}

test.each([
  ['apple', 'appleid.apple.com', 'code id_token'],
  ['google', 'accounts.google.com', 'id_token'],
])('%s is shown only the hash of the nonce, and answers through the relay', async (name, host, type) => {
  answerWith({ id_token: 'a.b.c' });
  const { identityToken, nonce } = await askProvider({ name, clientId: 'client' });
  const [url, returnUrl] = openAuthSessionAsync.mock.lastCall;
  expect([identityToken, new URL(url).host, returnUrl]).toEqual(['a.b.c', host, 'cafedeals://signed-in']);
  expect(url).not.toContain('+');
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    client_id: 'client',
    response_type: type,
    response_mode: 'form_post',
    redirect_uri: expect.stringMatching(/^http.*\/auth\/relay$/),
    scope: expect.stringContaining('email'),
    state: expect.stringMatching(/^phone\.[\w-]+$/),
    nonce: createHash('sha256').update(nonce).digest('hex'),
  });
});

test('backing out is no error', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await askProvider(APPLE)).toBeNull();
  answerWith({ error: 'user_cancelled_authorize' });
  expect(await askProvider(APPLE)).toBeNull();
});

test("an answer to someone else's request is refused", async () => {
  answerWith({ state: 'phone.other', id_token: 'a.b.c' });
  await expect(askProvider(APPLE)).rejects.toMatchObject({ code: 'state_mismatch' });
});
