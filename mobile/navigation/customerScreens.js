import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useLiveAccount } from '../hooks/useLiveAccount';
import { usePushService } from '../hooks/usePushService';
import { useSignedInModule } from '../hooks/useSignedInModule';
import { selectOpenCodeCount } from '../redux/slices/codes.slice';
import { Favourites } from '../views/Favourites';
import { MyCodes } from '../views/MyCodes';
import { Profile } from '../views/Profile';
import { lazyScreen } from './lazyScreen';

const loadCode = () => import('../views/Code');
const loadSignIn = () => import('../views/SignIn');

/** A tab's `icon` is [outline, solid]. */
export const customerTabs = [
  {
    name: 'Favourites',
    path: 'app/favourites',
    component: Favourites,
    titleKey: 'favourites.title',
    icon: ['heart-outline', 'heart'],
  },
  {
    name: 'Profile',
    path: 'app/profile',
    component: Profile,
    titleKey: 'profile.title',
    icon: ['account-outline', 'account'],
  },
];

export const customerScreens = [
  { name: 'SignIn', path: 'app/sign-in', component: lazyScreen(loadSignIn, 'SignIn') },
  { name: 'ProviderReturn', path: 'app/signed-in', component: lazyScreen(loadSignIn, 'ProviderReturn') },
  { name: 'Code', path: 'app/code/:id', component: lazyScreen(loadCode, 'Code') },
  { name: 'MyCodes', path: 'app/codes', component: MyCodes },
];

/** The options that put a count on a tab, by the tab's name. */
export function useTabBadges() {
  const { t } = useTranslation();
  const count = useSelector(selectOpenCodeCount);
  if (count === 0) return {};
  return { Profile: { tabBarBadge: count, tabBarAccessibilityLabel: t('profile.withOpenCodes', { count }) } };
}

/** What must run for as long as the app does. `navigation` is the container's ref. */
export function useCustomerServices(navigation) {
  useLiveAccount(usePushService(navigation));
  // Fetched ahead, so that a code opens offline in a browser too.
  useSignedInModule(loadCode);
}
