import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { latToY, lonToX, worldPoints, xToLon, yToLat } from '../../rules/mercator.js';

// Stands in for react-native-maps: `jest.mock('react-native-maps', () => require('…/testing/mapsStandIn'))`.
// It draws nothing, and shows what the app asks of the library, not what a phone then does.

/** Set `camera` and `focus` to say what the map shows at which screen point. */
export const nativeMap = {
  camera: { lat: 0, lon: 0, zoom: 3 },
  focus: { x: 0, y: 0 },
  animateToRegion: jest.fn(),
  redrawMarker: jest.fn(),
};

async function coordinateForPoint({ x, y }) {
  const { camera, focus } = nativeMap;
  const world = worldPoints(camera.zoom);
  return {
    latitude: yToLat(latToY(camera.lat) + (y - focus.y) / world),
    longitude: xToLon(lonToX(camera.lon) + (x - focus.x) / world),
  };
}

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: nativeMap.animateToRegion, coordinateForPoint }));
  return <View testID="native-map" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: nativeMap.redrawMarker }));
  return <View testID="native-marker" {...props} />;
}

export const Polyline = (props) => <View testID="native-line" {...props} />;
