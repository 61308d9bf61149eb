import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useTabBadges } from './customerScreens';
import { screenLayout } from './screenLayout';
import { tabs } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { t } = useTranslation();
  const badges = useTabBadges();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), tabBarIcon: icon, ...badges[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}
