import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { boxWidthDegrees, wrapLongitude } from '../../../../rules/geo.js';
import { useTheme } from '../../themes/theme';
import { boxAround, focusOf, MAX_ZOOM, MIN_ZOOM } from '../camera';

const MOVE_MS = 400;
const PROBE_POINTS = 100;

// The phone's own café pins would be mistaken for ours.
const WITHOUT_BUSINESSES = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** The region of the uncovered map, which is what the phones' maps fit once they are padded. */
function regionOf(camera, frame) {
  const focus = focusOf(frame);
  const halfHeight = focus.y - frame.top;
  const box = boxAround(camera, { side: focus.x, above: halfHeight, below: halfHeight });
  return { ...toCoordinate(camera), latitudeDelta: box[3] - box[1], longitudeDelta: boxWidthDegrees(box) };
}

/** Asks what lies under two screen points. A reported region can be zero, negative or include the padding. */
async function readCamera(map, frame) {
  const focus = focusOf(frame);
  const [centre, probe] = await Promise.all([
    map.coordinateForPoint(focus),
    map.coordinateForPoint({ x: focus.x + PROBE_POINTS, y: focus.y }),
  ]);
  const degrees = Math.abs(wrapLongitude(probe.longitude - centre.longitude));
  const zoom = Math.log2((360 * PROBE_POINTS) / (256 * degrees));
  return Number.isFinite(zoom) ? { lat: centre.latitude, lon: wrapLongitude(centre.longitude), zoom } : null;
}

/**
 * A map that fills its parent, which must be `frame` in size. Its ref has `moveTo(camera, { animated })`.
 * `onGesture()` starts each move of the user's, and `onSettle(camera)` ends it. Children are markers and lines.
 */
export function MapCanvas({ ref, label, frame, initialCamera, onSettle, onGesture, onPress, children }) {
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const map = useRef(null);
  const wantedCamera = useRef(initialCamera);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => regionOf(initialCamera, frame));

  useImperativeHandle(ref, () => ({
    moveTo(camera, { animated = true } = {}) {
      wantedCamera.current = camera;
      if (isReady)
        map.current.animateToRegion(regionOf(camera, frame), animated && !isMotionReduced ? MOVE_MS : 0);
    },
  }));

  // The padding arrives once the map is ready, and shifts what is at the focus.
  useEffect(() => {
    if (isReady) map.current.animateToRegion(regionOf(wantedCamera.current, frame), 0);
  }, [isReady, frame]);

  const settle = async () => {
    const camera = isReady && (await readCamera(map.current, frame).catch(() => null));
    if (!camera) return;
    wantedCamera.current = camera;
    onSettle?.(camera);
  };

  const press = ({ nativeEvent: { action, coordinate } }) => {
    if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  };

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Padding a map that is not ready crashes Android.
      mapPadding={isReady ? { top: frame.top, bottom: frame.bottom, left: 0, right: 0 } : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      customMapStyle={WITHOUT_BUSINESSES}
      showsPointsOfInterests={false}
      {...(Platform.OS === 'android' && { minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM })}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={settle}
      // Apple's map does not say whether a move was a gesture.
      onTouchMove={onGesture}
      onPanDrag={onGesture}
      onDoublePress={onGesture}
      onRegionChangeStart={(region, details) => details?.isGesture && onGesture?.()}
      onPress={press}
    >
      {children}
    </MapView>
  );
}

/**
 * One child of fixed size, centred on `place`, with `collapsable={false}`: Android makes a bitmap of it.
 * `look` is any value that changes when the child's looks do.
 */
export function MapMarker({ place, label, look, layer = 0, onPress, children }) {
  const { isDark } = useTheme();
  const marker = useRef(null);
  const redraw = () => marker.current?.redraw();
  useEffect(() => {
    // The icon's font and the text may be laid out a frame after the marker.
    const frame = requestAnimationFrame(() => marker.current?.redraw());
    return () => cancelAnimationFrame(frame);
  }, [look, isDark]);
  return (
    <Marker
      ref={marker}
      coordinate={toCoordinate(place)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={layer}
      accessibilityLabel={label}
      tracksViewChanges={false}
      stopPropagation
      onLayout={redraw}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

export function MapDashedLine({ places, color }) {
  return (
    <Polyline
      coordinates={places.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={1}
      lineDashPattern={[4, 4]}
    />
  );
}
