export const GENERAL_REFUSALS = {
  invalid: { status: 400, message: 'Some of what you sent is not valid' },
  signed_out: { status: 401, message: 'Sign in to continue' },
  forbidden: { status: 403, message: 'Your account cannot do this' },
  not_found: { status: 404, message: 'Not found' },
  too_large: { status: 413, message: 'That is too large to send' },
  rate_limited: { status: 429, message: 'Too many tries — wait a moment' },
  server_error: { status: 500, message: 'Something went wrong on our side' },
  unavailable: { status: 503, message: 'The service is unavailable — try again shortly' },
};
