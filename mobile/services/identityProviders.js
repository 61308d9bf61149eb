import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { SIGN_IN_RETURNS } from '../../rules/signIn.js';
import { SERVER_URL } from '../config/server';

const PROVIDERS = {
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    // Apple gives no identity token without a code, which goes unused.
    responseType: 'code id_token',
    scopes: ['email'],
  },
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'id_token',
    scopes: ['openid', 'email'],
  },
};

const CANCELLATIONS = ['user_cancelled_authorize', 'access_denied'];

const RETURN_KEY = Platform.OS === 'web' ? 'web' : 'phone';
const RETURN_URL = Platform.OS === 'web' ? `${SERVER_URL}${SIGN_IN_RETURNS.web}` : SIGN_IN_RETURNS.phone;

/** Opens the provider's own page. Resolves to { identityToken, nonce }, or to null if the person backs out. */
export async function askProvider({ name, clientId }) {
  const { authorizationEndpoint, responseType, scopes } = PROVIDERS[name];
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    responseType,
    scopes,
    usePKCE: false,
    redirectUri: `${SERVER_URL}/auth/relay`,
    state: `${RETURN_KEY}.${randomUUID()}`,
    extraParams: {
      response_mode: 'form_post',
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });

  // Apple asks for spaces to be percent-encoded.
  const url = (await request.makeAuthUrlAsync({ authorizationEndpoint })).replaceAll('+', '%20');
  // `request.promptAsync` would wait for the relay's address, and not for the one that the relay leads to.
  const visit = await openAuthSessionAsync(url, RETURN_URL);
  if (visit.type !== 'success') return null;
  const { params, error } = request.parseReturnUrl(visit.url);
  if (CANCELLATIONS.includes(params.error)) return null;
  if (error) throw error;
  return { identityToken: params.id_token, nonce };
}
