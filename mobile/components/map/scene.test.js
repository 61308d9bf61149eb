import * as fc from 'fast-check';
import { LIST_LIMIT } from '../../../rules/offers.js';
import { holds } from '../../../rules/testing/properties.js';
import { MINUTE } from '../../../rules/time.js';
import { NO_FILTERS } from '../../redux/slices/nearby.slice';
import { bySquare, categories, filterSets, neighbourhoods } from '../../testing/dealArbitraries';
import { countsOf, fromModa, matchingDeals, MODA, NOW, offersReply, pinsReply } from '../../testing/deals';
import { buildScene } from './scene';

const viewOf = (southWest, northEast) => ({
  box: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
});
const VIEW = viewOf(fromModa(-850, -850), fromModa(850, 850));

const fewDeals = neighbourhoods(0, 20);
const anyDeals = fc.oneof(fewDeals, neighbourhoods(55, 70));

function replyTo(deals, filters, view = VIEW) {
  const query = { box: view.box, origin: MODA, filters, now: NOW };
  return { ...pinsReply(deals, query, bySquare), ...offersReply(deals, query), view, filters };
}

const idsOf = (deals) => deals.map(({ offer }) => offer.id);
const badgeSum = (scene) => scene.pins.reduce((sum, pin) => sum + pin.count, 0);

/** The scene from the view's unfiltered reply and what else is `given`, beside the truth by brute force. */
function sceneAndTruth(deals, given) {
  const context = { view: VIEW, origin: MODA, now: NOW, isOffline: false, ...given };
  const matching = (filters) => matchingDeals(deals, { ...context, box: VIEW.box, filters });
  return {
    scene: buildScene({ unfiltered: replyTo(deals, NO_FILTERS), filtered: null, ...context }),
    ids: idsOf(matching(context.filters)),
    counts: countsOf(matching({ ...context.filters, category: null })),
  };
}

function expectWhole({ scene, ids, counts }) {
  expect(idsOf(scene.rows)).toEqual(ids.slice(0, LIST_LIMIT));
  expect(scene).toMatchObject({ counts, total: ids.length, isExact: true, areCountsExact: true });
  expect(badgeSum(scene)).toBe(ids.length);
}

test('from a view loaded whole, any filter shows at once what the server would, after a walk and offline too', () => {
  const moments = fc.record({
    filters: filterSets,
    origin: fc.constantFrom(MODA, fromModa(300, -500)),
    now: fc.constantFrom(NOW, NOW + 10 * MINUTE),
    isOffline: fc.boolean(),
  });
  holds(fewDeals, moments, (deals, moment) => expectWhole(sceneAndTruth(deals, moment)));
});

test("from a view cut at 100, a chip's counts and badges are whole at once", () => {
  holds(anyDeals, categories, (deals, category) => {
    const { scene, ids, counts } = sceneAndTruth(deals, { filters: { ...NO_FILTERS, category } });
    expect(scene).toMatchObject({ counts, total: ids.length, areCountsExact: true });
    expect(badgeSum(scene)).toBe(ids.length);
  });
});

test('until the answer comes, the rows are the nearest matches, and nothing is called exact that is not', () => {
  const changes = fc.tuple(filterSets, filterSets, fc.constantFrom(...Object.keys(NO_FILTERS)));
  holds(anyDeals, changes, (deals, [before, other, changed]) => {
    const filters = { ...before, [changed]: other[changed] };
    const { scene, ids, counts } = sceneAndTruth(deals, { filters, filtered: replyTo(deals, before) });
    expect(idsOf(scene.rows)).toEqual(ids.slice(0, scene.isExact ? LIST_LIMIT : scene.rows.length));
    expect(Math.max(scene.total, badgeSum(scene))).toBeLessThanOrEqual(ids.length);
    if (scene.areCountsExact) expect(scene.counts).toEqual(counts);
  });
});

test("the server's answer to the filters completes the scene", () => {
  holds(anyDeals, filterSets, (deals, filters) =>
    expectWhole(sceneAndTruth(deals, { filters, filtered: replyTo(deals, filters) })),
  );
});

test("an earlier view's replies never stand for this one's", () => {
  const earlier = viewOf(fromModa(0, 0), fromModa(2000, 2000));
  holds(fewDeals, filterSets, (deals, filters) => {
    const [unfiltered, filtered] = [NO_FILTERS, filters].map((asked) => replyTo(deals, asked, earlier));
    expect(sceneAndTruth(deals, { filters, unfiltered, filtered }).scene.isExact).toBe(false);
    expectWhole(sceneAndTruth(deals, { filters, filtered }));
  });
});
