import { screen } from '@testing-library/react-native';
import { MODA } from '../testing/deals';
import { nativeMap } from '../testing/mapsStandIn';
import { launch, sendFix, serveDeals, tap } from '../testing/wholeApp';

// Reanimated reads the phone's setting once, as it loads, and warns developers of it.
jest.mock('react-native-reanimated', () => {
  globalThis._REANIMATED_IS_REDUCED_MOTION = true;
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const reanimated = jest.requireActual('react-native-reanimated');
  warn.mockRestore();
  return reanimated;
});

test('with reduced motion the map jumps, and screens do not slide', async () => {
  serveDeals();
  await launch();
  await sendFix(MODA);
  await tap('Show where I am');
  expect(new Set(nativeMap.animateToRegion.mock.calls.map(([, duration]) => duration))).toEqual(new Set([0]));

  await tap(/^By the user/);
  const offerScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  expect(offerScreen.props.stackAnimation).toBe('none');
});
