export const OWNER_REFUSALS = {
  already_pending: { status: 409, message: 'You already have an application under review' },
  no_subscription: { status: 409, message: 'This needs an active plan' },
};
