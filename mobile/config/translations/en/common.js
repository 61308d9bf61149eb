import { REFUSALS } from '../../../../rules/refusals/index.js';

export const common = {
  appName: 'Cafe Deals',
  back: 'Back',
  close: 'Close',
  retry: 'Try again',
  notNow: 'Not now',
  loading: 'Loading',
  crashed: 'This screen ran into a problem',
  backToMap: 'Back to the map',
  findDeals: 'Find deals',
  notFoundDetail: 'The link may be old, or cut short.',
  directions: 'Directions',
  directionsFailed: 'No maps app could be opened',
  demo: 'Demo data',
  offline: 'offline',
};

export const refusals = {
  ...Object.fromEntries(Object.entries(REFUSALS).map(([key, { message }]) => [key, message])),
  offline: "You're offline — try again",
};

export const categories = {
  all: 'All',
  coffee: 'Coffee',
  turkish_coffee: 'Turkish coffee',
  dessert: 'Dessert',
  breakfast: 'Breakfast',
};

export const payments = {
  bank_card: 'Bank card',
  credit_card: 'Credit card',
  meal_card: 'Meal card',
  cash: 'Cash',
  other: 'Other',
};

export const weekdays = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export const units = {
  min: '{{amount}} min',
  km: '{{amount}} km',
  m: '{{amount}} m',
  thousands: '{{amount}}k',
  percentOff: '−{{percent}}%',
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
};

export const walk = {
  exact: 'walk',
  rough: 'rough walk',
  centre: 'from map centre',
  exactSentence: '{{label}} walk',
  roughSentence: 'about {{label}} walk',
  centreSentence: '{{label}} from map centre',
};

export const hours = {
  open: 'Open',
  closed: 'Closed',
  until: 'until {{when}}',
  allDay: '24 hours',
  opens: '· opens {{when}}',
  closesSoon: 'closes {{time}}',
  closesFirst: 'closes {{time}}, before you get there',
  unknown: 'Hours not listed',
};

export const offer = {
  title: 'Deal',
  gift: 'Gift',
  save: 'Save {{amount}}',
  left: '{{count}} left',
  ends: 'ends {{when}}',
  endsFirst: 'ends {{when}}, before you get there',
  endsFirstNotice: 'This deal ends before you could walk there',
  closesFirstNotice: 'The café closes before you could walk there',
  remaining: 'remaining',
  endsToday: 'ends today',
  endsOn: 'ends {{date}}',
  priceSentence: '{{price}} instead of {{original}}',
  share: 'Share',
  shareText: '{{title}} at {{cafe}}',
  linkCopied: 'Link copied',
  cafePage: '{{cafe}}, café page',
  sold_out: 'This deal is sold out',
  ended: 'This deal has ended',
  paused: 'This deal is not available right now',
  scheduled: 'This deal starts {{when}}',
  demo: 'Demo data: these deals are made up, and no café honours them.',
};

export const cafe = {
  title: 'Café',
  deals: 'Deals',
  noDeals: 'No deals here right now',
  suspended: 'This café is no longer on the map',
};
