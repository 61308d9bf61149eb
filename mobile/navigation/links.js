import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { SERVER_URL } from '../config/server';
import { stackScreens, tabs } from './screens';

const pathsOf = (screens) =>
  Object.fromEntries(screens.map(({ name, path, screens: nested }) => [name, { path, screens: nested }]));

export const linking = {
  prefixes: [createURL('/'), SERVER_URL],
  // The default gives up after 150 ms, so a slow cold start would lose the link.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // A link opened from cold still has the map behind it.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stackScreens) },
  },
};
