import { lazyScreen } from './lazyScreen';

const ownerScreen = (name) => lazyScreen(() => import('../views/owner'), name);

/** Each is { name, path, component }, with `screens` for the paths of a nested navigator. */
export const ownerScreens = [
  {
    name: 'Business',
    path: 'app/business',
    component: ownerScreen('Business'),
    screens: { PanelOffers: 'offers', Scan: 'scan', Reports: 'reports' },
  },
  { name: 'OfferEditor', path: 'app/offer-editor', component: ownerScreen('OfferEditor') },
  { name: 'CafeEditor', path: 'app/cafe-editor', component: ownerScreen('CafeEditor') },
  { name: 'Review', path: 'app/review', component: ownerScreen('Review') },
  { name: 'ReviewApplication', path: 'app/review/:id', component: ownerScreen('ReviewApplication') },
];
