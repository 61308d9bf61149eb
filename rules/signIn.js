import { MINUTE } from './time.js';

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_LIFETIME = 10 * MINUTE;

export const PROVIDER_NAMES = ['apple', 'google'];

/** Where the server relays a provider's answer. The request's `state` begins with one of these keys. */
export const SIGN_IN_RETURNS = { phone: 'cafedeals://signed-in', web: '/app/signed-in' };
