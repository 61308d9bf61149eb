import { Cafe } from '../views/Cafe';
import { MapScreen } from '../views/Map';
import { Offer } from '../views/Offer';
import { customerScreens, customerTabs } from './customerScreens';
import { ownerScreens } from './ownerScreens';

export const tabs = [
  { name: 'Map', path: '', component: MapScreen, titleKey: 'map.title', icon: ['map-outline', 'map'] },
  ...customerTabs,
];

export const stackScreens = [
  { name: 'Offer', path: 'deal/:id', component: Offer },
  { name: 'Cafe', path: 'cafe/:id', component: Cafe },
  ...customerScreens,
  ...ownerScreens,
];
