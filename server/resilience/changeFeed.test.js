import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../rules/time.js';
import { serverFor } from '../testing/testServer.js';
import { twinServersFor } from '../testing/twinServers.js';
import { eventually } from '../testing/waiting.js';
import { listenAs } from './support/sockets.js';

const changesIn = (db) => db.read.selectFrom('changes').select('subject').execute();

async function offerIdsOn({ call }) {
  const { offers } = (await call('GET', '/offers?bbox=29,40,30,41')).body;
  return offers.map(({ id }) => id);
}

/** Change rows age by the machine's clock, not the rules'. */
function jumpAhead(t, millis) {
  const realNow = Date.now;
  t.mock.method(Date, 'now', () => realNow() + millis);
}

test('a running server prunes old change rows by itself, and keeps recent ones', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { app, db, addCafe } = await serverFor(t);
  await app.ready();
  await addCafe();
  jumpAhead(t, HOUR);
  const recent = await addCafe();

  t.mock.timers.tick(MINUTE);
  await eventually(async () => (await changesIn(db)).length < 2);
  assert.deepEqual(await changesIn(db), [{ subject: recent.id }]);
});

test('a server that falls behind the pruning reloads, and tells its sockets to', async (t) => {
  const { first: lively, second: frozen } = await twinServersFor(t);
  const cafe = await lively.addCafe();
  const ending = await lively.addOffer(cafe);
  const heard = await listenAs(t, await frozen.listen(), await lively.addUser());
  await eventually(async () => (await offerIdsOn(frozen)).length === 1);

  await frozen.app.context.timekeeper.stop();
  await lively.call('POST', `/offers/${ending.id}/end`, { as: cafe.owner });
  const added = await lively.addOffer(await lively.addCafe());
  jumpAhead(t, HOUR);
  await lively.app.context.feed.prune();
  assert.deepEqual(await changesIn(lively.db), []);
  assert.deepEqual(await offerIdsOn(frozen), [ending.id]);

  await frozen.app.context.timekeeper.start();
  await eventually(async () => (await offerIdsOn(frozen)).join() === added.id);
  await eventually(() => heard.changes > 0);
});
