export const signIn = {
  title: 'Sign in',
  welcome: 'Welcome',
  why: 'Sign in to get codes and follow cafés. It is free, and needs no password.',
  email: 'E-mail address',
  badEmail: 'Enter an e-mail address, such as name@example.com',
  send: 'Send code',
  demo: 'This demo sends no e-mail. The code is printed in the terminal that runs it.',
  checkMail: 'Enter your code',
  sent: 'We sent a {{digits}}-digit code to {{email}}. It works for {{minutes}} minutes.',
  code: 'Sign-in code',
  badCode: 'Enter the {{digits}} digits from the e-mail',
  sendAgain: 'Send a new code',
  sentAgain: 'A new code is on its way',
  otherAddress: 'Use another address',
  or: 'or continue with',
  apple: 'Sign in with Apple',
  google: 'Sign in with Google',
  asGuest: 'Continue as guest',
};

export const claim = {
  getCode: 'Get code',
  closed: 'The café is closed now, and a code lasts only {{minutes}} minutes.',
  tooFar: 'The walk is longer than a code lasts ({{minutes}} minutes). Get yours when you are nearer.',
  open: 'Your code is open until {{when}}',
  redeemed: 'Your last code was redeemed ({{when}})',
  expired: 'Your last code expired ({{when}})',
};

export const codeStatus = { open: 'Open', redeemed: 'Redeemed', expired: 'Expired', cancelled: 'Cancelled' };

export const code = {
  title: 'Your code',
  showAtTill: 'Show this at the till',
  pay: 'pay ',
  qr: 'QR of your code',
  copy: 'Copy the code',
  copied: 'Code copied',
  left: 'left',
  until: 'until {{when}}',
  redeemed: '{{when}} · Enjoy!',
  expired: '{{when}} · It was not used in time',
  cancelled: 'It no longer works at the till',
  cancel: 'Cancel',
  cancelQuestion: 'Cancel this code?',
  cancelWarning: 'It will stop working, and someone else may take your place.',
  cancelConfirm: 'Cancel the code',
  keep: 'Keep it',
  toOffer: 'See the deal',
  none: 'No codes yet. Pick a deal on the map and tap Get code.',
  signInToSee: 'Sign in to see your codes',
};

export const favourites = {
  title: 'Favourites',
  empty: 'Tap the heart on a café to follow it.',
  why: 'You will hear when it opens a new deal.',
  follow: 'Follow {{cafe}}',
  unfollow: 'Unfollow {{cafe}}',
  removed: '{{cafe}} removed',
  undo: 'Tap to undo',
};

export const pushes = { newDeal: 'New deal at {{cafe}}', channel: 'New deals' };

export const profile = {
  title: 'Profile',
  guest: 'You are browsing as a guest',
  myCodes: 'My codes',
  allCodes: 'See all codes',
  account: 'Account',
  noEmail: 'Signed in without an e-mail address',
  notifications: 'Notifications',
  notificationsDetail: 'New deals at cafés that you follow',
  notificationsBlocked: "Your phone is blocking this app's notifications.",
  settings: 'Settings',
  addCafe: 'Add your café',
  addCafeDetail: 'Reach customers in your neighbourhood',
  application: 'Your café application',
  pending: 'Under review',
  rejected: 'Not approved',
  panel: 'Business panel',
  review: 'Review applications',
  signOut: 'Sign out',
  delete: 'Delete account',
  deleteQuestion: 'Delete your account?',
  deleteWarning: 'Your codes and favourites go with it, on every device. This cannot be undone.',
  deleteCafeWarning: '{{cafe}} will be taken off the map, and its plan will end.',
  deleteConfirm: 'Delete my account',
  deleted: 'Your account has been deleted',
};
