import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLoadOnce } from '../../../hooks/useLoadOnce';
import { useBasemapQuery } from '../../../redux/api/places';
import { Text } from '../../Text';
import { themedStyles, useTheme } from '../../themes/theme';
import { Touchable } from '../../Touchable';
import { basemapStyle } from './basemapStyle';
import './maplibre.css';
import { cameraOf, toMaplibreCamera, toPlace, useMaplibre } from './useMaplibre.web';

// The browser's twin of MapCanvas.js, which describes the props.

const MOVE_MS = 400;

const MapContext = createContext(null);

/** Styles the map. `styleCount` goes up with each new style, which drops the lines drawn on the last. */
function useBasemap(map) {
  const { colors } = useTheme();
  const basemap = useLoadOnce(useBasemapQuery);
  const [styleCount, setStyleCount] = useState(0);
  useEffect(() => {
    if (!map) return undefined;
    const restyle = () => map.setStyle(basemapStyle(basemap, colors.map), { diff: false });
    const listeners = [
      map.on('style.load', () => setStyleCount((count) => count + 1)),
      // MapLibre would bring back the lines and colours as they were when WebGL was lost.
      map.on('webglcontextrestored', restyle),
    ];
    restyle();
    return () => listeners.forEach((listener) => listener.unsubscribe());
  }, [map, basemap, colors]);
  return { styleCount, attribution: basemap?.attribution };
}

export function MapCanvas({
  ref,
  label,
  frame,
  floor = frame.bottom,
  initialCamera,
  onSettle,
  onGesture,
  onPress,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const container = useRef(null);
  const wantedCamera = useRef(initialCamera);
  const isUserMoving = useRef(false);
  const { map, Marker, problem } = useMaplibre(container, wantedCamera, label);
  const { styleCount, attribution } = useBasemap(map);

  useImperativeHandle(ref, () => ({
    moveTo(camera, { animated = true } = {}) {
      wantedCamera.current = camera;
      isUserMoving.current = false;
      map?.easeTo({ ...toMaplibreCamera(camera), duration: animated ? MOVE_MS : 0 });
    },
  }));

  useEffect(() => {
    const padding = { top: frame.top, bottom: frame.bottom, left: 0, right: 0 };
    if (!map) return undefined;
    // Under another screen the map has no size, and must be fitted when it shows again.
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.width > 0) map.resize().jumpTo({ ...toMaplibreCamera(wantedCamera.current), padding });
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, frame]);

  const startMove = useEffectEvent(({ originalEvent }) => {
    if (!originalEvent) return;
    isUserMoving.current = true;
    onGesture?.();
  });
  // `moveTo` lands exactly where it was told, so only the user's own moves need reporting.
  const settle = useEffectEvent(() => {
    if (!isUserMoving.current) return;
    isUserMoving.current = false;
    wantedCamera.current = cameraOf(map);
    onSettle?.(wantedCamera.current);
  });
  const press = useEffectEvent(({ originalEvent, lngLat }) => {
    if (originalEvent.target === map.getCanvas()) onPress?.(toPlace(lngLat));
  });
  useEffect(() => {
    if (!map) return undefined;
    const listeners = [
      map.on('moveend', () => settle()),
      map.on('movestart', (event) => startMove(event)),
      map.on('click', (event) => press(event)),
    ];
    return () => listeners.forEach((listener) => listener.unsubscribe());
  }, [map]);

  return (
    <View style={styles.ground}>
      <div ref={container} style={{ width: frame.width, height: frame.height, position: 'relative' }} />
      {map && <MapContext value={{ map, Marker, styleCount }}>{children}</MapContext>}
      {problem && (
        <Text color="muted" style={[styles.apology, { bottom: floor }]}>
          {t(`map.${problem}`)}
        </Text>
      )}
      {map && attribution && (
        <Text variant="caption" color="muted" maxScale={1} style={[styles.credit, { bottom: floor }]}>
          {attribution}
        </Text>
      )}
    </View>
  );
}

export function MapMarker({ place, label, layer = 0, onPress, children }) {
  const { map, Marker } = use(MapContext);
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  useEffect(() => {
    marker.setLngLat([place.lon, place.lat]);
  }, [marker, place.lon, place.lat]);
  useEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [marker, map]);
  useEffect(() => {
    Object.assign(marker.getElement().style, { zIndex: layer, pointerEvents: onPress ? 'auto' : 'none' });
  }, [marker, layer, onPress]);

  // The list does all that the pins do, so the Tab key passes them by.
  const content = onPress ? (
    <Touchable aria-label={label} tabIndex={-1} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    children
  );
  return createPortal(content, marker.getElement());
}

export function MapDashedLine({ places, color }) {
  const { map, styleCount } = use(MapContext);
  const id = useId();
  useEffect(() => {
    // MapLibre throws while a style is loading. The next `styleCount` brings this round again.
    if (!map.getLayer('ground')) return undefined;
    const data = { type: 'LineString', coordinates: places.map(({ lat, lon }) => [lon, lat]) };
    const paint = { 'line-color': color, 'line-width': 1, 'line-dasharray': [4, 3] };
    map.addLayer({ id, type: 'line', source: { type: 'geojson', data }, paint });
    return () => {
      if (map.getLayer(id)) map.removeLayer(id).removeSource(id);
    };
  }, [map, styleCount, id, places, color]);
  return null;
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  ground: {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    overflow: 'hidden',
    backgroundColor: colors.map.land,
  },
  apology: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: space.xxl,
    marginBottom: space.xxl,
    textAlign: 'center',
  },
  credit: {
    position: 'absolute',
    zIndex: 10,
    left: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.glass,
    pointerEvents: 'none',
  },
}));
