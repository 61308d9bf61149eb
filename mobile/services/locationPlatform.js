import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 3,
  mayShowUserSettingsDialog: false,
};

export const watchCoordinates = (onChange) => Location.watchPositionAsync(WATCH_OPTIONS, onChange);

/** iOS goes back to "unasked" when "Allow once" runs out. */
export const CAN_GRANT_LAPSE = true;

/** Android's "Ask every time" reads as denied, but can be asked again. */
export const isDeniedForGood = (permission) => !permission.canAskAgain;

export function openLocationSettings(access) {
  const isPhoneWide = access === 'servicesOff' && Platform.OS === 'android';
  return isPhoneWide
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
