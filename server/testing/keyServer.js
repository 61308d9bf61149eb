import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const KEY_ID = 'test-key';

/** Stands in for Apple and Google on loopback: it publishes a key, and signs identity tokens with it. */
export async function startKeyServer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: 'RS256', use: 'sig' }];
  const server = createServer((request, response) => {
    response.writeHead(request.url === '/keys' ? 200 : 503).end(JSON.stringify({ keys }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    /** The service that points a server at this key. */
    providerKeysUrls: { apple: `${origin}/keys`, google: `${origin}/keys` },
    brokenUrl: `${origin}/broken`,
    sign: (claims, key = privateKey, header = { alg: 'RS256', kid: KEY_ID }) =>
      new SignJWT(claims).setProtectedHeader(header).sign(key),
    close() {
      server.close().closeAllConnections();
    },
  };
}
