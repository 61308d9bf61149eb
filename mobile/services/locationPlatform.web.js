import { showMessage } from '../components/Toasts';
import { i18n } from '../config/i18n';

// expo-location's watch mixes its own ids with the browser's, and goes silent once the two differ.
export async function watchCoordinates(onChange) {
  const id = navigator.geolocation.watchPosition(onChange, null, { enableHighAccuracy: true });
  return { remove: () => navigator.geolocation.clearWatch(id) };
}

/** Safari can go on saying "unasked" while it sends positions. */
export const CAN_GRANT_LAPSE = false;

/** A browser never prompts again after a refusal. */
export const isDeniedForGood = () => true;

/** A page cannot open the browser's settings, so it says where they are. */
export function openLocationSettings() {
  showMessage(i18n.t('location.browserSettings'), { icon: 'cog-outline' });
}
