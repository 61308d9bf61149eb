import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { SERVER_URL } from '../config/server';
import { MODA } from '../testing/deals';
import { gps, locationAt } from '../testing/locationStandIn';
import { after, launch, rowTitles, serveDeals, tap } from '../testing/wholeApp';

const SHARED_LINK = `${SERVER_URL}/deal/in-the-city`;

const offerPage = () => screen.queryByRole('heading', { name: 'In the city' });
const followLink = (url) => after(() => Linking.addEventListener.mock.lastCall[1]({ url }));

beforeEach(() => {
  serveDeals();
  gps.lastKnown = locationAt(MODA);
});

test.each([SHARED_LINK, 'cafedeals://deal/in-the-city'])(
  '%s opens the offer from cold, over the map',
  async (url) => {
    Linking.getInitialURL.mockResolvedValueOnce(url);
    await launch();
    expect(offerPage()).toBeTruthy();
    await tap('Back');
    expect(rowTitles()).toEqual(['By the user']);
  },
);

test('a phone that is slow to say which link started the app still opens it', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 500, SHARED_LINK)),
  );
  await launch();
  expect(offerPage()).toBeTruthy();
});

test('a link opens its offer in the running app, and Share hands on that same link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await launch();
  await followLink(SHARED_LINK);
  await tap('Share');

  const text = 'In the city at Martı Kahve';
  // Android's sheet takes no `url`.
  const content =
    Platform.OS === 'ios' ? { message: text, url: SHARED_LINK } : { message: `${text} ${SHARED_LINK}` };
  expect(share.mock.calls).toEqual([[content]]);
});

test('a link that leads nowhere opens the map', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('cafedeals://no/such/page');
  await launch();
  expect(rowTitles()).toEqual(['By the user']);
});
