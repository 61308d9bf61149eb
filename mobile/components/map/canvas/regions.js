import { wrapLongitude } from '../../../../rules/geo.js';
import { worldPoints } from '../../../../rules/mercator.js';
import { focusOf } from '../camera';

// Between our cameras and react-native-maps' regions.

const PROBE_POINTS = 100;
const STRIP_THINNESS = 100;

export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** A thin strip across the map. Its width alone sets the zoom, however a phone counts the padding above and below. */
export function regionOf(camera, frame) {
  const longitudeDelta = (360 * frame.width) / worldPoints(camera.zoom);
  return { ...toCoordinate(camera), longitudeDelta, latitudeDelta: longitudeDelta / STRIP_THINNESS };
}

/** Asks what lies under two screen points. A reported region can be zero, negative or include the padding. */
export async function readCamera(map, frame) {
  const focus = focusOf(frame);
  const [centre, probe] = await Promise.all([
    map.coordinateForPoint(focus),
    map.coordinateForPoint({ x: focus.x + PROBE_POINTS, y: focus.y }),
  ]);
  const degrees = Math.abs(wrapLongitude(probe.longitude - centre.longitude));
  const zoom = Math.log2((360 * PROBE_POINTS) / (worldPoints(0) * degrees));
  return Number.isFinite(zoom) ? { lat: centre.latitude, lon: wrapLongitude(centre.longitude), zoom } : null;
}
