import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { Refusal } from '../../rules/refusals/index.js';
import { emailField } from '../../rules/schemas/fields.js';
import { SECOND } from '../../rules/time.js';
import { hashSecret } from './sessions.js';

// Apple sends its flags as text or as booleans.
const isVerified = (claims) => String(claims.email_verified) === 'true';

const PROVIDERS = {
  apple: {
    setting: 'APPLE_CLIENT_IDS',
    issuer: 'https://appleid.apple.com',
    keysUrl: 'https://appleid.apple.com/auth/keys',
    vouchesFor: (email, claims) => isVerified(claims),
  },
  google: {
    setting: 'GOOGLE_CLIENT_IDS',
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    // Any other address may have changed hands since Google checked it.
    vouchesFor: (email, claims) => email.endsWith('@gmail.com') || (isVerified(claims) && Boolean(claims.hd)),
  },
};

/** Tells keys that cannot be fetched from a token that names no key of the provider's. */
function remoteKeys(url, log) {
  const findKey = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    findKey(header, token).catch((error) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) {
        throw error;
      }
      log.error({ err: error }, "Cannot fetch a sign-in provider's keys");
      throw new Refusal('provider_unreachable');
    });
}

class Provider {
  #rules;
  #keys;

  constructor(name, { config, log, providerKeysUrls = {} }) {
    this.#rules = PROVIDERS[name];
    this.#keys = remoteKeys(providerKeysUrls[name] ?? this.#rules.keysUrl, log);
    this.name = name;
    this.clientIds = config[this.#rules.setting];
  }

  /**
   * Resolves to the identity in a genuine token. The provider saw only the hash of `nonce`, so a token
   * that leaks on its way back to the app is of no use by itself.
   */
  async verify({ identityToken, nonce }, now) {
    const claims = await this.#readClaims(identityToken, now);
    if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) throw new Refusal('bad_identity');
    const email = emailField.safeParse(claims.email).data;
    return {
      provider: this.name,
      subject: claims.sub,
      email: email && this.#rules.vouchesFor(email, claims) ? email : null,
      // Without the signature, which can be spelt in several ways.
      tokenHash: hashSecret(identityToken.slice(0, identityToken.lastIndexOf('.'))),
      expiresAt: Math.ceil(claims.exp) * SECOND,
    };
  }

  async #readClaims(identityToken, now) {
    try {
      const { payload } = await jwtVerify(identityToken, this.#keys, {
        algorithms: ['RS256'],
        issuer: this.#rules.issuer,
        audience: this.clientIds,
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(now),
      });
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? new Refusal('bad_identity') : error;
    }
  }
}

/** The providers that the settings give a client id. */
export const configuredProviders = (context) =>
  Object.keys(PROVIDERS)
    .map((name) => new Provider(name, context))
    .filter((provider) => provider.clientIds.length > 0);
