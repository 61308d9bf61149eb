import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND, toIso } from '../../rules/time.js';
import { useClockTicks } from '../hooks/useClockTicks';
import { signedIn } from '../redux/slices/session.slice';
import { cafeAt, dealAt, fromModa, MODA, NOW } from '../testing/deals';
import { gps, locationAt } from '../testing/locationStandIn';
import { answerRequests, createTestStore, renderInApp } from '../testing/render';
import { launch, pass, rowTitles, sendFix, serveDeals } from '../testing/wholeApp';
import { Code } from '../views/Code';
import { Text } from './Text';

// Whatever renders again renders its text again, so the calls of Text tell what did.
jest.mock('./Text', () => ({ Text: jest.fn(jest.requireActual('./Text').Text) }));

async function textsRenderedBy(change) {
  Text.mockClear();
  await change();
  return Text.mock.calls.map(([{ children }]) => children).filter((text) => typeof text === 'string');
}

describe('on the map', () => {
  // A minute's walk is 61.5 metres.
  const PLACES = { North: fromModa(100), South: fromModa(-200), East: fromModa(0, 220), Far: fromModa(-400) };
  const deals = Object.entries(PLACES).map(([title, place]) => dealAt(cafeAt(place), title));

  const rowsRenderedBy = async (change) => (await textsRenderedBy(change)).filter((text) => text in PLACES);

  beforeEach(async () => {
    serveDeals(deals);
    gps.lastKnown = locationAt(MODA);
    await launch();
    expect(rowTitles()).toEqual(['North', 'South', 'East', 'Far']);
  });

  test('a walk renders the rows whose minutes changed, and not those that only changed places', async () => {
    expect(await rowsRenderedBy(() => sendFix(fromModa(40)))).toEqual(['North', 'Far']);
    expect(rowTitles()).toEqual(['North', 'East', 'South', 'Far']);
  });

  test('the jitter of a fix renders no text', async () => {
    expect(await textsRenderedBy(() => sendFix(fromModa(5)))).toEqual([]);
  });

  test('ticks of the clock that change nothing render no text', async () => {
    expect(await textsRenderedBy(() => pass(11 * SECOND))).toEqual([]);
  });

  test('a refresh renders only the row whose offer changed, even where a new one pushes in', async () => {
    const [north, south, ...others] = deals;
    const fewerLeft = { ...south, offer: { ...south.offer, remainingUses: 4 } };
    serveDeals([dealAt(cafeAt(fromModa(30)), 'New'), north, fewerLeft, ...others]);
    expect(await rowsRenderedBy(() => pass(25 * SECOND))).toEqual(['South']);
    expect(rowTitles()[0]).toBe('New');
  });
});

test("a code's ticks render only its countdown", async () => {
  const { offer, cafe } = dealAt(cafeAt(fromModa(100)), 'Latte');
  const times = { createdAt: toIso(NOW), expiresAt: toIso(NOW + 30 * MINUTE) };
  const code = { ...offer, ...times, cafe, value: 'K7M4QX', status: 'open' };
  answerRequests({ 'GET /codes': () => ({ codes: [code], now: toIso(Date.now()) }) });
  const store = createTestStore();
  store.dispatch(signedIn({ token: 'token', user: {} }));
  function TickingCode() {
    useClockTicks();
    return <Code route={{ params: { id: code.id } }} />;
  }
  renderInApp(<TickingCode />, store);
  await pass(SECOND);
  expect(screen.getByRole('timer')).toHaveTextContent('29:59');

  const rendered = await textsRenderedBy(() => pass(6 * SECOND));
  expect(rendered).toEqual(['29:58', '29:57', '29:56', '29:55', '29:54', '29:53']);
});
