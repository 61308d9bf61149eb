import { z } from 'zod';
import { MINUTE } from './time.js';

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_LIFETIME = 10 * MINUTE;

export const signInCodeField = z
  .string(`Enter the ${SIGN_IN_CODE_DIGITS} digits from the e-mail`)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`));

export const PROVIDER_NAMES = ['apple', 'google'];

/** Where the server relays a provider's answer. The request's `state` begins with one of these keys. */
export const SIGN_IN_RETURNS = { phone: 'cafedeals://signed-in', web: '/app/signed-in' };
