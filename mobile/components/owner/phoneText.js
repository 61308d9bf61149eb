import { parsePhoneNumberWithError } from 'libphonenumber-js/min';

/** A stored number, spaced as people write it. */
export const phoneText = (number) => parsePhoneNumberWithError(number).formatInternational();
