import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';
import { eventually } from '../testing/waiting.js';

async function shopFor(t) {
  // With no timer, only writers and requests poll the feed.
  t.mock.timers.enable({ apis: ['setInterval'] });
  const server = await serverFor(t, { logStream: { write() {} } });
  const offer = await server.addOffer(await server.addCafe(), { totalUses: 5 });
  const as = await server.addUser();
  await server.app.ready();
  return {
    feed: server.app.context.feed,
    claim: () => server.call('POST', `/offers/${offer.id}/claim`, { as }),
    mapUses: async () => (await server.call('GET', '/offers?bbox=29,40,30,41')).body.offers[0].remainingUses,
  };
}

/** Makes the feed's polls wait. Returns what lets them go on. */
function holdPolls(t, feed) {
  const gate = new EventEmitter();
  const opened = once(gate, 'open');
  const poll = feed.poll.bind(feed);
  t.mock.method(feed, 'poll', () => opened.then(poll));
  return () => gate.emit('open');
}

test('a writer waits until its change is on the map, and the map does not', async (t) => {
  const { feed, claim, mapUses } = await shopFor(t);
  const release = holdPolls(t, feed);
  const replies = [];
  const claimed = claim().then(({ status }) => replies.push(status));
  await eventually(() => feed.poll.mock.callCount() > 0);
  assert.deepEqual([await mapUses(), replies], [5, []]);

  release();
  await claimed;
  assert.deepEqual([await mapUses(), replies], [4, [201]]);
});

test('a write that cannot be read back is acknowledged, and the next request catches up', async (t) => {
  const { feed, claim, mapUses } = await shopFor(t);
  const failing = t.mock.method(feed, 'poll', () => Promise.reject(new Error('Connection terminated')));
  assert.equal((await claim()).status, 201);
  failing.mock.restore();
  assert.equal(await mapUses(), 4);
});
