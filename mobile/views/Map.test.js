import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { MINUTE, SECOND } from '../../rules/time.js';
import { cafeAt, dealAt, fromModa, MODA } from '../testing/deals';
import { gps, locationAt } from '../testing/locationStandIn';
import { nativeMap } from '../testing/mapsStandIn';
import { answerRequests } from '../testing/render';
import {
  after,
  CITY,
  launch,
  leaveUnanswered,
  mapProps,
  pass,
  rowTitles,
  serveDeals,
} from '../testing/wholeApp';

const busyCafe = cafeAt(fromModa(150));
const DEALS = [
  dealAt(busyCafe, 'Latte'),
  dealAt(busyCafe, 'Muffin', { category: 'dessert' }),
  dealAt(cafeAt(fromModa(0, 200)), 'Brownie', { category: 'dessert' }),
  dealAt(cafeAt(CITY), 'In the city'),
];

const markers = () => screen.getAllByTestId('native-marker');
const pinLabels = () => markers().flatMap(({ props }) => props.accessibilityLabel ?? []);
const tapPin = (label) => after(screen.getByLabelText(label).props.onPress);
const tapChip = (name) => after(() => fireEvent.press(screen.getByRole('radio', { name })));
const setConnection = (isConnected) =>
  after(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

let requests;
const viewsAsked = () => requests.filter(({ url }) => url === '/pins').length;

beforeEach(async () => {
  requests = serveDeals(DEALS);
  gps.lastKnown = locationAt(MODA);
  await launch();
});

test('a flick that comes to rest three times asks once, and a map at rest asks nothing', async () => {
  requests.length = 0;
  mapProps().onPanDrag();
  for (const north of [3000, 4500, 5000]) {
    nativeMap.camera = { ...fromModa(north), zoom: 16 };
    await act(() => mapProps().onRegionChangeComplete({}));
    await pass(50);
  }
  await pass();
  expect([viewsAsked(), rowTitles()]).toEqual([1, ['In the city']]);

  nativeMap.animateToRegion.mockClear();
  await after(() => mapProps().onRegionChangeComplete({}));
  expect(viewsAsked()).toBe(1);
  expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
});

test('the report of a move that the app made asks nothing more', async () => {
  await after(() => mapProps().onRegionChangeComplete({}));
  expect(viewsAsked()).toBe(1);
});

test('each marker has one child of fixed size that is not flattened, since Android makes a bitmap of it', () => {
  // Two pins and the user's dot, and any ring's label that is in sight.
  expect(markers().length).toBeGreaterThanOrEqual(3);
  for (const { props } of markers()) {
    expect(props.children.props.collapsable).toBe(false);
    expect(StyleSheet.flatten(props.children.props.style)).toMatchObject({
      width: expect.any(Number),
      height: expect.any(Number),
    });
  }
});

test('a chip narrows the rows and the pins before any reply, and the changed pin is redrawn', async () => {
  leaveUnanswered();
  expect(pinLabels()).toEqual(['Café with 2 deals', 'Café with 1 deal']);
  nativeMap.redrawMarker.mockClear();
  await tapChip('Coffee, 1');
  expect([rowTitles(), pinLabels()]).toEqual([['Latte'], ['Café with 1 deal']]);
  expect(nativeMap.redrawMarker).toHaveBeenCalledTimes(1);
});

test('a pin with one offer opens it', async () => {
  await tapPin('Café with 1 deal');
  expect(screen.getByRole('heading', { name: 'Brownie' })).toBeTruthy();
});

test("a café's pin raises its cards, which Android's back button or a tap on the map closes", async () => {
  const onBack = jest.spyOn(BackHandler, 'addEventListener');
  await tapPin('Café with 2 deals');
  expect(screen.getByTestId('pin-cards')).toHaveTextContent(/2 deals · 3 min walk/);

  if (Platform.OS === 'android') await after(onBack.mock.lastCall[1]);
  else await after(() => mapProps().onPress({ nativeEvent: { coordinate: {} } }));
  expect(screen.queryByTestId('pin-cards')).toBeNull();
});

test('with no connection the list stays, tagged and filterable, and it refreshes when the connection is back', async () => {
  answerRequests({});
  await setConnection(false);
  expect(screen.getByText(/^offline/)).toBeTruthy();
  await pass(2 * MINUTE + 10 * SECOND);
  await tapChip('Dessert, 2');
  expect(rowTitles()).toEqual(['Muffin', 'Brownie']);
  expect(screen.getByText('offline · 2 min ago')).toBeTruthy();

  serveDeals(DEALS.slice(2));
  await setConnection(true);
  expect(rowTitles()).toEqual(['Brownie']);
  expect(screen.queryByText(/^offline/)).toBeNull();
});
