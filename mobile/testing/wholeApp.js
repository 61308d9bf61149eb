import AsyncStorage from '@react-native-async-storage/async-storage';
import { setupListeners } from '@reduxjs/toolkit/query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, StyleSheet } from 'react-native';
import { persistStore } from 'redux-persist';
import { boxCentre } from '../../rules/geo.js';
import { toIso } from '../../rules/time.js';
import App from '../App';
import { watchDevice } from '../redux/watchDevice';
import { cafeAt, dealAt, fromModa, NOW, offersReply, pinsReply } from './deals';
import { gps, locationAt } from './locationStandIn';
import { nativeMap } from './mapsStandIn';
import { resetPhone } from './notificationsStandIn';
import { answerRequests, createTestStore } from './render';

// Runs App.js on a pretend phone, whose clock moves only by `pass`.

jest.mock('../redux/store', () => ({}));
jest.mock('../config/socket', () => ({ openSocket: () => () => {} }));
jest.mock('expo-notifications', () => require('./notificationsStandIn'));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../app.config'), executionEnvironment: 'standalone' },
}));

/** Where the server places the phone's address, 5 km from the user at Moda. */
export const CITY = fromModa(5000);

const DEALS = [dealAt(cafeAt(fromModa(5100)), 'In the city'), dealAt(cafeAt(fromModa(400)), 'By the user')];

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  resetPhone();
  Dimensions.set({ window: { ...nativeMap.size, scale: 3, fontScale: 1 } });
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  return AsyncStorage.clear();
});

/** Lets time pass in steps, since React runs effects only between them. */
export async function pass(milliseconds = 1000) {
  const STEPS = 10;
  for (let step = 0; step < STEPS; step += 1)
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / STEPS));
}

/** Does something to the phone, and gives the app a second to answer. */
export async function after(change) {
  await act(async () => void change());
  await pass();
}

function queryOf({ params: { bbox, near, limit, ...filters } }) {
  const box = bbox.split(',').map(Number);
  const [lat, lon] = near?.split(',').map(Number) ?? [];
  return { box, origin: near ? { lat, lon } : boxCentre(box), limit, filters, now: Date.now() };
}

/** Answers the map's requests, and gives the list of those made. */
export function serveDeals(deals = DEALS) {
  const offerPage = (deal) => [
    `GET /offers/${deal.offer.id}`,
    () => ({ ...deal, myCode: null, now: toIso(Date.now()) }),
  ];
  return answerRequests({
    'GET /about': () => ({ demo: false }),
    'GET /geo/city': () => ({ city: 'Üsküdar', ...CITY }),
    'GET /offers': (request) => offersReply(deals, queryOf(request)),
    'GET /pins': (request) => pinsReply(deals, queryOf(request)),
    ...Object.fromEntries(deals.map(offerPage)),
  });
}

export function leaveUnanswered() {
  const neverAnswered = () => new Promise(() => {});
  answerRequests({ 'GET /offers': neverAnswered, 'GET /pins': neverAnswered });
}

export const mapProps = () => screen.getByTestId('native-map', { includeHiddenElements: true }).props;

/** Starts the app from what the phone has saved. Gives the store. */
export async function launchUntilFirstPaint() {
  const store = createTestStore();
  Object.assign(jest.requireMock('../redux/store'), { store, persistor: persistStore(store) });
  setupListeners(store.dispatch, watchDevice);
  render(<App />);
  await pass();
  return store;
}

/** The same, then on until the map is ready and has its first view. */
export async function launch() {
  const store = await launchUntilFirstPaint();
  await after(() => mapProps().onMapReady());
  return store;
}

export const tap = (name) => after(() => fireEvent.press(screen.getByRole('button', { name })));

export const sendFix = (place) => after(() => gps.watches.forEach((watch) => watch(locationAt(place))));

export const switchApp = (state) => after(() => appStateListeners.forEach((listener) => listener(state)));

// FlashList reuses its cells, so only their `top` gives the order.
const topOf = (element) => StyleSheet.flatten(element.props.style)?.top ?? topOf(element.parent);

/** What a screen reader hears of each row, from the top. */
export const rows = () =>
  screen
    .queryAllByTestId('offer-row')
    .sort((a, b) => topOf(a) - topOf(b))
    .map(({ props }) => props.accessibilityLabel);

export const rowTitles = () => rows().map((sentence) => sentence.split(',')[0]);
