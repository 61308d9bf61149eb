import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { str as checksumOf } from 'crc-32';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { MODA } from '../testing/deals';
import { BLOCKED, gps, locationAt } from '../testing/locationStandIn';
import release from '../testing/releases/1.0.0.json';
import additions from '../testing/releases/1.1.0.json';
import { answerRequests } from '../testing/render';
import {
  after,
  launch,
  launchUntilFirstPaint,
  leaveUnanswered,
  rows,
  rowTitles,
  serveDeals,
  tap,
} from '../testing/wholeApp';
import { selectShownPushIds } from './slices/pushes.slice';
import { selectIsSignedIn, signedIn } from './slices/session.slice';

// 1.0.0.json is what that release saved for a signed-in customer whose phone is five minutes slow.
// 1.1.0.json is what the next one added. Never edit them: a later release opens them through migrations.

const SESSION_KEY = 'cafe-deals.session';
const TOKEN = 'Abu9sbzmgEr3_lkkY_PPc2ESfIaIrnf2Uh0ij222qoo';
const TITLES = ['Latte', 'Cheesecake', 'Türk kahvesi', 'Simit tabağı'];

async function restore(change = (text) => text) {
  for (const [key, text] of Object.entries(release.asyncStorage))
    await AsyncStorage.setItem(key, change(text));
  for (const [key, text] of Object.entries(release.secureStore)) await setItemAsync(key, change(text));
}

const openProfile = () => after(() => fireEvent.press(screen.getByRole('tab', { name: /^Profile/ })));

let requests;
beforeEach(() => {
  requests = answerRequests({});
  return deleteItemAsync(SESSION_KEY);
});

describe('with no server, the state that 1.0.0 saved', () => {
  let store;
  beforeEach(async () => {
    gps.permission = BLOCKED;
    await restore();
    store = await launch();
  });

  test("shows its deals, with their age by the server's clock, and opens one", async () => {
    expect(rowTitles()).toEqual(TITLES);
    expect(rows()[0]).toMatch(/Martı Kahve, ₺85\.50 instead of ₺130, 2 min from map centre, 19 left/);
    expect(screen.getByText('offline · 3 min ago')).toBeTruthy();
    expect(screen.getByText('Demo data')).toBeTruthy();
    expect(screen.getByLabelText('Group of cafés with 2 deals')).toBeTruthy();

    await tap(/^Cheesecake/);
    expect(screen.getByText('Moda Caddesi 12, Kadıköy')).toBeTruthy();
    expect(screen.getByText('Meal card')).toBeTruthy();
  });

  test('is signed in, holds its three codes, and remembers the push that it showed', async () => {
    expect(requests.find(({ url }) => url === '/me').headers.Authorization).toBe(`Bearer ${TOKEN}`);
    expect(selectShownPushIds(store.getState())).toEqual(['7d5f8370-dd2c-4670-b955-f6691c7f435b']);
    await openProfile();
    for (const text of ['deniz@example.com', 'Cancelled', 'Redeemed'])
      expect(screen.getByText(text)).toBeTruthy();

    await tap(/Latte/);
    expect(screen.getByText('3WCRPU')).toBeTruthy();
    expect(screen.getByRole('timer')).toHaveTextContent(/^26:5\d$/);
  });
});

test('with no server, the favourites that 1.1.0 saved show', async () => {
  gps.permission = BLOCKED;
  await restore();
  await AsyncStorage.multiSet(Object.entries(additions.asyncStorage));
  await launch();
  await after(() => fireEvent.press(screen.getByRole('tab', { name: 'Favourites' })));
  expect(screen.getByRole('button', { name: 'Unfollow Martı Kahve' })).toBeTruthy();
});

test('the token is saved only in the secure store', async () => {
  const store = await launch();
  await after(() => store.dispatch(signedIn({ token: TOKEN, user: { email: 'deniz@example.com' } })));
  expect(await getItemAsync(SESSION_KEY)).toContain(TOKEN);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(TOKEN);
});

test('a restart shows the saved list before any reply, with its minutes and no filter left on', async () => {
  serveDeals();
  gps.lastKnown = locationAt(MODA);
  await launch();
  await after(() => fireEvent.press(screen.getByRole('radio', { name: 'Dessert, 0' })));
  screen.unmount();

  leaveUnanswered();
  gps.lastKnown = null;
  await launchUntilFirstPaint();
  expect(rows()).toEqual([expect.stringMatching(/^By the user.*7 min from map centre/)]);
});

test('a request that hung when the app closed is not remembered as still on its way', async () => {
  gps.lastKnown = locationAt(MODA);
  leaveUnanswered();
  await launch();
  screen.unmount();

  serveDeals();
  await launch();
  expect(rowTitles()).toEqual(['By the user']);
  expect(await AsyncStorage.getAllKeys()).not.toContain('cafe-deals.api');
});

function fromLaterRelease(text) {
  const later = text.slice(text.indexOf('{')).replace('version\\":1', 'version\\":999');
  return `${checksumOf(later)} ${later}`;
}

test.each([
  ['cut short', (text) => text.slice(0, -20)],
  ['with one character changed', (text) => text.replace(/Latte|deniz/, (word) => `X${word.slice(1)}`)],
  ['that is not ours', () => 'null'],
  ['from a later release', fromLaterRelease],
])('a saved state %s starts clean', async (_, damage) => {
  gps.permission = BLOCKED;
  await restore(damage);
  const store = await launch();
  expect(screen.getByText('No saved deals to show')).toBeTruthy();
  expect(selectIsSignedIn(store.getState())).toBe(false);
});
