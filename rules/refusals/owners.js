export const OWNER_REFUSALS = {
  already_pending: { status: 409, message: 'You already have an application under review' },
  already_owner: { status: 409, message: 'This account already has a café' },
  already_reviewed: { status: 409, message: 'This application has already been reviewed' },
  photo_too_large: { status: 413, message: 'Choose a photo of at most 15 MB' },
  billing_off: { status: 403, message: 'Plans cannot be bought in the app' },
  no_subscription: { status: 409, message: 'This needs an active plan' },
  cafe_suspended: { status: 409, message: 'Your café is suspended' },
  offer_ended: { status: 409, message: 'This offer has ended' },
  end_has_passed: { status: 409, message: 'The end time has passed — change it, then publish' },
  not_published: { status: 409, message: 'This offer is still a draft' },
  not_draft: { status: 409, message: 'Only a draft can be deleted' },
  too_many_offers: { status: 409, message: 'You have too many offers — end or delete some first' },
};
