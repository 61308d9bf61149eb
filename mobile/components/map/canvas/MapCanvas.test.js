import { act, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform, useColorScheme, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { nativeMap } from '../../../testing/mapsStandIn';
import { renderInApp } from '../../../testing/render';
import { darkColors, lightColors } from '../../themes/colors';
import { MapCanvas, MapDashedLine, MapMarker } from './MapCanvas';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const frame = { width: 390, height: 844, top: 116, bottom: 400 };
const MODA = { lat: 40.9868, lon: 29.0275, zoom: 16 };
const TAKSIM = { lat: 41.037, lon: 28.985, zoom: 14.5 };
const ref = createRef();

const mapProps = () => screen.getByTestId('native-map').props;
const markerProps = () => screen.getByTestId('native-marker').props;
const closeTo = ({ lat, lon, zoom }) => ({
  lat: expect.closeTo(lat, 6),
  lon: expect.closeTo(lon, 6),
  zoom: expect.closeTo(zoom),
});

const canvas = (props) => <MapCanvas ref={ref} frame={frame} initialCamera={MODA} {...props} />;
const marker = (props) => (
  <MapMarker place={MODA} {...props}>
    <View />
  </MapMarker>
);
const becomeReady = () => act(async () => mapProps().onMapReady());

async function renderReadyMap(props) {
  renderInApp(canvas(props));
  await becomeReady();
}

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
  useColorScheme.mockReturnValue('light');
});

describe('the camera', () => {
  test('starts from an initial region, is never controlled, and is padded only once ready', async () => {
    renderInApp(canvas());
    expect(mapProps().initialRegion).toMatchObject({ latitude: MODA.lat, longitude: MODA.lon });
    expect(mapProps().mapPadding).toBeUndefined();
    await becomeReady();
    expect(mapProps().mapPadding).toMatchObject({ top: 116, bottom: 400 });
    expect([mapProps().region, mapProps().camera]).toEqual([undefined, undefined]);
  });

  test('makes a move that was asked for too early once the map is ready', async () => {
    renderInApp(canvas());
    ref.current.moveTo(TAKSIM);
    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
    await becomeReady();
    expect(nativeMap.camera).toEqual(closeTo(TAKSIM));
  });

  test('asks for a region so flat that no padding above or below can change the zoom', async () => {
    await renderReadyMap();
    const [{ latitudeDelta, longitudeDelta }] = nativeMap.animateToRegion.mock.lastCall;
    expect((latitudeDelta / longitudeDelta) * frame.width).toBeLessThan(10);
  });

  test.each([
    [false, 400],
    [true, 0],
  ])('with reduced motion %s, moves in %i ms', async (isReduced, duration) => {
    useReducedMotion.mockReturnValue(isReduced);
    await renderReadyMap();
    ref.current.moveTo(TAKSIM);
    expect(nativeMap.animateToRegion).toHaveBeenLastCalledWith(expect.anything(), duration);
  });

  test('ignores the region of 0,0 that comes before the map is ready', async () => {
    const onSettle = jest.fn();
    renderInApp(canvas({ onSettle }));
    await act(() => mapProps().onRegionChangeComplete({ latitude: 0, longitude: 0 }));
    expect(onSettle).not.toHaveBeenCalled();
  });

  test.each([
    ['a city', TAKSIM],
    ['the antimeridian', { lat: -17, lon: 179.99, zoom: 9 }],
  ])('is read from the screen over %s, whatever region is reported', async (_, camera) => {
    const onSettle = jest.fn();
    await renderReadyMap({ onSettle });
    nativeMap.camera = camera;
    const region = { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: -359 };
    await act(() => mapProps().onRegionChangeComplete(region));
    expect(onSettle.mock.calls).toEqual([[closeTo(camera)]]);
  });

  test.each([
    ['the map', () => mapProps().onRegionChangeStart({}, {})],
    ['the app', () => ref.current.moveTo(TAKSIM)],
  ])('is not reported at rest where %s has begun another move meanwhile', async (_, setOff) => {
    const onSettle = jest.fn();
    await renderReadyMap({ onSettle });
    await act(() => Promise.all([mapProps().onRegionChangeComplete({}), setOff()]));
    expect(onSettle).not.toHaveBeenCalled();
  });

  test("takes neither its own move nor one finger's tap for a gesture", async () => {
    const onGesture = jest.fn();
    await renderReadyMap({ onGesture });
    mapProps().onRegionChangeStart({}, { isGesture: false });
    mapProps().onTouchStart({ nativeEvent: { touches: [{}] } });
    mapProps().onTouchMove?.({ nativeEvent: { touches: [{}] } });
    expect(onGesture).not.toHaveBeenCalled();
  });
});

describe('a marker', () => {
  test('does not track its view, and redraws after layout and when its look changes', async () => {
    const redrawsFrom = async (change) => {
      nativeMap.redrawMarker.mockClear();
      change();
      await act(() => jest.advanceTimersByTimeAsync(100));
      return nativeMap.redrawMarker.mock.calls.length;
    };
    const show = (look) => () => screen.rerender(canvas({ children: marker({ look }) }));
    await renderReadyMap();
    expect(await redrawsFrom(show('2 deals'))).toBe(1);
    expect(markerProps().tracksViewChanges).toBe(false);
    expect(await redrawsFrom(markerProps().onLayout)).toBe(1);
    expect(await redrawsFrom(show('2 deals'))).toBe(0);
    expect(await redrawsFrom(show('3 deals'))).toBe(1);
    useColorScheme.mockReturnValue('dark');
    expect(await redrawsFrom(show('3 deals'))).toBe(1);
  });

  test('keeps its tap from the map, which would close what the tap opened', async () => {
    const [onMap, onMarker] = [jest.fn(), jest.fn()];
    const tapMap = () => mapProps().onPress({ nativeEvent: { coordinate: { latitude: 41, longitude: 29 } } });
    await renderReadyMap({ onPress: onMap, children: marker({ onPress: onMarker }) });
    markerProps().onPress();
    jest.advanceTimersByTime(350);
    tapMap();
    expect([onMarker.mock.calls, onMap.mock.calls]).toEqual([[[]], []]);

    jest.advanceTimersByTime(350);
    tapMap();
    expect(onMap.mock.calls).toEqual([[{ lat: 41, lon: 29 }]]);
  });
});

describe('the look', () => {
  const googleStylers = (feature) =>
    mapProps().customMapStyle.find((rule) => rule.featureType === feature).stylers;

  test.each([
    ['light', lightColors],
    ['dark', darkColors],
  ])('follows a change to the %s theme', async (scheme, colors) => {
    await renderReadyMap();
    useColorScheme.mockReturnValue(scheme);
    screen.rerender(canvas());
    if (Platform.OS === 'ios') expect(mapProps().userInterfaceStyle).toBe(scheme);
    else expect(googleStylers('all')).toEqual([{ color: colors.map.land }]);
  });

  test("has none of the phone's own cafés and shops", async () => {
    await renderReadyMap();
    if (Platform.OS === 'android') expect(googleStylers('poi.business')).toEqual([{ visibility: 'off' }]);
    else {
      // An empty filter would show every kind.
      expect(mapProps().pointsOfInterestFilter).toContain('publicTransport');
      expect(mapProps().pointsOfInterestFilter.join()).not.toMatch(/cafe|bakery|restaurant|store/);
    }
  });

  test('has dashes of four points, though Android counts pixels', async () => {
    await renderReadyMap({ children: <MapDashedLine places={[MODA, TAKSIM]} /> });
    const dash = Platform.OS === 'android' ? 4 * PixelRatio.get() : 4;
    expect(screen.getByTestId('native-line').props).toMatchObject({
      lineCap: 'butt',
      lineDashPattern: [dash, dash],
    });
  });
});
