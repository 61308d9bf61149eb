export const CUSTOMER_REFUSALS = {
  wrong_code: { status: 401, message: 'That code is wrong or no longer works' },
  too_many_codes: { status: 429, message: 'Too many codes were sent to this address — try again in an hour' },
  too_many_wrong_codes: {
    status: 429,
    message: 'Too many wrong codes for this address — try again tomorrow',
  },
  mail_failed: { status: 503, message: 'We could not send the e-mail — try again shortly' },
  provider_off: { status: 409, message: 'This way of signing in is not available' },
  provider_unreachable: { status: 503, message: 'We could not check that sign-in — try again shortly' },
  bad_identity: { status: 401, message: 'That sign-in was not accepted — try again' },
  already_holding: { status: 409, message: 'You already have a code for this deal' },
  sold_out: { status: 409, message: 'This deal is sold out' },
  not_live: { status: 409, message: 'This deal is not available right now' },
  limit_reached: { status: 409, message: 'You have used this deal as often as it allows' },
  already_used: { status: 409, message: 'Already used' },
  expired: { status: 409, message: 'Expired' },
  other_cafe: { status: 403, message: "Other café's code" },
};
