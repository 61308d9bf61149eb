import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../components/themes/theme';
import { useClockTicks } from '../hooks/useClockTicks';
import { useLoadOnce } from '../hooks/useLoadOnce';
import { useLocationWatch } from '../hooks/useLocationWatch';
import { useAboutQuery } from '../redux/api/places';
import { useCustomerServices } from './customerScreens';
import { linking } from './links';
import { screenLayout } from './screenLayout';
import { stackScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

/** Runs for as long as the app does. It is apart so that its renders are not the navigator's. */
function Services({ navigation }) {
  useClockTicks();
  useLocationWatch();
  useLoadOnce(useAboutQuery);
  useCustomerServices(navigation);
  return null;
}

export function Navigation() {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef();
  const base = isDark ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Services navigation={navigation} />
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {stackScreens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
