import { createContext, use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../themes/theme';
import { MAX_ZOOM, MIN_ZOOM } from '../camera';
import { APPLE_LANDMARKS, googleMapStyle } from './phoneMapStyle';
import { readCamera, regionOf, toCoordinate } from './regions';

const MOVE_MS = 400;
/** Apple's map can report a tap on a marker as its own too, once it has waited for a second tap. */
const ECHO_MS = 500;
// Android measures dashes in pixels.
const DASH = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(4) : 4;

/** A ref to when a marker was last pressed. */
const MarkerPressContext = createContext(null);

const platformProps = ({ colors, isDark }) =>
  Platform.OS === 'android'
    ? {
        // Android reads `userInterfaceStyle` only once, so it would miss dusk.
        customMapStyle: googleMapStyle(colors.map),
        minZoomLevel: MIN_ZOOM,
        maxZoomLevel: MAX_ZOOM,
        toolbarEnabled: false,
        moveOnMarkerPress: false,
        poiClickEnabled: false,
      }
    : { userInterfaceStyle: isDark ? 'dark' : 'light', pointsOfInterestFilter: APPLE_LANDMARKS };

/**
 * A map that fills its parent, which must be `frame` in size. Its ref has `moveTo(camera, { animated })`.
 * `onGesture()` starts each move of the user's, and `onSettle(camera)` ends it. Children are markers and lines.
 */
export function MapCanvas({ ref, label, frame, initialCamera, onSettle, onGesture, onPress, children }) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const map = useRef(null);
  const wantedCamera = useRef(initialCamera);
  const movesBegun = useRef(0);
  const markerPressedAt = useRef(0);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => regionOf(initialCamera, frame));

  useImperativeHandle(ref, () => ({
    moveTo(camera, { animated = true } = {}) {
      wantedCamera.current = camera;
      movesBegun.current += 1;
      if (isReady)
        map.current.animateToRegion(regionOf(camera, frame), animated && !isMotionReduced ? MOVE_MS : 0);
    },
  }));

  // The padding arrives once the map is ready, and shifts what is at the focus.
  useEffect(() => {
    if (isReady) map.current.animateToRegion(regionOf(wantedCamera.current, frame), 0);
  }, [isReady, frame]);

  const beginMove = (region, details) => {
    movesBegun.current += 1;
    if (details?.isGesture) onGesture?.();
  };

  const settle = async () => {
    const move = movesBegun.current;
    const camera = isReady && (await readCamera(map.current, frame).catch(() => null));
    // The answer takes a moment, and is stale if the map has set off again.
    if (!camera || move !== movesBegun.current) return;
    wantedCamera.current = camera;
    onSettle?.(camera);
  };

  const press = ({ nativeEvent: { coordinate } }) => {
    if (Date.now() - markerPressedAt.current > ECHO_MS)
      onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  };

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Padding a map that is not ready crashes Android.
      mapPadding={isReady ? { top: frame.top, bottom: frame.bottom, left: 0, right: 0 } : undefined}
      {...platformProps(theme)}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={beginMove}
      onRegionChangeComplete={settle}
      // Apple's map does not say whether a move was a gesture. These are a drag, a double tap and a pinch.
      onPanDrag={onGesture}
      onDoublePress={onGesture}
      onTouchStart={({ nativeEvent }) => nativeEvent.touches.length > 1 && onGesture?.()}
      onPress={press}
    >
      <MarkerPressContext value={markerPressedAt}>{children}</MarkerPressContext>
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
  const pressedAtRef = use(MarkerPressContext);
  const press = () => {
    pressedAtRef.current = Date.now();
    onPress?.();
  };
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
      onPress={press}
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
      // With round ends, Android draws dots in place of dashes.
      lineCap="butt"
      lineDashPattern={[DASH, DASH]}
    />
  );
}
