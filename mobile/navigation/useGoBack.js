import { useNavigation } from '@react-navigation/native';

/** Goes back, or to the map from a screen with nothing behind it. */
export function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: 'Tabs' }] });
}
