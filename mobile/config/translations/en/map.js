export const map = {
  title: 'Map',
  label: 'Map of deals',
  categories: 'Category',
  locate: 'Show where I am',
  cafePin_one: 'Café with {{count}} deal',
  cafePin_other: 'Café with {{count}} deals',
  clusterPin_one: 'Group of cafés with {{count}} deal',
  clusterPin_other: 'Group of cafés with {{count}} deals',
  chosenPin: '{{label}}, chosen',
  deals_one: '{{count}} deal',
  deals_other: '{{count}} deals',
  cafesHere_one: '{{count}} café here',
  cafesHere_other: '{{count}} cafés here',
  cannotDraw: 'The map could not be drawn in this browser.',
  notLoaded: 'The map has not loaded. Trying again…',
  cityCredit: 'IP Geolocation by DB-IP',
};

export const list = {
  title: 'Deals',
  nearby_one: '{{amount}} deal nearby',
  nearby_other: '{{amount}} deals nearby',
  nearestOf: 'Nearest {{shown}} of {{total}}',
  saved_one: '{{count}} saved deal',
  saved_other: '{{count}} saved deals',
  order: { exact: 'Nearest first', rough: 'Rough walk times', centre: 'From map centre' },
  empty: 'No deals nearby — zoom out',
  toNearest: 'Nearest deal · {{distance}}',
  zoomOut: 'Zoom out',
  nothingSaved: 'No saved deals to show',
  willRetry: 'Deals will load by themselves once you are back online.',
  raise: 'Show more of the list',
  lower: 'Show more of the map',
};

export const filters = {
  title: 'Filters',
  titleWithCount: 'Filters, {{count}} on',
  walk: 'Within a walk of',
  walkFromCentre: 'Within a walk of the map centre',
  within: 'Within {{amount}} min',
  hours: 'Hours',
  openNow: 'Open now',
  unknownHours: 'Leaves out cafés that have not given their hours.',
  payment: 'Pay with',
  show_one: 'Show {{amount}} deal',
  show_other: 'Show {{amount}} deals',
  clear: 'Clear all filters',
  clearShort: 'Clear',
};

export const search = {
  placeholder: 'Café, deal or street',
  hint: 'Search for a café, a deal, a street or a district',
  close: 'Close search',
  clear: 'Clear search',
  onMap: 'Show “{{text}}” deals on the map',
  places: 'Streets and districts',
  cafes: 'Cafés',
  deals: 'Deals',
  nothing: 'Nothing found for “{{text}}”',
  offline: "You're offline, so only saved deals are searched.",
};

export const location = {
  ask: 'Turn on location to see walk times from where you are.',
  turnOn: 'Turn on',
  settings: 'Settings',
  servicesOff: 'Location services are off. Turn them on to see walk times from where you are.',
  noFix: 'Still looking for you. Walk times are from the map centre for now.',
  rough: 'Your position is approximate, so walk times are rough.',
  browserSettings: 'Allow location in this site’s settings, beside your browser’s address bar.',
};
