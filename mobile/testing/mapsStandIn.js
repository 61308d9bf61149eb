import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { wrapLongitude } from '../../rules/geo.js';
import { latToY, lonToX, worldPoints, xToLon, yToLat } from '../../rules/mercator.js';

// Stands in for react-native-maps. It draws nothing, and shows what the app asks of the library,
// not what a phone then does.

/** `camera` is what the map shows at the middle of its padding. A test may set it, as a finger would. */
export const nativeMap = {};

export function resetMap() {
  Object.assign(nativeMap, {
    camera: { lat: 0, lon: 0, zoom: 3 },
    size: { width: 390, height: 844 },
    animateToRegion: jest.fn(({ latitude, longitude, longitudeDelta }) => {
      const zoom = Math.log2((360 * nativeMap.size.width) / (worldPoints(0) * longitudeDelta));
      nativeMap.camera = { lat: latitude, lon: longitude, zoom };
    }),
    redrawMarker: jest.fn(),
  });
}

function coordinateAt({ x, y }, { top = 0, bottom = 0 } = {}) {
  const { camera, size } = nativeMap;
  const world = worldPoints(camera.zoom);
  return {
    latitude: yToLat(latToY(camera.lat) + (y - (top + size.height - bottom) / 2) / world),
    longitude: wrapLongitude(xToLon(lonToX(camera.lon) + (x - size.width / 2) / world)),
  };
}

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    animateToRegion: nativeMap.animateToRegion,
    coordinateForPoint: async (point) => coordinateAt(point, props.mapPadding),
  }));
  return <View testID="native-map" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: nativeMap.redrawMarker }));
  return <View testID="native-marker" {...props} />;
}

export const Polyline = (props) => <View testID="native-line" {...props} />;
