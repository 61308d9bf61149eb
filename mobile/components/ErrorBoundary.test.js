import { screen } from '@testing-library/react-native';
import { MODA } from '../testing/deals';
import { gps, locationAt } from '../testing/locationStandIn';
import { launch, rowTitles, serveDeals, switchApp, tap } from '../testing/wholeApp';

const CRASHED = 'This screen ran into a problem';

const mockBroken = new Set();

/** The real hook, but throwing while its name is in `mockBroken`. */
function mockBreakable(path, name) {
  const actual = jest.requireActual(path);
  const breakable = (...args) => {
    if (mockBroken.has(name)) throw new Error(`${name} is broken`);
    return actual[name](...args);
  };
  return { ...actual, [name]: breakable };
}

jest.mock('../hooks/useOffer', () => mockBreakable('../hooks/useOffer', 'useOffer'));
jest.mock('../hooks/map/useScene', () => mockBreakable('../hooks/map/useScene', 'useScene'));
jest.mock('../hooks/useClockTicks', () => mockBreakable('../hooks/useClockTicks', 'useClockTicks'));

beforeEach(async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockBroken.clear();
  serveDeals();
  gps.lastKnown = locationAt(MODA);
  await launch();
});

test('a screen that throws leads back to the map, and opens again once it can', async () => {
  mockBroken.add('useOffer');
  await tap(/^By the user/);
  await tap('Try again');
  expect(screen.getByText(CRASHED)).toBeTruthy();

  await tap('Back to the map');
  expect(rowTitles()).toEqual(['By the user']);
  mockBroken.clear();
  await tap(/^By the user/);
  expect(screen.getByRole('heading', { name: 'By the user' })).toBeTruthy();
});

test.each([
  ['the map', 'useScene', 3],
  ['what runs outside every screen', 'useClockTicks', 0],
])('when %s throws, "Try again" brings the map back', async (_, hook, tabsLeft) => {
  mockBroken.add(hook);
  await switchApp('background');
  await switchApp('active');
  expect(screen.getByText(CRASHED)).toBeTruthy();
  expect(screen.queryAllByRole('tab')).toHaveLength(tabsLeft);

  mockBroken.clear();
  await tap('Try again');
  expect(rowTitles()).toEqual(['By the user']);
});
