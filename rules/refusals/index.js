import { CUSTOMER_REFUSALS } from './customers.js';
import { GENERAL_REFUSALS } from './general.js';
import { OWNER_REFUSALS } from './owners.js';

/** Every refusal's stable key, HTTP status and English text. */
export const REFUSALS = { ...GENERAL_REFUSALS, ...CUSTOMER_REFUSALS, ...OWNER_REFUSALS };

export class Refusal extends Error {
  /** `details` join the reply, beside `error` and `message`. */
  constructor(key, details = {}) {
    super(REFUSALS[key].message);
    this.key = key;
    this.statusCode = REFUSALS[key].status;
    this.details = details;
  }
}
