import * as fc from 'fast-check';
import { WORLD_BOX } from '../../../rules/geo.js';
import { holds } from '../../../rules/testing/properties.js';
import { bySquare, categories, neighbourhoods } from '../../testing/dealArbitraries';
import { MODA, NOW, pinsReply } from '../../testing/deals';
import { narrowPins, pinHolds, tallyPins } from './pins';

const serverPins = (deals) =>
  pinsReply(deals, { box: WORLD_BOX, origin: MODA, filters: {}, now: NOW }, bySquare).pins;

/** All the deals, and some of them. */
const dealsAndSome = neighbourhoods(0, 20).chain((deals) => fc.tuple(fc.constant(deals), fc.subarray(deals)));

const dealsUnder = (pin, deals) => deals.filter(({ cafe }) => pinHolds(pin, cafe));

/** Each deal is under one pin, whose badge counts it and whose icon is of a deal that it has. */
function expectPinsFor(deals, pins) {
  for (const { cafe } of deals) expect(pins.filter((pin) => pinHolds(pin, cafe))).toHaveLength(1);
  for (const pin of pins) {
    expect(dealsUnder(pin, deals)).toHaveLength(pin.count);
    expect(dealsUnder(pin, deals).map(({ offer }) => offer.category)).toContain(pin.category);
  }
}

test("the server's pins, narrowed to a category and less what has dropped out, show just what is left", () => {
  holds(dealsAndSome, categories, ([deals, dropped], category) => {
    const left = deals.filter(
      (deal) => !dropped.includes(deal) && [null, deal.offer.category].includes(category),
    );
    expectPinsFor(left, narrowPins(serverPins(deals), { category, dropped }));
  });
});

test("pins tallied for some deals show just those, and a cluster left with one café becomes that café's pin", () => {
  holds(dealsAndSome, ([deals, kept]) => {
    const pins = tallyPins(serverPins(deals), kept);
    expectPinsFor(kept, pins);
    for (const pin of pins)
      expect(new Set(dealsUnder(pin, kept).map(({ cafe }) => cafe)).size === 1).toBe(Boolean(pin.cafeId));
  });
});
