import { SECOND } from '../../rules/time.js';

/** How soon anything that the network lost is asked for again. */
export const RETRY_MS = 5 * SECOND;
