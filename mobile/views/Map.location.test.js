import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { MINUTE, SECOND } from '../../rules/time.js';
import { fromModa, MODA } from '../testing/deals';
import { BLOCKED, DENIED, gps, GRANTED, locationAt, UNASKED } from '../testing/locationStandIn';
import { nativeMap } from '../testing/mapsStandIn';
import {
  after,
  CITY,
  launch,
  mapProps,
  pass,
  rows,
  sendFix,
  serveDeals,
  switchApp,
  tap,
} from '../testing/wholeApp';

const ASKING = 'Turn on location to see walk times from where you are.';
const LOOKING = /^Still looking for you/;
const ROUGH = 'Your position is approximate, so walk times are rough.';

const banners = () =>
  screen.queryAllByText(/^(Turn on location|Location services|Still looking|Your position)/);

let requests;
beforeEach(() => {
  requests = serveDeals();
});

function expectCityView(banner) {
  expect(rows()).toEqual([expect.stringMatching(/^In the city.* 2 min from map centre/)]);
  expect(screen.getByTestId('crosshair')).toBeTruthy();
  expect(screen.getByText(banner)).toBeTruthy();
}

function expectUsersView() {
  expect(rows()).toEqual([expect.stringMatching(/^By the user.*, 7 min walk/)]);
  expect(nativeMap.camera).toMatchObject({
    lat: expect.closeTo(MODA.lat, 5),
    lon: expect.closeTo(MODA.lon, 5),
  });
  expect(screen.getByTestId('user-dot')).toBeTruthy();
  expect(screen.queryByTestId('crosshair')).toBeNull();
  expect(banners()).toHaveLength(0);
}

async function launchAtModa() {
  gps.lastKnown = locationAt(MODA);
  await launch();
}

describe('permission', () => {
  test('not yet asked, it asks once, and shows the city while the prompt is unanswered', async () => {
    gps.permission = UNASKED;
    await launch();
    await pass(10 * SECOND);
    expectCityView(ASKING);
    expect(gps.prompts).toHaveLength(1);

    await after(() => gps.prompts[0](GRANTED));
    await sendFix(MODA);
    expectUsersView();
  });

  test('a refused prompt is not shown again unasked, and does not throw the user into Settings', async () => {
    gps.permission = UNASKED;
    await launch();
    await after(() => gps.prompts[0](BLOCKED));
    await switchApp('background');
    await switchApp('active');
    expectCityView(ASKING);
    expect(gps.prompts).toHaveLength(1);
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  test('denied once, or set to "Ask every time" on Android, the banner prompts again', async () => {
    gps.permission = DENIED;
    await launch();
    expectCityView(ASKING);
    expect(gps.prompts).toHaveLength(0);

    await tap('Turn on');
    await after(() => gps.prompts[0](GRANTED));
    await sendFix(MODA);
    expectUsersView();
  });

  test('when "Allow once" runs out on iOS, it asks again and finds the user', async () => {
    await launchAtModa();
    await switchApp('background');
    gps.permission = UNASKED;
    await switchApp('active');
    expect(screen.getByText(ASKING)).toBeTruthy();

    await after(() => gps.prompts[0](GRANTED));
    expectUsersView();
    expect(gps.watches.size).toBe(1);
  });

  test('denied for good, the banner opens Settings; allowed there, it finds the user by itself', async () => {
    gps.permission = BLOCKED;
    await launch();
    expectCityView(ASKING);
    await tap('Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);

    await switchApp('background');
    Object.assign(gps, { permission: GRANTED, lastKnown: locationAt(MODA) });
    await switchApp('active');
    expectUsersView();
  });

  test('where Android says "for good" but would still prompt, the prompt comes and Settings does not', async () => {
    Object.assign(gps, { permission: BLOCKED, promptsAnyway: true, lastKnown: locationAt(MODA) });
    await launch();
    await tap('Settings');
    await after(() => gps.prompts[0](GRANTED));
    expectUsersView();
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  test('with services off it says so and opens their settings; turned on from the front, it finds the user', async () => {
    gps.areServicesOn = false;
    await launchAtModa();
    expectCityView(/^Location services are off/);
    await tap('Settings');
    if (Platform.OS === 'ios') expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    else expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');

    gps.areServicesOn = true;
    await pass(5 * SECOND);
    expectUsersView();
  });

  test('when services go off, the dot goes and the minutes are from the centre', async () => {
    await launchAtModa();
    gps.areServicesOn = false;
    await pass(5 * SECOND);
    expect(rows()).toEqual([expect.stringContaining('7 min from map centre')]);
    expect(screen.queryByTestId('user-dot')).toBeNull();
    expect(gps.watches.size).toBe(0);
  });
});

describe('fixes', () => {
  test('the last known position serves at once, though the watch never starts', async () => {
    gps.watchNeverStarts = true;
    await launchAtModa();
    await pass(10 * SECOND);
    expectUsersView();
  });

  test('an old last known position is not used: it says that it is looking, until a fix comes', async () => {
    gps.lastKnown = locationAt({ ...MODA, age: 10 * MINUTE });
    await launch();
    await pass(8 * SECOND);
    expectCityView(LOOKING);

    await sendFix(MODA);
    expectUsersView();
  });

  test('a slow last known position never replaces a newer fix', async () => {
    let answer;
    gps.lastKnown = new Promise((resolve) => (answer = resolve));
    await launch();
    await sendFix(MODA);
    await after(() => answer(locationAt(CITY)));
    expectUsersView();
  });

  test('an approximate position is used, with rough minutes and no rings, until an exact one comes', async () => {
    gps.lastKnown = locationAt({ ...MODA, accuracy: 2000 });
    await launch();
    expect(rows()).toEqual([expect.stringMatching(/^By the user.*about ~?7 min walk/)]);
    expect(screen.getByText(ROUGH)).toBeTruthy();
    expect(screen.queryAllByTestId('native-line')).toHaveLength(0);

    await sendFix(MODA);
    expectUsersView();
    expect(screen.getAllByTestId('native-line')).toHaveLength(3);
  });

  test('one rough fix leaves the minutes exact, but they turn rough once no exact fix has come for a while', async () => {
    const roughFix = { ...fromModa(50), accuracy: 2000 };
    await launchAtModa();
    await pass(MINUTE);
    await sendFix(MODA);
    await sendFix(roughFix);
    expectUsersView();

    await pass(MINUTE);
    await sendFix(roughFix);
    expect(screen.getByText(ROUGH)).toBeTruthy();
  });

  test('the minutes follow a walk with no request, and ignore jitter', async () => {
    await launchAtModa();
    requests.length = 0;
    await sendFix(fromModa(25));
    await sendFix(fromModa(40));
    expect(rows()).toEqual([expect.stringContaining('7 min walk')]);
    await sendFix(fromModa(100));
    expect(rows()).toEqual([expect.stringContaining('5 min walk')]);
    expect(requests).toEqual([]);
  });

  const GESTURES = {
    android: [['any gesture', (map) => map.onRegionChangeStart({}, { isGesture: true })]],
    ios: [
      ['a drag', (map) => map.onPanDrag()],
      ['a double tap', (map) => map.onDoublePress()],
      ['a pinch', (map) => map.onTouchStart({ nativeEvent: { touches: [{}, {}] } })],
    ],
  };

  test.each(GESTURES[Platform.OS])(
    'a late fix never pulls the map after %s, but the button does',
    async (_, gesture) => {
      await launch();
      await after(() => gesture(mapProps()));
      nativeMap.animateToRegion.mockClear();
      await sendFix(MODA);
      expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
      expect(rows()).toEqual([expect.stringMatching(/^In the city.*5\.1 km walk/)]);

      await tap('Show where I am');
      expectUsersView();
    },
  );
});

test("there is one watch for every screen, kept under the system's prompts and stopped in the background", async () => {
  await launchAtModa();
  const [watch] = gps.watches;
  await tap(/^By the user/);
  await switchApp('inactive');
  expect([...gps.watches]).toEqual([watch]);

  await switchApp('background');
  requests.length = 0;
  await pass(MINUTE);
  expect([gps.watches.size, requests.length]).toEqual([0, 0]);

  await switchApp('active');
  expect(gps.watches.size).toBe(1);
  expect(requests.map(({ url }) => url)).toContain('/pins');
});
