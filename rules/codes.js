import { MINUTE, toMillis } from './time.js';
import { walkMinutes } from './walk.js';

/** Without 0, O, 1 and I, which are easy to mistake for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 30 * MINUTE;
export const CODE_STATUSES = ['open', 'redeemed', 'expired', 'cancelled'];

const CODE_VALUE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** The value that was typed or scanned, whatever its case, spaces and hyphens; null if it is no code. */
export function readCodeValue(text) {
  const value = text.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
  return CODE_VALUE.test(value) ? value : null;
}

/** When a code that is claimed at `now` expires. */
export const codeExpiry = (offer, now) => Math.min(now + CODE_LIFETIME, toMillis(offer.endsAt));

/** An open code is expired from its last moment on, whether or not that has been written yet. */
export function codeStatusAt(code, now) {
  return code.status === 'open' && now >= toMillis(code.expiresAt) ? 'expired' : code.status;
}

/** Whether a code that is claimed `metres` away would expire on the way. */
export const walkOutlastsCode = (metres) => walkMinutes(metres) * MINUTE > CODE_LIFETIME;
