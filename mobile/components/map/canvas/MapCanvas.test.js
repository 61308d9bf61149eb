import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { nativeMap } from '../../../testing/mapsStandIn';
import { renderInApp } from '../../../testing/render';
import { focusOf } from '../camera';
import { MapCanvas, MapMarker } from './MapCanvas';

jest.mock('react-native-maps', () => require('../../../testing/mapsStandIn'));

const frame = { width: 390, height: 844, top: 116, bottom: 400 };
const MODA = { lat: 40.9868, lon: 29.0275, zoom: 16 };
const mapProps = () => screen.getByTestId('native-map').props;

async function renderMap(props) {
  renderInApp(<MapCanvas frame={frame} initialCamera={MODA} {...props} />);
  await screen.findByTestId('native-map');
}

test('the map starts from an initial region, and is padded only once ready', async () => {
  await renderMap();
  expect(mapProps().initialRegion).toMatchObject({ latitude: MODA.lat, longitude: MODA.lon });
  expect([mapProps().region, mapProps().mapPadding]).toEqual([undefined, undefined]);
  await act(async () => mapProps().onMapReady());
  expect(mapProps().mapPadding).toMatchObject({ top: 116, bottom: 400 });
});

test('a settled camera is read from the screen, whatever region is reported', async () => {
  const onSettle = jest.fn();
  const badRegion = { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: -359 };
  Object.assign(nativeMap, { camera: { lat: 41, lon: 29, zoom: 14.5 }, focus: focusOf(frame) });
  await renderMap({ onSettle });
  await act(() => mapProps().onRegionChangeComplete(badRegion));
  expect(onSettle).not.toHaveBeenCalled();

  await act(async () => mapProps().onMapReady());
  await act(() => mapProps().onRegionChangeComplete(badRegion));
  expect(onSettle.mock.calls).toEqual([
    [{ lat: expect.closeTo(41), lon: expect.closeTo(29), zoom: expect.closeTo(14.5) }],
  ]);
});

test('a marker does not track its view, and redraws after layout', async () => {
  await renderMap({
    children: (
      <MapMarker place={MODA}>
        <View />
      </MapMarker>
    ),
  });
  const marker = screen.getByTestId('native-marker').props;
  expect(marker.tracksViewChanges).toBe(false);
  nativeMap.redrawMarker.mockClear();
  marker.onLayout();
  expect(nativeMap.redrawMarker).toHaveBeenCalledTimes(1);
});
