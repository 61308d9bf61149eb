import { Refusal } from '../../rules/refusals/index.js';
import { MINUTE } from '../../rules/time.js';

const MIN_PER_MINUTE = 5;

/**
 * A limit that scales with RATE_LIMIT_PER_MINUTE, and like it is counted by each server. Returns a check
 * that refuses a key's calls beyond `share` of that setting.
 */
export function limitToShare(app, share) {
  const count = app.createRateLimit({
    max: Math.max(MIN_PER_MINUTE, Math.floor(app.context.config.RATE_LIMIT_PER_MINUTE * share)),
    timeWindow: MINUTE,
  });
  return async (key) => {
    const { isExceeded } = await count({ ip: key, routeOptions: {} });
    if (isExceeded) throw new Refusal('rate_limited');
  };
}
