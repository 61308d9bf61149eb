import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE } from '../../rules/time.js';
import { twinServersFor } from '../testing/twinServers.js';
import { UNLIMITED_RATE } from './support/deployment.js';
import { ROUTE_TABLE, callRoute, validRequest } from './support/routeTable.js';
import { assertCountersAddUp } from './support/Rush.js';
import { setScene } from './support/scene.js';

const ROUNDS = 20;
const FEWEST_MOVES = 15;
const WRITES = Object.keys(ROUTE_TABLE).filter((route) => !route.startsWith('GET '));

// Each person's account may be deleted while they, or others, are busy with their things.
const MOVES = [
  ...WRITES.map((route) => [route, ROUTE_TABLE[route].rightful[0]]),
  ...['owner', 'holder', 'applicant'].flatMap((caller) =>
    ['DELETE /me', 'POST /photos', 'POST /offers/:id/claim', 'GET /me'].map((route) => [route, caller]),
  ),
];

// Nothing due; the codes' expiry; the plans' lapse.
const TIME_JUMPS = [0, 31 * MINUTE, 31 * DAY];

test('writes of every kind at once, on two servers and on the same things, all get an answer and add up', async (t) => {
  const { first, pick } = await twinServersFor(t, { env: { ...UNLIMITED_RATE, BILLING: 'local' } });
  const orders = fc.shuffledSubarray(MOVES, { minLength: FEWEST_MOVES });
  const rounds = fc.sample(fc.tuple(orders, fc.constantFrom(...TIME_JUMPS)), { numRuns: ROUNDS, seed: 7 });

  for (const [moves, jump] of rounds) {
    const scene = await setScene(first);
    first.clock.advance(jump);
    const outcomes = await Promise.all(
      moves.map(async ([route, caller], index) => {
        const request = { ...validRequest(route, scene), as: scene[caller] };
        return { route, caller, status: (await callRoute(pick(index), route, request)).status };
      }),
    );
    assert.deepEqual(
      outcomes.filter(({ status }) => status >= 500),
      [],
    );
    await assertCountersAddUp(first.db);
  }
});
