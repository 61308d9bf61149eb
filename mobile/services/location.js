import * as Location from 'expo-location';
import { MINUTE } from '../../rules/time.js';
import { isDeniedForGood, watchCoordinates } from './locationPlatform';

/** An older fix may be streets away. */
const MAX_FIX_AGE = 2 * MINUTE;

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracy: coords.accuracy ?? 0,
  takenAt: timestamp,
});

/** Resolves to unasked, denied, blocked, servicesOff or granted. It never prompts. */
export async function readLocationAccess() {
  // With services off, iOS reports every app as denied, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status === 'undetermined') return 'unasked';
  if (permission.status === 'granted') return 'granted';
  return isDeniedForGood(permission) ? 'blocked' : 'denied';
}

/** Shows the system's prompt, and resolves to whether it was allowed. An unanswered prompt never settles. */
export async function askForLocation() {
  return (await Location.requestForegroundPermissionsAsync()).status === 'granted';
}

/** Calls `onFix` with the last known position, which is at hand at once, then with each new one. Returns `stop`. */
export function watchPosition(onFix) {
  let wantsLastKnown = true;
  let isStopped = false;
  // A failure here is one more way of getting no fix, which the caller times.
  const noFix = () => null;
  Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE }).then((last) => {
    if (last && wantsLastKnown && !isStopped) onFix(toFix(last));
  }, noFix);
  const watching = watchCoordinates((location) => {
    wantsLastKnown = false;
    if (!isStopped) onFix(toFix(location));
  }).catch(noFix);
  return () => {
    isStopped = true;
    watching.then((watch) => watch?.remove());
  };
}
