import { Refusal } from '../../rules/refusals/index.js';
import { isDatabaseUnavailable } from '../db/faults.js';

const MAX_NAMED_FIELDS = 20;

/** `problems` are [field, message] pairs; a field keeps its first. */
function invalid(problems) {
  const named = problems.slice(0, MAX_NAMED_FIELDS).reverse();
  return new Refusal('invalid', { fields: Object.fromEntries(named) });
}

/** For a zod error raised outside a route's own schemas. */
export const invalidFrom = (zodError) =>
  invalid(zodError.issues.map(({ path, message }) => [path.join('.') || 'body', message]));

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fieldOf = (path) => path.slice(1).replaceAll('/', '.') || error.validationContext;
    return invalid(error.validation.map(({ instancePath, message }) => [fieldOf(instancePath), message]));
  }
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode >= 400 && error.statusCode < 500) return invalid([['request', error.message]]);
  return new Refusal(isDatabaseUnavailable(error) ? 'unavailable' : 'server_error');
}

export function replyWithError(error, request, reply) {
  const refusal = toRefusal(error);
  // The route's pattern is logged, never its URL, which may hold a position.
  if (refusal !== error && refusal.statusCode >= 500) {
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      'Request failed',
    );
  }
  reply.code(refusal.statusCode).send({ error: refusal.key, message: refusal.message, ...refusal.details });
}
