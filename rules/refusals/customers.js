export const CUSTOMER_REFUSALS = {
  already_holding: { status: 409, message: 'You already have a code for this deal' },
  sold_out: { status: 409, message: 'This deal is sold out' },
  not_live: { status: 409, message: 'This deal is not available right now' },
  limit_reached: { status: 409, message: 'You have used this deal as often as it allows' },
  already_used: { status: 409, message: 'Already used' },
  expired: { status: 409, message: 'Expired' },
  other_cafe: { status: 403, message: "Other café's code" },
};
