import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isPlanActive } from '../../../rules/plans.js';
import { screenLayout } from '../../navigation/screenLayout';
import { TabBar } from '../../navigation/TabBar';
import { selectNow } from '../../redux/slices/clock.slice';
import { LockedPanel } from './LockedPanel';
import { PanelOffers } from './PanelOffers';
import { Reports } from './Reports';
import { Scan } from './Scan';

const Tab = createBottomTabNavigator();

const LOCK = ['lock-outline', 'lock'];

const TABS = [
  { name: 'PanelOffers', View: PanelOffers, titleKey: 'panel.offers', icon: ['tag-outline', 'tag'] },
  // Customers who hold a code are served whatever has become of the plan.
  {
    name: 'Scan',
    View: Scan,
    titleKey: 'scan.title',
    icon: ['qrcode-scan', 'qrcode-scan'],
    isAlwaysOpen: true,
  },
  { name: 'Reports', View: Reports, titleKey: 'reports.title', icon: ['chart-box-outline', 'chart-box'] },
];

export function Panel({ cafe, subscription }) {
  const { t } = useTranslation();
  const hasPlan = useSelector((state) => isPlanActive(subscription, selectNow(state)));
  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, View, titleKey, icon, isAlwaysOpen }) => {
        const isOpen = hasPlan || isAlwaysOpen;
        const Shown = isOpen ? View : LockedPanel;
        return (
          <Tab.Screen
            key={name}
            name={name}
            options={{ title: t(titleKey), tabBarIcon: isOpen ? icon : LOCK }}
          >
            {(props) => <Shown {...props} cafe={cafe} subscription={subscription} />}
          </Tab.Screen>
        );
      })}
    </Tab.Navigator>
  );
}
