import { Platform } from 'react-native';

// Stands in for expo-location: one phone's permission and receiver, which a test sets and reads.

export const UNASKED = { status: 'undetermined', canAskAgain: true };
export const GRANTED = { status: 'granted', canAskAgain: true };
export const DENIED = { status: 'denied', canAskAgain: true };
export const BLOCKED = { status: 'denied', canAskAgain: false };

export const gps = {};

export function resetGps() {
  Object.assign(gps, {
    areServicesOn: true,
    permission: GRANTED,
    /** Whether a request shows the prompt, where the permission would not suggest so. */
    promptsAnyway: false,
    /** Each prompt shown, as a function that answers it with a permission. */
    prompts: [],
    /** A location, or a promise of one. */
    lastKnown: null,
    watchNeverStarts: false,
    watches: new Set(),
  });
}

export const locationAt = ({ lat, lon, accuracy = 10, age = 0 }) => ({
  coords: { latitude: lat, longitude: lon, accuracy },
  timestamp: Date.now() - age,
});

export const Accuracy = { High: 4 };
export const hasServicesEnabledAsync = async () => gps.areServicesOn;

export const getForegroundPermissionsAsync = async () =>
  Platform.OS === 'ios' && !gps.areServicesOn ? BLOCKED : gps.permission;

export async function requestForegroundPermissionsAsync() {
  if (gps.promptsAnyway || [UNASKED, DENIED].includes(gps.permission))
    gps.permission = await new Promise((answer) => gps.prompts.push(answer));
  return gps.permission;
}

export async function getLastKnownPositionAsync({ maxAge = Infinity } = {}) {
  const location = await gps.lastKnown;
  return location && Date.now() - location.timestamp <= maxAge ? location : null;
}

export async function watchPositionAsync(options, onLocation) {
  if (gps.permission !== GRANTED) throw new Error('Location permission is required');
  if (gps.watchNeverStarts) return new Promise(() => {});
  gps.watches.add(onLocation);
  return { remove: () => gps.watches.delete(onLocation) };
}
