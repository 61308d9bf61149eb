import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compareNearest, isVisible, OFFER_STATUSES, offerStatusAt } from './offers.js';
import { holds } from './testing/properties.js';
import { toIso } from './time.js';

// Few values, so that ties and edges come often.
const few = fc.nat(3);

const storedOffers = fc.record({
  status: fc.oneof(fc.constant('live'), fc.constantFrom(...OFFER_STATUSES)),
  startsAt: few,
  endsAt: few.map((time) => time + 1),
  totalUses: fc.constant(3),
  usesClaimed: few,
});

const toPublic = ({ status, startsAt, endsAt, totalUses, usesClaimed }) => ({
  status,
  startsAt: toIso(startsAt),
  endsAt: toIso(endsAt),
  remainingUses: totalUses - usesClaimed,
});

test('an offer is visible while live, begun, not ended, not used up and at an active café, in either form', () => {
  holds(storedOffers, fc.constantFrom('active', undefined, 'suspended'), few, (offer, status, now) => {
    const isOn = offer.status === 'live' && offer.startsAt <= now && now < offer.endsAt;
    const expected = isOn && offer.usesClaimed < offer.totalUses && status !== 'suspended';
    assert.equal(isVisible(offer, { status }, now), expected);
    assert.equal(isVisible(toPublic(offer), { status }, now), expected);
  });
});

test('the clock ends every offer but a draft', () => {
  holds(storedOffers, (offer) => {
    assert.equal(offerStatusAt(offer, offer.endsAt - 1), offer.status);
    assert.equal(offerStatusAt(offer, offer.endsAt), offer.status === 'draft' ? 'draft' : 'ended');
  });
});

test('the order is by distance, then end, then id by its characters', () => {
  const entries = fc.record({
    metres: few,
    offer: fc.record({ endsAt: few.map(toIso), id: fc.constantFrom('a', 'B', '1') }),
  });
  const keyOf = ({ metres, offer }) => `${metres} ${offer.endsAt} ${offer.id}`;
  holds(fc.array(entries), (list) => {
    assert.deepEqual([...list].sort(compareNearest).map(keyOf), list.map(keyOf).sort());
  });
});
