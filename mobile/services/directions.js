import { Linking, Platform } from 'react-native';

/** Hands a walking route to the phone's own maps app, which starts it from where the user is. */
export function openDirections({ lat, lon }) {
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=walking`,
  );
}
