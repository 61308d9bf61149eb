import { PROBLEMS } from '../../../../rules/schemas/problems.js';

export const refusals = {
  marked_fields: 'Check the marked fields',
  store_unreachable: 'The store cannot be reached — try again',
  nothing_to_restore: 'This account has no active plan to restore',
};

export const problems = PROBLEMS;

export const shortWeekdays = {
  mon: 'Mon',
  tue: 'Tue',
  wed: 'Wed',
  thu: 'Thu',
  fri: 'Fri',
  sat: 'Sat',
  sun: 'Sun',
};

export const form = {
  save: 'Save changes',
  saved: 'Saved',
  example: 'e.g. {{text}}',
  dateOf: '{{label}}, date',
  timeOf: '{{label}}, time',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you changed here will be lost.',
  discard: 'Discard changes',
  keepEditing: 'Keep editing',
};

export const application = {
  title: 'Add your café',
  intro: 'Tell us about your café. Once it is approved, you can publish deals to your neighbourhood.',
  name: 'Café name',
  search: 'Search for your street',
  nothingFound: 'No street found. Place the pin by hand on the map below.',
  map: "Map of the café's place",
  pin: 'Place on the map',
  pinHint: "Tap the map at your café's door.",
  pinMissing: "Tap the map to place your café's pin",
  pinMiddle: 'Put the pin in the middle of the map',
  address: 'Address',
  addressHint: 'As customers will see it, with the door number.',
  taxNumber: 'Tax number',
  taxNumberHint: 'Your 10-digit VKN, or 11-digit identity number. Only reviewers see it.',
  send: 'Send application',
  applyAgain: 'Apply again',
  statusTitle: 'Your application',
  pending: 'Pending review. The answer will appear here.',
  rejected: 'Your application was rejected: {{reason}}',
};

export const cafeForm = {
  title: 'Edit café',
  phone: 'Phone',
  payments: 'Payment options',
  hours: 'Opening hours',
  noHoursHint: 'Optional. Without them, your café is left out when people filter by "Open now".',
  hoursHint: 'A day that is not chosen is closed. Hours may run past midnight.',
  badHours: 'Give each row both times, and a day at most four rows',
  from: 'Opens',
  to: 'Closes',
  addHours: 'Add hours',
  addOtherHours: 'Add other hours',
  removeHours: 'Remove these hours',
  photo: 'Photo',
  photoHint: 'Optional, up to 15 MB. Its location data is removed.',
  choosePhoto: 'Choose a photo',
  changePhoto: 'Change',
  removePhoto: 'Remove photo',
};

export const review = {
  title: 'Applications',
  none: 'No applications are waiting',
  noneDetail: 'New ones appear here by themselves.',
  application: 'Application',
  applicant: 'Applicant',
  taxNumberInUse: 'Tax number already in use',
  taxNumberInUseDetail: "This tax number is already in use, by another person's café or application.",
  approve: 'Approve',
  approved: '{{cafe}} is approved',
  reject: 'Reject',
  rejected: '{{cafe}} is rejected',
  rejectTitle: 'Reject {{cafe}}?',
  reason: 'Reason',
  reasonHint: 'The applicant sees this, and can apply again.',
};

export const plan = {
  title: 'Get your plan',
  approved: '{{cafe}} is approved. A plan opens your Panel.',
  name: 'Monthly plan',
  period: 'for {{count}} days',
  benefits: {
    map: 'Your deals on the map, for people a short walk away',
    followers: 'Your followers hear of each new deal',
    reports: 'Reports on how much each deal is used',
  },
  purchase: 'Purchase',
  restore: 'Restore',
  askSupport: 'Plans are not sold in the app. Write to {{email}} to get one, and your Panel opens here.',
  askOperator:
    'Plans are not sold in the app. Ask the team that approved your café for one, and your Panel opens here.',
  write: 'Write to us',
  testStore: 'This is a test store, and charges nothing. Its answer:',
  answers: { approved: 'Approved', cancelled: 'Cancelled', unreachable: 'Unreachable' },
};

export const panel = {
  title: 'Your café',
  offers: 'Offers',
  planEnds: 'Plan ends {{when}}',
  locked: 'Panel locked',
  lockedMessage:
    'Your plan ended {{when}}, and your offers are paused. Renew it, then resume them. Scan still works.',
  suspended: 'Your café is suspended, so customers cannot see its offers.',
  noOffers: 'No offers yet',
  noOffersDetail: 'Publish one, and it appears on the map at once.',
  uses: 'Uses: {{total}} in all, {{each}} per customer',
  usesSoFar: '{{left}} of {{total}} left · {{redeemed}} redeemed',
  stages: {
    draft: 'Draft',
    scheduled: 'Scheduled',
    live: 'Live',
    sold_out: 'Sold out',
    paused: 'Paused',
    ended: 'Ended',
  },
  actions: {
    publish: 'Publish',
    edit: 'Edit',
    delete: 'Delete',
    pause: 'Pause',
    resume: 'Resume',
    end: 'End',
    runAgain: 'Run again',
  },
  publishTitle: 'Publish this offer?',
  endTitle: 'End {{title}}?',
  endMessage: 'It leaves the map for good. Codes that customers already hold still work.',
  deleteTitle: 'Delete {{title}}?',
  deleteMessage: 'This draft cannot be brought back.',
};

export const editor = {
  newOffer: 'New offer',
  editOffer: 'Edit offer',
  title: 'Title',
  titleExample: 'Latte, any size',
  category: 'Category',
  type: 'Kind of deal',
  types: { discount: 'Discount', gift: 'Gift' },
  originalPrice: 'Original price (₺)',
  dealPrice: 'Deal price (₺)',
  optional: 'Optional',
  giftText: 'Gift text',
  giftExample: 'Free cookie',
  totalUses: 'Total uses',
  perUserLimit: 'Uses per customer',
  startsAt: 'Starts',
  endsAt: 'Ends',
  turkeyTime: "Times are Turkey's.",
  saveDraft: 'Save draft',
  saveTitle: 'Save these terms?',
  published: 'Published',
  codesKeepTerms: 'Codes that customers already hold keep their price.',
};

export const scan = {
  title: 'Scan',
  camera: "Camera. Point it at the customer's QR code.",
  cameraOff: 'The camera is off, so type the code.',
  cameraFailed: 'The camera did not start, so type the code.',
  turnOn: 'Turn on',
  allowInSettings: "Allow the camera in your browser's or phone's settings",
  typeCode: "Customer's code",
  check: 'Check code',
  code: 'Code',
  codeTitle: 'Code {{value}}',
  charge: 'Charge {{price}}',
  insteadOf: 'instead of {{price}}',
  giftWithPurchase: 'Give this with the purchase',
  redeem: 'Redeem',
  redeemed: 'Redeemed',
  usedAt: 'Redeemed {{when}} ({{age}})',
  next: 'Next customer',
};

export const reports = {
  title: 'Reports',
  intro: 'Figures cover the whole of each offer, and charts the last 30 days.',
  none: 'Nothing to report yet',
  noneDetail: 'Each offer that you publish gets its figures here.',
  claimed: 'Claimed',
  redeemed: 'Redeemed',
  expired: 'Expired',
  rate: 'Redemption rate',
  percent: '{{percent}}%',
  peak: 'Best day: {{peak}}',
  today: 'Today',
  summary: 'Last 30 days: {{claimed}} claimed, {{redeemed}} redeemed, {{peak}} on the best day',
  dayByDay: 'Day by day',
  day: '{{claimed}} claimed · {{redeemed}} redeemed',
  done: 'Done',
};
