import { PAYMENT_OPTIONS } from '../../../rules/cafes.js';
import { CATEGORIES } from '../../../rules/offers.js';

// "Kinds" are a set of (payment, category) pairs, one bit each: four bits for any payment, then four for
// each option. One test then says whether a café, or a whole part of the map, has what a filter asks for.

const ALL_CATEGORIES = (1 << CATEGORIES.length) - 1;

const paymentBit = (payment) => 1 << (CATEGORIES.length * (PAYMENT_OPTIONS.indexOf(payment) + 1));

export const categoryBits = (category) => (category ? 1 << CATEGORIES.indexOf(category) : ALL_CATEGORIES);

export const categoryIndexOf = (bit) => 31 - Math.clz32(bit);

/** Multiplying category bits by this repeats them for each payment that a café takes. */
export const paymentBits = (options) => options.reduce((bits, option) => bits | paymentBit(option), 1);

/** The kinds that pass a filter. Either part may be undefined. */
export const kindsOf = (category, payment) => categoryBits(category) * paymentBit(payment);
